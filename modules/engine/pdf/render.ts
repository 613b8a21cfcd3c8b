import type { Pdf } from './document';
import { heapBytes, withMemory, type Box, type Size } from './pdfium';

export interface Picture {
  page: number;
  size: Size;
  region?: Box;
  format: 'rgba' | 'png' | 'jpeg';
}

const WHOLE_PAGE: Box = { x: 0, y: 0, width: 1, height: 1 };
const MAX_PIXELS = 2 ** 25;
const MAX_COVER_RATIO = 4;
const JPEG_QUALITY = 0.85;
const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

function draw(pdf: Pdf, page: number, region: Box, width: number, height: number): Uint8Array<ArrayBuffer> {
  const { lib } = pdf;
  const bytes = width * height * 4;
  return pdf.withPage(page, (pageHandle) => {
    // The size that the whole page would have at this zoom.
    const [fullWidth, fullHeight] = [width / region.width, height / region.height];
    const scaleX = fullWidth / lib.FPDF_GetPageWidthF(pageHandle);
    const scaleY = fullHeight / lib.FPDF_GetPageHeightF(pageHandle);
    const matrix = [scaleX, 0, 0, scaleY, -region.x * fullWidth, -region.y * fullHeight];
    const floats = [...matrix, 0, 0, width, height];

    return withMemory(lib, bytes + floats.length * 4, (pixels) => {
      const matrixAt = pixels + bytes;
      const clipAt = matrixAt + matrix.length * 4;
      lib.pdfium.HEAPF32.set(floats, matrixAt / 4);
      heapBytes(lib, pixels, bytes).fill(0xff);
      const bitmap = lib.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, pixels, width * 4);
      const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
      lib.FPDF_RenderPageBitmapWithMatrix(bitmap, pageHandle, matrixAt, clipAt, flags);
      lib.FPDFBitmap_Destroy(bitmap);
      return heapBytes(lib, pixels, bytes).slice();
    });
  });
}

async function encode(image: ImageData, type: string): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d', { willReadFrequently: true })?.putImageData(image, 0, 0);
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export function render(pdf: Pdf, { page, size, region = WHOLE_PAGE, format }: Picture) {
  const [width, height] = [Math.round(size.width), Math.round(size.height)];
  if (!(Math.min(width, height, region.width, region.height) > 0 && width * height <= MAX_PIXELS)) {
    throw new RangeError(`Cannot draw a picture of ${width} × ${height} pixels`);
  }
  const pixels = draw(pdf, page, region, width, height);
  if (format === 'rgba') return pixels;
  return encode(new ImageData(new Uint8ClampedArray(pixels.buffer), width), `image/${format}`);
}

export function cover(pdf: Pdf, width: number) {
  const page = pdf.sizeOf(1);
  const height = Math.max(1, width * Math.min(page.height / page.width, MAX_COVER_RATIO));
  return render(pdf, { page: 1, size: { width, height }, format: 'jpeg' });
}
