import { bytesAt, type Source, type StoredFile } from '../worker/disk';
import { FlawError } from '../worker/flaw';
import type { Tools } from '../worker/serve';
import { closing, Pdf } from './document';

const END_MARK = '%%EOF';
/** The mark is nearly always in the last few bytes, but some hosts and tools pad the file. */
const TAIL_BYTES = [2048, 2 * 1024 * 1024];
const PDF_SYNTAX = /\d\s+obj\b|\bxref\b|endstream/;

/**
 * PDFium repairs a cut-off file as well as it can, and loses pages silently. A linearized or revised
 * file has end marks in its middle too, which give themselves away by the objects that follow.
 */
function isWhole(source: Source): boolean {
  for (const length of TAIL_BYTES) {
    const tail = new TextDecoder('latin1').decode(bytesAt(source, Math.max(0, source.size - length), length));
    const mark = tail.lastIndexOf(END_MARK);
    if (mark >= 0) return !PDF_SYNTAX.test(tail.slice(mark));
  }
  return false;
}

export function soundPageCount(pdf: Pdf): number {
  if (!isWhole(pdf.source) || !pdf.findSize(1)) throw new FlawError('pdf_damaged');
  return pdf.pageCount;
}

export const countPages = async (tools: Tools, file: StoredFile) =>
  closing(await Pdf.open(tools, file), soundPageCount);
