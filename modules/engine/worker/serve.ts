import { countPages } from '../pdf/countPages';
import { layoutOf } from '../pdf/layout';
import { loadPdfium, type Pdfium } from '../pdf/pdfium';
import { cover, render, type Picture } from '../pdf/render';
import { createShelf } from '../pdf/shelf';
import { pageText, texts } from '../text/pageText';
import { loadUnrar, type Unrar } from '../rar/archive';
import { extract, measure } from '../rar/extract';
import type { FailureReason, ToWorker } from '../protocol';
import type { Disk, EngineFile } from './disk';
import { FlawError } from './flaw';
import { closeCount, send } from './messages';

export interface WasmUrls {
  pdfium: string;
  unrar: string;
}

/** Each library loads when it is first asked for. */
export interface Tools {
  disk: Disk;
  pdfium(): Promise<Pdfium>;
  unrar(): Promise<Unrar>;
}

const createCalls = (tools: Tools, { withPdf }: ReturnType<typeof createShelf>) => ({
  measure: (archive: EngineFile) => measure(tools, archive),
  extract: (archive: EngineFile, folder: string) => extract(tools, archive, folder),
  warmUp: async () => void (await tools.pdfium()),
  countPages: (file: EngineFile) => countPages(tools, file),
  pageSize: (file: EngineFile, page: number) => withPdf(file, (pdf) => pdf.sizeOf(page)),
  layout: (file: EngineFile) => withPdf(file, layoutOf),
  texts: (file: EngineFile, first: number, count: number) =>
    texts((work) => withPdf(file, work), first, count),
  pageText: (file: EngineFile, page: number) => withPdf(file, (pdf) => pageText(pdf, page)),
  render: (file: EngineFile, picture: Picture) => withPdf(file, (pdf) => render(pdf, picture)),
  cover: (file: EngineFile, width: number) => withPdf(file, (pdf) => cover(pdf, width)),
});

export type Calls = ReturnType<typeof createCalls>;

function reasonOf(error: unknown): FailureReason {
  if (error instanceof FlawError) return error.flaw;
  return error instanceof DOMException && error.name === 'QuotaExceededError' ? 'disk_full' : 'engine';
}

/** Makes this worker an engine. Its host sends one call at a time. */
export function serve(disk: Disk, wasm: WasmUrls): void {
  let pdfium: Promise<Pdfium> | undefined;
  let unrar: Promise<Unrar> | undefined;
  const tools: Tools = {
    disk,
    pdfium: () => (pdfium ??= loadPdfium(wasm.pdfium)),
    unrar: () => (unrar ??= loadUnrar(wasm.unrar)),
  };
  const shelf = createShelf(tools);
  const calls = createCalls(tools, shelf);

  onmessage = async ({ data }: MessageEvent<ToWorker>) => {
    if (data.type === 'forget') shelf.forget(data.key);
    if (data.type !== 'call') return;
    try {
      const call = calls[data.name] as (...args: unknown[]) => Promise<unknown>;
      const value = await call(...data.args).finally(closeCount);
      send({ type: 'result', value }, value instanceof Uint8Array ? [value.buffer] : []);
    } catch (error) {
      send({ type: 'failure', reason: reasonOf(error), message: String(error) });
    }
  };
}
