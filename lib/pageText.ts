import { mendWords, type Span } from './folding';
import type { Rect } from './geometry';
import type { PageText } from './services';

/** Printed lines as running text. Control codes stand for glyphs that a PDF gives no letter for. */
export const joinLines = (text: string): string =>
  mendWords(text)
    .replace(/[\0-\x08\x0E-\x1F]/g, '')
    .replace(/\s{2,}|\n/g, ' ');

function around(boxes: readonly Rect[]): Rect {
  return boxes.reduce((a, b) => {
    const x = Math.min(a.x, b.x);
    const y = Math.min(a.y, b.y);
    const width = Math.max(a.x + a.width, b.x + b.width) - x;
    return { x, y, width, height: Math.max(a.y + a.height, b.y + b.height) - y };
  });
}

/** One box for each line that a span of the page's text lies on. */
export function lineBoxes({ text, boxes }: PageText, { start, end }: Span): Rect[] {
  return [...text.slice(start, end).matchAll(/[^\n]+/g)].flatMap(({ 0: line, index }) => {
    const first = start + index;
    const drawn = boxes.slice(first, first + line.length).filter((box) => box.width > 0 && box.height > 0);
    return drawn.length > 0 ? [around(drawn)] : [];
  });
}
