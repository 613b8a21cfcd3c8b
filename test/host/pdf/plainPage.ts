import { hex, type PdfWriter } from './writer';

export interface PlainPage {
  /** Latin-1, set in Helvetica from the top left corner. "\n" starts a line. */
  text?: string;
  fontSize?: number;
  /** In points; A4 by default. */
  size?: readonly [width: number, height: number];
  rotate?: 0 | 90 | 180 | 270;
  cropBox?: readonly [left: number, bottom: number, right: number, top: number];
  /** PDF operators, drawn under the text. */
  drawing?: string;
  /** Resources that the drawing names. */
  resources?: string;
}

export const A4 = [595, 842] as const;
const MARGIN = 56;
const HELVETICA =
  '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >> >>';

function latin1Hex(line: string): string {
  if (/[^\0-\xff]/.test(line)) throw new Error(`A plain page holds Latin-1 only, not "${line}".`);
  return line.replace(/[^]/g, (letter) => hex(letter.charCodeAt(0), 2));
}

export function addPlainPage(pdf: PdfWriter, page: PlainPage): void {
  const { text = '', fontSize = 18, size = A4, rotate = 0, cropBox, drawing = '', resources = '' } = page;
  const lines = text.split('\n').map((line) => `<${latin1Hex(line)}> Tj T*`);
  const pen = `/F ${fontSize} Tf ${fontSize * 1.5} TL ${MARGIN} ${size[1] - MARGIN - fontSize} Td`;
  pdf.page({
    size,
    resources: `${HELVETICA} ${resources}`,
    drawing: `q ${drawing} Q\nBT ${pen}\n${lines.join('\n')}\nET`,
    entries: `/Rotate ${rotate} ${cropBox ? `/CropBox [${cropBox.join(' ')}]` : ''}`,
  });
}
