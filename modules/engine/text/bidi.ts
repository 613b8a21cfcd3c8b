export const ARABIC_LETTER = /(?=\p{L})\p{Script_Extensions=Arabic}/u;

function classOf({ text }: { text: string }): string {
  if (ARABIC_LETTER.test(text)) return 'R';
  if (/\p{L}/u.test(text)) return 'L';
  if (/\p{N}/u.test(text)) return '0';
  return /[.,:/٫٬]/.test(text) ? ',' : ' ';
}

/** Patterns over those classes. */
const LATIN_OR_NUMBER = /0*L([^R]*L)?0*|0+(,0+)*/g;
const ARABIC_PHRASE = /R([^L]*R)?/g;

function withRuns<T extends { text: string }>(items: T[], pattern: RegExp, arrange: (run: T[]) => T[]): T[] {
  const arranged = [...items];
  for (const { index, 0: run } of items.map(classOf).join('').matchAll(pattern)) {
    arranged.splice(index, run.length, ...arrange(items.slice(index, index + run.length)));
  }
  return arranged;
}

const fromTheRight = <T extends { text: string }>(items: T[]) =>
  withRuns(items, LATIN_OR_NUMBER, (run) => run.reverse()).reverse();

/** Puts a line that is given from left to right in the order it is read. Most of its letters set its direction. */
export function inReadingOrder<T extends { text: string }>(items: T[]): T[] {
  const classes = items.map(classOf);
  const count = (wanted: string) => classes.filter((found) => found === wanted).length;
  return count('R') >= count('L') ? fromTheRight(items) : withRuns(items, ARABIC_PHRASE, fromTheRight);
}
