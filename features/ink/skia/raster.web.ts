import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/lib/geometry';
import { areaOf, changedArea } from '../lib/areas';
import { shapesOf } from '../lib/shapes';
import { NO_STROKES, type Strokes } from '../lib/stroke';
import { paintInk } from './paint';

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

function pixelsOf(strokes: Strokes, page: Rect, { x, y, width, height }: Rect): ImageData {
  const image = new ImageData(width, height);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) return image;
  const shifted = { ...page, x: page.x - x, y: page.y - y };
  const nearby = strokes.filter((stroke) => areaOf([stroke], shifted, { width, height }));
  const canvas = surface.getCanvas();
  canvas.translate(shifted.x, shifted.y);
  paintInk(canvas, shapesOf(nearby, page), page.width);
  image.data.set(canvas.readPixels(0, 0, { width, height, ...PIXEL_FORMAT }) ?? []);
  surface.dispose();
  return image;
}

const shown = new WeakMap<HTMLCanvasElement, { placement: string; strokes: Strokes }>();

/** Makes a browser's canvas show these strokes, repainting only where they differ from the last. */
export function showInk(target: HTMLCanvasElement, strokes: Strokes, box: Rect): void {
  const ratio = window.devicePixelRatio;
  const size = {
    width: Math.round(target.clientWidth * ratio),
    height: Math.round(target.clientHeight * ratio),
  };
  const page = { x: box.x * ratio, y: box.y * ratio, width: box.width * ratio, height: box.height * ratio };
  const placement = JSON.stringify([size, page]);
  const last = shown.get(target);
  const moved = last?.placement !== placement;
  shown.set(target, { placement, strokes });
  // Setting a canvas's size also clears it.
  if (moved) Object.assign(target, size);

  const area = changedArea(moved ? NO_STROKES : last.strokes, strokes, page, size);
  if (area) target.getContext('2d')?.putImageData(pixelsOf(strokes, page, area), area.x, area.y);
}
