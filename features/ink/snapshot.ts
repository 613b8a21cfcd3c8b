import type { Size } from '@/lib/geometry';
import type { FileRef, PdfEngine } from '@/lib/services';
import type { Strokes } from './lib/stroke';
import { loadDrawing } from './skia/load';

const LONG_SIDE = 2048;

interface InkedPage {
  pdf: FileRef;
  page: number;
  strokes: Strokes;
}

/** A PNG of the whole page with its ink, drawn afresh whatever the screen shows. */
export async function takeSnapshot(
  engine: PdfEngine,
  { pdf, page, strokes }: InkedPage,
): Promise<Uint8Array> {
  const { width, height } = await engine.pageSize(pdf, page);
  const pixels = (side: number) => Math.max(1, Math.round((LONG_SIDE * side) / Math.max(width, height)));
  const size: Size = { width: pixels(width), height: pixels(height) };
  const picture = await engine.render(pdf, { page, size, format: 'png' });
  return strokes.length > 0 ? (await loadDrawing()).flatten(picture, size, strokes) : picture;
}
