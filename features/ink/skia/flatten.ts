import { Skia } from '@shopify/react-native-skia';
import type { Size } from '@/lib/geometry';
import { shapesOf } from '../lib/shapes';
import type { Strokes } from '../lib/stroke';
import { paintInk } from './paint';

/** A PNG of the page's picture with the strokes on it. */
export function flatten(picture: Uint8Array, size: Size, strokes: Strokes): Uint8Array {
  const data = Skia.Data.fromBytes(picture);
  const page = Skia.Image.MakeImageFromEncoded(data);
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!page || !surface) throw new Error('The page could not be drawn.');

  const canvas = surface.getCanvas();
  canvas.drawImage(page, 0, 0);
  paintInk(canvas, shapesOf(strokes, size), size.width);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  for (const held of [image, surface, page, data]) held.dispose();
  return png;
}
