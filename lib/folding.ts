/** A stretch of a text in UTF-16 units. `end` is the first unit after it. */
export interface Span {
  start: number;
  end: number;
}

const ACCENTS = '\u00A8\u00AF\u00B4\u00B8\u02C6\u02C7\u02D8-\u02DD\u0300-\u036F';
const ARABIC_MARKS = '\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF\uFC5E-\uFC63\uFE70-\uFE7F';
const TATWEEL = '\u0640';
const UNSEEN = '\0-\x08\x0E-\x1F\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF';
const DROPPED = ACCENTS + ARABIC_MARKS + TATWEEL + UNSEEN;
const LETTER = '[A-Za-z\u00C0-\u052F\uFB00-\uFB06]';
const PLAIN = ' -~\u0621\u0627\u0628\u062A-\u063A\u0641-\u0648\u064A';

/** A line break inside a word, or inside a compound such as 1990-1995, which keeps its hyphen. */
const BREAK_IN_WORD = new RegExp(`[-\u00AD\u2010](?<=${LETTER}.)[ \r]*\n *(?=${LETTER})|\n(?<=\\S-\n)`, 'g');

export const mendWords = (text: string): string => text.replace(BREAK_IN_WORD, '');

/**
 * The few pieces of a text that folding changes, ASCII capitals aside. Hermes has no JIT and
 * normalises through the system, so the regex engine skips the rest and each character is worked out once.
 */
const PIECES = new RegExp(
  [`(${BREAK_IN_WORD.source})`, `\\s[\\s${DROPPED}]+`, '[\uD800-\uDBFF][\uDC00-\uDFFF]', `[^${PLAIN}]`].join(
    '|',
  ),
  'g',
);
const DROPPED_CHARACTERS = new RegExp(`[${DROPPED}]`, 'g');

/** What people type, and the characters it stands for that Unicode does not decompose to it. */
const TYPED_AS = Object.entries({
  ا: 'ٱٲٳ',
  ي: 'ىی',
  ه: 'ةھہە',
  ك: 'ک',
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  o: 'ø',
  l: 'ł',
  i: 'ı',
  σ: 'ς',
  "'": '‘’ʼ',
  '"': '“”«»',
  '-': '‐‒–—−',
  ',': '،٬',
  '.': '٫',
  ';': '؛',
  '?': '؟',
  '%': '٪',
});

function typed(character: string): string {
  // Both Arabic sets of digits start at a multiple of 16.
  if (/[\u0660-\u0669\u06F0-\u06F9]/.test(character)) return String(character.charCodeAt(0) % 16);
  return TYPED_AS.find(([, variants]) => variants.includes(character))?.[0] ?? character;
}

const known = new Map<string, string>();

function foldPiece(piece: string, breakInWord?: string): string {
  if (breakInWord) return '';
  let folded = known.get(piece);
  if (folded === undefined) {
    const visible = piece.replace(DROPPED_CHARACTERS, '');
    const bare = visible.normalize('NFKD').toLowerCase().replace(DROPPED_CHARACTERS, '').trim();
    folded = /^\s/.test(visible) ? ' ' : Array.from(bare, typed).join('');
    if (piece.length <= 3) known.set(piece, folded);
  }
  return folded;
}

/**
 * The form in which texts are compared. It ignores case, accents, ligatures, line-end hyphens, Arabic
 * vowel marks, tatweel, alef and hamza forms, presentation forms and the set of digits. Each run of
 * white space becomes one space.
 */
export const fold = (text: string): string => text.replace(PIECES, foldPiece).toLowerCase();

/** Turns spans of `fold(text)` into the spans of `text` they came from, with whole letters and their marks. */
export function unfold(text: string, spans: readonly Span[]): Span[] {
  const origins: number[] = [];
  const reach = spans.reduce((most, { end }) => Math.max(most, end), 0);
  let next = 0;
  for (const { 0: piece, 1: breakInWord, index } of text.matchAll(PIECES)) {
    if (origins.length > reach) break;
    while (next < index) origins.push(next++);
    for (let left = foldPiece(piece, breakInWord).length; left > 0; left--) origins.push(index);
    next += piece.length;
  }
  do origins.push(next++);
  while (origins.length <= reach);

  return spans.map(({ start, end }) => {
    let after = end;
    while (after < origins.length && origins[after] === origins[end - 1]) after++;
    return { start: origins[start] ?? text.length, end: origins[after] ?? text.length };
  });
}
