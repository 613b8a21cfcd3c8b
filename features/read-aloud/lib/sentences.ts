import type { Rect } from '@/lib/geometry';
import { joinLines, lineBoxes } from '@/lib/pageText';
import type { PageText } from '@/lib/services';
import type { Word } from './words';

export interface Sentence {
  /** What is handed to speech. */
  text: string;
  boxes: Rect[];
}

/** Stays under Android's 4,000 characters even if each is a ligature of three letters. */
const MAX_LENGTH = 1000;

const FULL_STOP = /[.!?…]["'”’)\]]*$/;
/** A title, an abbreviation or an initial. */
const SHORT_FORM = /^\W*(Mrs?|Ms|Dr|Prof|St|Mt|Fig|vs|pp?|e\.g|i\.e|([A-HJ-Z]\.)*[A-HJ-Z])\.$/;
const LIST_MARK = /^(\d{1,2}|[a-z])[.)]$/;

/** True at the edge of a heading or a caption, which end with no full stop. */
function isNewBlock(word: Word, next: Word): boolean {
  const [above, below] = [word.boxes.at(-1), next.boxes[0]];
  if (!above || !below) return false;
  const [short, tall] = [Math.min(above.height, below.height), Math.max(above.height, below.height)];
  return tall > 1.2 * short || below.y - above.y > 2.2 * tall;
}

function endsSentence({ text }: PageText, first: Word, word: Word, next: Word): boolean {
  if (next.index !== word.index + 1 || next.end - first.start > MAX_LENGTH) return true;
  if (text.slice(word.end, next.start).includes('\n')) {
    const startsItem = LIST_MARK.test(next.text) && /[.!?:_]$/.test(word.text);
    if (startsItem || isNewBlock(word, next)) return true;
  }
  if (SHORT_FORM.test(word.text) || (word === first && LIST_MARK.test(word.text))) return false;
  return FULL_STOP.test(word.text) && !/^[a-z]/.test(next.text);
}

/** Voices spell out ligatures, and name each underscore of an exercise's blank. */
const speakable = (printed: string) =>
  joinLines(printed)
    .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(/_{2,}|\.( ?\.){3,}/g, '…');

/** Chosen words, in reading order, as the sentences to speak. A gap in the choice ends a sentence. */
export function sentencesOf(page: PageText, words: readonly Word[]): Sentence[] {
  const sentences: Sentence[] = [];
  let first: Word | null = null;
  for (const [index, word] of words.entries()) {
    first ??= word;
    const next = words[index + 1];
    if (next && !endsSentence(page, first, word, next)) continue;
    const span = { start: first.start, end: word.end };
    sentences.push({ text: speakable(page.text.slice(span.start, span.end)), boxes: lineBoxes(page, span) });
    first = null;
  }
  return sentences.filter(({ text }) => /[a-z\d]/i.test(text));
}
