import type { Pdf } from '../pdf/document';
import type { Box } from '../pdf/pdfium';
import { mendArabic } from './arabicLines';
import { withTextLayer } from './glyphs';

const NO_BOX: Box = { x: 0, y: 0, width: 0, height: 0 };

export const pageText = (pdf: Pdf, page: number) =>
  withTextLayer(pdf, page, (layer) => {
    let text = '';
    const boxes: Box[] = [];
    for (const line of mendArabic(layer)) {
      for (const glyph of line) {
        text += glyph.text;
        while (boxes.length < text.length) boxes.push(layer.shown(glyph.box));
      }
      text += '\n';
      boxes.push(NO_BOX);
    }
    return { text, boxes };
  });

/** Borrows the document page by page, which lets it shed what it has read. A lost page has no text. */
export async function texts(borrow: <T>(work: (pdf: Pdf) => T) => Promise<T>, first: number, count: number) {
  const last = Math.min(first + count - 1, await borrow((pdf) => pdf.pageCount));
  const pages: string[] = [];
  for (let page = first; page <= last; page++) {
    pages.push(await borrow((pdf) => (pdf.findSize(page) ? pageText(pdf, page).text : '')));
  }
  return pages;
}
