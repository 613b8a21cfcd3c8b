import type { Pdf } from '../pdf/document';
import type { Box } from '../pdf/pdfium';
import { mendArabic } from './arabicLines';
import { spell, withTextLayer, type Glyph } from './glyphs';

const NO_BOX: Box = { x: 0, y: 0, width: 0, height: 0 };

const textOf = (lines: Glyph[][]) => lines.map((line) => `${spell(line)}\n`).join('');

export const pageText = (pdf: Pdf, page: number) =>
  withTextLayer(pdf, page, (layer) => {
    const lines = mendArabic(layer);
    const boxesOf = ({ text, box }: Glyph) => Array<Box>(text.length).fill(layer.shown(box));
    return { text: textOf(lines), boxes: lines.flatMap((line) => [...line.flatMap(boxesOf), NO_BOX]) };
  });

const plainText = (pdf: Pdf, page: number) =>
  pdf.findSize(page) ? withTextLayer(pdf, page, (layer) => textOf(mendArabic(layer))) : '';

/** Borrows the document page by page, which lets it shed what it has read. A lost page has no text. */
export async function texts(borrow: <T>(work: (pdf: Pdf) => T) => Promise<T>, first: number, count: number) {
  const last = Math.min(first + count - 1, await borrow((pdf) => pdf.pageCount));
  const pages: string[] = [];
  for (let page = first; page <= last; page++) {
    pages.push(await borrow((pdf) => plainText(pdf, page)));
  }
  return pages;
}
