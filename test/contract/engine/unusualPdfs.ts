import { readFileSync } from 'node:fs';
import { hex, PdfWriter, utf16Hex } from '@/test/host/pdf/writer';

/** A page whose lines are drawn from left to right, one shape for each string. A vowel mark sits on the shape before. */
export function mappedPdf(lines: string[][]): Buffer {
  const shapes = [...new Set(lines.flat())];
  const codeOf = (shape) => `<${hex(shape === ' ' ? 32 : 48 + shapes.indexOf(shape), 2)}>`;
  const draw = (shape) =>
    /\p{M}/u.test(shape) ? `14 Ts [600 ${codeOf(shape)}] TJ 0 Ts` : `${codeOf(shape)} Tj`;
  const pairs = shapes.map((shape) => `${codeOf(shape)} <${utf16Hex(shape)}>`);

  const pdf = new PdfWriter();
  const toUnicode = pdf.stream(`${pairs.length} beginbfchar\n${pairs.join('\n')}\nendbfchar`);
  pdf.page({
    size: [595, 842],
    resources: `/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Courier /ToUnicode ${toUnicode} >> >>`,
    drawing: `BT /F 18 Tf 50 TL 50 780 Td ${lines.map((line) => line.map(draw).join(' ')).join(' T* ')} ET`,
  });
  return Buffer.from(pdf.finish().join(''));
}

/** PDFium's loader must not see the phone globals of a Jest sandbox. */
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
let pdfium;

/** AES-256 with every permission denied. An empty user password lets anyone open it. */
export async function encryptedPdf(bytes: Uint8Array, userPassword: string): Promise<Buffer> {
  const wasmBinary = readFileSync(nodeRequire.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const lib = await (pdfium ??= nodeRequire('@embedpdf/pdfium').init({ wasmBinary }));
  lib.PDFiumExt_Init();
  const room = lib.pdfium.wasmExports.malloc(bytes.length + 10_000);
  lib.pdfium.HEAPU8.set(bytes, room);
  const document = lib.FPDF_LoadMemDocument(room, bytes.length, '');
  const writer = lib.PDFiumExt_OpenFileWriter();
  lib.EPDF_SetEncryption(document, userPassword, 'owner', 0);
  lib.PDFiumExt_SaveAsCopy(document, writer);
  const size = lib.PDFiumExt_GetFileWriterSize(writer);
  lib.PDFiumExt_GetFileWriterData(writer, room, size);
  return Buffer.from(lib.pdfium.HEAPU8.subarray(room, room + size));
}
