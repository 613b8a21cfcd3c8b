import { PNG } from 'pngjs';

/** Reads a PNG, such as a screenshot. Colours are `#rrggbb`; a tolerance applies to each channel. */
export function readPixels(png: Uint8Array) {
  const { width, height, data } = PNG.sync.read(Buffer.from(png));

  /** The places of the pixels that are close to a colour. */
  function find(color: string, tolerance = 24): { x: number; y: number }[] {
    const wanted = Buffer.from(color.slice(1), 'hex');
    const places = [];
    for (let pixel = 0; pixel < width * height; pixel++) {
      const close = wanted.every(
        (value, channel) => Math.abs(data[4 * pixel + channel] - value) <= tolerance,
      );
      if (close) places.push({ x: pixel % width, y: Math.floor(pixel / width) });
    }
    return places;
  }

  /** Red, green and blue at a place. */
  function at(x: number, y: number): number[] {
    const start = 4 * (Math.floor(y) * width + Math.floor(x));
    return [...data.subarray(start, start + 3)];
  }

  return { width, height, find, at };
}
