import type { Pdf } from './document';
import { floatAt, withMemory, type Box, type Pdfium } from './pdfium';

export interface Glyph {
  text: string;
  /** As fractions of the visible page. */
  box: Box;
}

/** PDFium's code for a hyphen that splits a word. It leaves out the line break that follows. */
const LINE_END_HYPHEN = 2;
const LINE_FEED = 10;
const RECT_BYTES = 16;

/** Reads a rectangle in the page's own coordinates as a box on the cropped and rotated page. */
function boxReader(lib: Pdfium, pageHandle: number, rect: number): () => Box {
  const side = (index: number) => floatAt(lib, rect, index);
  lib.FPDF_GetPageBoundingBox(pageHandle, rect);
  const [left, top, pageWidth, pageHeight] = [side(0), side(1), side(2) - side(0), side(1) - side(3)];
  const quarterTurns = lib.FPDFPage_GetRotation(pageHandle);
  return () => {
    let box = {
      x: (side(0) - left) / pageWidth,
      y: (top - side(1)) / pageHeight,
      width: (side(2) - side(0)) / pageWidth,
      height: (side(1) - side(3)) / pageHeight,
    };
    for (let turn = 0; turn < quarterTurns; turn++) {
      box = { x: 1 - box.y - box.height, y: box.x, width: box.height, height: box.width };
    }
    return box;
  };
}

const isVisible = ({ x, y, width, height }: Box) => x <= 1 && y <= 1 && x + width >= 0 && y + height >= 0;

/** The page's lines as PDFium orders them, without what the crop box hides. */
export function linesOf(pdf: Pdf, page: number): Glyph[][] {
  const { lib } = pdf;
  return pdf.withPage(page, (pageHandle) =>
    withMemory(lib, RECT_BYTES, (rect) => {
      const readBox = boxReader(lib, pageHandle, rect);
      const textPage = lib.FPDFText_LoadPage(pageHandle);
      const count = lib.FPDFText_CountChars(textPage);
      let line: Glyph[] = [];
      const lines = [line];
      for (let index = 0; index < count; index++) {
        const code = lib.FPDFText_GetUnicode(textPage, index);
        lib.FPDFText_GetLooseCharBox(textPage, index, rect);
        const box = readBox();
        const text = textOf(code);
        if (text && isVisible(box)) line.push({ text, box });
        if (code === LINE_FEED || code === LINE_END_HYPHEN) lines.push((line = []));
      }
      lib.FPDFText_ClosePage(textPage);
      return lines.filter((glyphs) => glyphs.length > 0);
    }),
  );
}

function textOf(code: number): string {
  if (code === LINE_END_HYPHEN) return '-';
  return code >= 0x20 && code <= 0x10ffff ? String.fromCodePoint(code) : code === 9 ? ' ' : '';
}
