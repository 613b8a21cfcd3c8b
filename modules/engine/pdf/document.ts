import { cached, type Source, type StoredFile } from '../worker/disk';
import { FlawError } from '../worker/flaw';
import { pulse } from '../worker/messages';
import type { Tools } from '../worker/serve';
import { Trap } from '../worker/trap';
import { floatAt, heapBytes, withMemory, type Pdfium, type Size } from './pdfium';

const READ_AHEAD = { blockBytes: 32 * 1024, count: 64 };
/** To reach a page, PDFium may read a little of every page before it, and does so again when reopened. */
const SMALL_OBJECTS = { blockBytes: 1024, count: 8192 };
/** PDFium keeps every object it has read until the document closes, so it is reopened after this much. */
const RETAINED_BYTES = 24 * 1024 * 1024;
const FILE_ACCESS_BYTES = 12;
const FPDF_ERR_PASSWORD = 4;

/** A PDF that PDFium reads by ranges, as it needs them. */
export class Pdf {
  /** Valid inside `use`. */
  handle = 0;
  /** How much PDFium has read since it opened `handle`. */
  bytesRead = 0;
  private readonly trap = new Trap();
  private readonly reader: number;
  private readonly fileAccess: number;

  static async open(tools: Tools, file: StoredFile): Promise<Pdf> {
    const [lib, source] = await Promise.all([tools.pdfium(), tools.disk.openShared(file)]);
    return new Pdf(lib, cached(cached(source, READ_AHEAD), SMALL_OBJECTS));
  }

  constructor(
    readonly lib: Pdfium,
    readonly source: Source,
  ) {
    const read = (_context: number, at: number, pointer: number, length: number) =>
      this.trap.attempt(() => {
        source.read(heapBytes(lib, pointer, length), at >>> 0);
        this.bytesRead += length;
        return 1;
      }, 0);
    this.reader = lib.pdfium.addFunction(read, 'iiiii');
    this.fileAccess = lib.pdfium.wasmExports.malloc(FILE_ACCESS_BYTES);
    lib.pdfium.HEAPU32.set([source.size, this.reader, 0], this.fileAccess / 4);
  }

  /** All work on the document goes through here, so that a failed read is never taken for damage. */
  use<T>(work: (pdf: Pdf) => T): T {
    return this.trap.around(() => {
      if (!this.handle || this.bytesRead > RETAINED_BYTES) this.load();
      pulse();
      return work(this);
    });
  }

  get pageCount(): number {
    return this.lib.FPDF_GetPageCount(this.handle);
  }

  /** In points, cropped and rotated. Null for a page that the file has lost. */
  findSize(page: number): Size | null {
    const { lib } = this;
    return withMemory(lib, 8, (size) =>
      lib.FPDF_GetPageSizeByIndexF(this.handle, page - 1, size)
        ? { width: floatAt(lib, size, 0), height: floatAt(lib, size, 1) }
        : null,
    );
  }

  sizeOf(page: number): Size {
    return this.findSize(page) ?? this.refuse(page);
  }

  withPage<T>(page: number, work: (pageHandle: number) => T): T {
    const pageHandle = this.lib.FPDF_LoadPage(this.handle, page - 1) || this.refuse(page);
    try {
      return work(pageHandle);
    } finally {
      this.lib.FPDF_ClosePage(pageHandle);
    }
  }

  close(): void {
    this.lib.FPDF_CloseDocument(this.handle);
    this.lib.pdfium.removeFunction(this.reader);
    this.lib.pdfium.wasmExports.free(this.fileAccess);
  }

  private refuse(page: number): never {
    const isInBook = page >= 1 && page <= this.pageCount;
    throw isInBook ? new FlawError('pdf_damaged') : new RangeError(`There is no page ${page}`);
  }

  private load(): void {
    const { lib } = this;
    lib.FPDF_CloseDocument(this.handle);
    this.handle = lib.FPDF_LoadCustomDocument(this.fileAccess, '');
    this.bytesRead = 0;
    if (this.handle) return;
    throw new FlawError(lib.FPDF_GetLastError() === FPDF_ERR_PASSWORD ? 'pdf_password' : 'pdf_damaged');
  }
}

/** Closes a document once `work` is done with it. */
export function closing<T>(pdf: Pdf, work: (pdf: Pdf) => T): T {
  try {
    return pdf.use(work);
  } finally {
    pdf.close();
  }
}
