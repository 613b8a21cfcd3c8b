import type { Point, Size } from '@/lib/geometry';

/** About how far the curve passes from a corner, as a fraction of the page's width. */
const CORNER_CUT = 0.001;

/**
 * A smooth SVG path along the points, on a page of this size. Gentle bends become one curve, while
 * sharp corners stay sharp. One point gives a dot.
 */
export function curveThrough(points: readonly Point[], page: Size): string {
  'worklet';
  const shown = points.map(({ x, y }) => ({ x: x * page.width, y: y * page.height }));
  const first = shown[0];
  const last = shown[shown.length - 1];
  if (!first || !last) return '';

  const at = (x: number, y: number) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
  let path = `M${at(first.x, first.y)}`;
  for (let index = 1; index < shown.length - 1; index++) {
    const { x, y } = shown[index]!;
    const arm = (end: Point) => {
      const length = Math.hypot(end.x - x, end.y - y);
      return { length, x: (end.x - x) / (length || 1), y: (end.y - y) / (length || 1) };
    };
    const back = arm(shown[index - 1]!);
    const ahead = arm(shown[index + 1]!);
    const rounding = (4 * CORNER_CUT * page.width) / Math.hypot(back.x + ahead.x, back.y + ahead.y);
    const along = (side: typeof back) => {
      const distance = Math.min(rounding, side.length / 2);
      return at(x + side.x * distance, y + side.y * distance);
    };
    path += `L${along(back)}Q${at(x, y)} ${along(ahead)}`;
  }
  return `${path}L${at(last.x, last.y)}`;
}
