import type { Sink, Source } from '../worker/disk';
import { FlawError } from '../worker/flaw';
import { Trap } from '../worker/trap';
import { closing, Pdf } from './document';
import { heapBytes, withMemory } from './pdfium';

const FILE_WRITE_BYTES = 8;
const FILE_WRITE_VERSION = 1;
const FPDF_NO_INCREMENTAL = 2;

const memorySource = (bytes: Uint8Array): Source => ({
  size: bytes.length,
  read: (into, at) => into.set(bytes.subarray(at, at + into.length)),
});

function save({ lib, handle }: Pdf, write: Sink['write']): void {
  const trap = new Trap();
  const writeBlock = (_context: number, pointer: number, length: number) =>
    trap.attempt(() => {
      write(heapBytes(lib, pointer, length));
      return 1;
    }, 0);
  const writer = lib.pdfium.addFunction(writeBlock, 'iiii');
  withMemory(lib, FILE_WRITE_BYTES, (fileWrite) =>
    trap.around(() => {
      lib.pdfium.HEAPU32.set([FILE_WRITE_VERSION, writer], fileWrite / 4);
      const isSaved = lib.FPDF_SaveAsCopy(handle, fileWrite, FPDF_NO_INCREMENTAL);
      lib.pdfium.removeFunction(writer);
      if (!isSaved) throw new Error('PDFium could not save the pages');
    }),
  );
}

/** Writes the PDF `seed` with its one page replaced by a range of pages from another, decrypted. */
export function copyPages(from: Pdf, range: string, seed: Uint8Array, write: Sink['write']): void {
  const { lib } = from;
  closing(new Pdf(lib, memorySource(seed)), (run) => {
    lib.FPDFPage_Delete(run.handle, 0);
    const isCopied = from.use(({ handle }) => lib.FPDF_ImportPages(run.handle, handle, range, 0));
    if (!isCopied) throw new FlawError('pdf_damaged');
    save(run, write);
  });
}
