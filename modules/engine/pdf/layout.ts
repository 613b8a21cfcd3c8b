import type { Pdf } from './document';
import { withMemory } from './pdfium';

export interface Heading {
  title: string;
  page: number;
  depth: number;
}

const MAX_HEADINGS = 10_000;
const MAX_DEPTH = 16;
/** Stands in for a lost page, so that the rest of the book can still be read. */
const A4 = { width: 595, height: 842 };

function titleOf({ lib }: Pdf, bookmark: number): string {
  const bytes = lib.FPDFBookmark_GetTitle(bookmark, 0, 0);
  return withMemory(lib, bytes, (title) => {
    lib.FPDFBookmark_GetTitle(bookmark, title, bytes);
    return lib.pdfium.UTF16ToString(title).trim();
  });
}

export function outlineOf(pdf: Pdf): Heading[] {
  const { lib, handle, pageCount } = pdf;
  // A damaged outline can lead back to itself.
  const seen = new Set<number>();

  function below(parent: number, depth: number): Heading[] {
    const headings: Heading[] = [];
    let bookmark = depth < MAX_DEPTH ? lib.FPDFBookmark_GetFirstChild(handle, parent) : 0;
    while (bookmark && !seen.has(bookmark) && seen.size < MAX_HEADINGS) {
      seen.add(bookmark);
      const children = below(bookmark, depth + 1);
      const target = lib.FPDFDest_GetDestPageIndex(handle, lib.FPDFBookmark_GetDest(handle, bookmark)) + 1;
      // A heading that only groups others opens at the first of them.
      const page = target >= 1 && target <= pageCount ? target : children[0]?.page;
      if (page) headings.push({ title: titleOf(pdf, bookmark), page, depth }, ...children);
      bookmark = lib.FPDFBookmark_GetNextSibling(handle, bookmark);
    }
    return headings;
  }

  return below(0, 0);
}

export const layoutOf = (pdf: Pdf) => ({
  pageSizes: Array.from({ length: pdf.pageCount }, (_, index) => pdf.findSize(index + 1) ?? A4),
  outline: outlineOf(pdf),
});
