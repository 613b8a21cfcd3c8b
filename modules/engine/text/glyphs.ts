import type { Pdf } from '../pdf/document';
import { floatAt, withMemory, type Box, type Pdfium } from '../pdf/pdfium';

export interface Glyph {
  text: string;
  /** In points from the top left corner of the cropped page, before the page's rotation. */
  box: Box;
  index: number;
}

export interface TextLayer {
  /** As PDFium breaks and orders them, without what the crop box hides. */
  lines: Glyph[][];
  /** The same for all the characters that one shape of a font stands for. */
  originOf(glyph: Glyph): string;
  /** A box, turned as `glyph` must be to stand upright. */
  upright(box: Box, glyph: Glyph): Box;
  /** As fractions of the page as it is shown. */
  shown(box: Box): Box;
}

export const spell = (glyphs: Glyph[]) => glyphs.map(({ text }) => text).join('');

const [LINE_END_HYPHEN, TAB, LINE_FEED, SPACE, LAST_CODE] = [2, 9, 10, 32, 0x10ffff];
const SCRATCH_BYTES = 16;

function textOf(code: number): string {
  if (code === LINE_END_HYPHEN) return '-';
  if (code === TAB) return ' ';
  return code >= SPACE && code <= LAST_CODE ? String.fromCodePoint(code) : '';
}

/** Turns a box clockwise within the unit square. */
function turned(box: Box, quarterTurns: number): Box {
  if (quarterTurns % 4 === 0) return box;
  const { x, y, width, height } = box;
  return turned({ x: 1 - y - height, y: x, width: height, height: width }, quarterTurns - 1);
}

function readLayer(lib: Pdfium, pageHandle: number, textPage: number, scratch: number): TextLayer {
  const readRect = (left: number, top: number): Box => {
    const [x, y] = [floatAt(lib, scratch, 0), floatAt(lib, scratch, 1)];
    return {
      x: x - left,
      y: top - y,
      width: floatAt(lib, scratch, 2) - x,
      height: y - floatAt(lib, scratch, 3),
    };
  };
  lib.FPDF_GetPageBoundingBox(pageHandle, scratch);
  const page = readRect(0, 0);
  const rotation = lib.FPDFPage_GetRotation(pageHandle);
  const isVisible = ({ x, y, width, height }: Box) =>
    x <= page.width && y <= page.height && x + width >= 0 && y + height >= 0;

  // The wrappers around these calls cost more than the calls themselves.
  const { FPDFText_GetUnicode, FPDFText_GetLooseCharBox } = lib.pdfium.wasmExports as unknown as Pdfium;
  let line: Glyph[] = [];
  const lines = [line];
  for (let index = 0, count = lib.FPDFText_CountChars(textPage); index < count; index++) {
    const code = FPDFText_GetUnicode(textPage, index);
    FPDFText_GetLooseCharBox(textPage, index, scratch);
    const glyph = { text: textOf(code), box: readRect(page.x, -page.y), index };
    if (glyph.text && isVisible(glyph.box)) line.push(glyph);
    // PDFium leaves out the break after a hyphen that splits a word.
    if (code === LINE_FEED || code === LINE_END_HYPHEN) lines.push((line = []));
  }

  return {
    lines: lines.filter((glyphs) => glyphs.length > 0),
    originOf({ index }) {
      lib.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
      return lib.pdfium.HEAPF64.subarray(scratch / 8, scratch / 8 + 2).join();
    },
    upright: (box, { index }) =>
      turned(box, 4 - Math.round(lib.FPDFText_GetCharAngle(textPage, index) / (Math.PI / 2))),
    shown: ({ x, y, width, height }) =>
      turned(
        { x: x / page.width, y: y / page.height, width: width / page.width, height: height / page.height },
        rotation,
      ),
  };
}

export function withTextLayer<T>(pdf: Pdf, page: number, work: (layer: TextLayer) => T): T {
  const { lib } = pdf;
  return pdf.withPage(page, (pageHandle) => {
    const textPage = lib.FPDFText_LoadPage(pageHandle);
    try {
      return withMemory(lib, SCRATCH_BYTES, (scratch) => work(readLayer(lib, pageHandle, textPage, scratch)));
    } finally {
      lib.FPDFText_ClosePage(textPage);
    }
  });
}
