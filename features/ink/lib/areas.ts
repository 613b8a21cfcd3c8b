import type { Rect, Size } from '@/lib/geometry';
import type { Strokes } from './stroke';

function missingFrom(others: Strokes, strokes: Strokes): Strokes {
  const kept = new Set(others);
  return strokes.filter((stroke) => !kept.has(stroke));
}

/** The whole pixels of a layer, within its page, that the strokes cover. */
export function areaOf(strokes: Strokes, page: Rect, layer: Size): Rect | null {
  function span(axis: 'x' | 'y', side: keyof Size): [start: number, length: number] {
    let [least, most] = [Infinity, -Infinity];
    for (const { points, width } of strokes) {
      const reach = (width * page.width) / 2 + 1;
      for (const point of points) {
        least = Math.min(least, point[axis] * page[side] - reach);
        most = Math.max(most, point[axis] * page[side] + reach);
      }
    }
    const start = Math.max(0, Math.floor(page[axis] + Math.max(0, least)));
    return [start, Math.min(layer[side], Math.ceil(page[axis] + Math.min(page[side], most))) - start];
  }

  const [[x, width], [y, height]] = [span('x', 'width'), span('y', 'height')];
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export const changedArea = (before: Strokes, after: Strokes, page: Rect, layer: Size): Rect | null =>
  areaOf([...missingFrom(before, after), ...missingFrom(after, before)], page, layer);
