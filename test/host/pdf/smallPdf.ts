import { noise } from '../noise';
import { addPlainPage, type PlainPage } from './plainPage';
import { PdfWriter, type Bookmark } from './writer';

interface SmallPdf {
  /** Each page or its text, or a number of pages that read "Page 1", "Page 2" and so on. */
  pages?: number | (string | PlainPage)[];
  outline?: Bookmark[];
  /** Bytes that no page uses, added to make the file worth downloading. */
  padding?: number;
}

export function makePdf({ pages = 3, outline, padding = 0 }: SmallPdf = {}): Buffer {
  const pdf = new PdfWriter();
  const list = Array.isArray(pages)
    ? pages
    : Array.from({ length: pages }, (_, index) => `Page ${index + 1}`);
  for (const page of list) addPlainPage(pdf, typeof page === 'string' ? { text: page } : page);
  if (padding > 0) pdf.stream(noise(padding, JSON.stringify(pages)));
  return Buffer.concat(pdf.finish(outline).map((chunk) => Buffer.from(chunk)));
}
