import type { Pdf } from './document';
import { linesOf, type Glyph } from './glyphs';
import type { Box } from './pdfium';

const LINE_BREAK: Glyph = { text: '\n', box: { x: 0, y: 0, width: 0, height: 0 } };

export function pageText(pdf: Pdf, page: number) {
  let text = '';
  const boxes: Box[] = [];
  for (const line of linesOf(pdf, page)) {
    for (const glyph of [...line, LINE_BREAK]) {
      text += glyph.text;
      while (boxes.length < text.length) boxes.push(glyph.box);
    }
  }
  return { text, boxes };
}

/** Borrows the document page by page, which lets it shed what it has read. A lost page has no text. */
export async function texts(borrow: <T>(work: (pdf: Pdf) => T) => Promise<T>, first: number, count: number) {
  const last = Math.min(first + count - 1, await borrow((pdf) => pdf.pageCount));
  const pages: string[] = [];
  for (let page = first; page <= last; page++) {
    pages.push(await borrow((pdf) => (pdf.findSize(page) ? pageText(pdf, page).text : '')));
  }
  return pages;
}
