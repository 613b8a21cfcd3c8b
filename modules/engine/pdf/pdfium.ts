import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

export type Size = Record<'width' | 'height', number>;
export type Box = Size & Record<'x' | 'y', number>;

export async function loadPdfium(url: string): Promise<Pdfium> {
  const lib = await init({ locateFile: () => url });
  lib.PDFiumExt_Init();
  return lib;
}

/** Lends memory in PDFium's heap, for the arguments and results that it takes by pointer. */
export function withMemory<T>({ pdfium }: Pdfium, bytes: number, work: (pointer: number) => T): T {
  const pointer = pdfium.wasmExports.malloc(bytes);
  if (!pointer) throw new Error('PDFium is out of memory');
  try {
    return work(pointer);
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

/** The heap can move during any call, so a view of it is good only until the next. */
export const heapBytes = ({ pdfium }: Pdfium, pointer: number, length: number) =>
  pdfium.HEAPU8.subarray(pointer, pointer + length);

export const floatAt = ({ pdfium }: Pdfium, pointer: number, index: number) =>
  pdfium.HEAPF32[pointer / 4 + index] ?? 0;
