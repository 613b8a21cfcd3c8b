import type { Span } from '@/lib/folding';
import type { Rect } from '@/lib/geometry';
import { lineBoxes } from '@/lib/pageText';
import type { PageText } from '@/lib/services';

export interface Word extends Span {
  /** Its place among the page's words, in reading order. */
  index: number;
  text: string;
  /** Two for a word split across lines. */
  boxes: Rect[];
}

/** Bounded, so that even text with no spaces can be cut to a length that speech accepts. */
const WORD = /(?:\S|(?<=\S-)\n){1,200}/g;

export function wordsOf(page: PageText): Word[] {
  return [...page.text.matchAll(WORD)].map(({ 0: text, index: start }, index) => {
    const span = { start, end: start + text.length };
    return { ...span, index, text, boxes: lineBoxes(page, span) };
  });
}
