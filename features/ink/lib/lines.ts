import type { Point, Size } from '@/lib/geometry';
import type { Stroke } from './stroke';

/** How far a stored line may stray from the drawn one, in points on the screen. */
export const TOLERANCE = 0.35;
/** The eraser's radius, in points on the screen. */
const ERASER_REACH = 10;

const onScreen = ({ x, y }: Point, page: Size): Point => ({ x: x * page.width, y: y * page.height });

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}

function distanceBetweenSegments(a: Point, b: Point, c: Point, d: Point): number {
  const side = (p: Point, q: Point, r: Point) => (q.x - p.x) * (r.y - p.y) - (q.y - p.y) * (r.x - p.x);
  if (side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0) return 0;
  return Math.min(
    distanceToSegment(a, c, d),
    distanceToSegment(b, c, d),
    distanceToSegment(c, a, b),
    distanceToSegment(d, a, b),
  );
}

/** Drops the points that make no visible difference on a page shown at this size (Douglas–Peucker). */
export function simplify(points: readonly Point[], page: Size): Point[] {
  const shown = points.map((point) => onScreen(point, page));
  const kept = new Set([0, points.length - 1]);
  const spans: [number, number][] = [[0, points.length - 1]];
  for (const [first, last] of spans) {
    let farthest = { index: first, distance: TOLERANCE };
    for (let index = first + 1; index < last; index++) {
      const distance = distanceToSegment(shown[index]!, shown[first]!, shown[last]!);
      if (distance > farthest.distance) farthest = { index, distance };
    }
    if (farthest.index === first) continue;
    kept.add(farthest.index);
    spans.push([first, farthest.index], [farthest.index, last]);
  }
  return points.filter((_, index) => kept.has(index));
}

const isOnPage = ({ x, y }: Point) => x >= 0 && x <= 1 && y >= 0 && y <= 1;

function edgeBetween(inside: Point, outside: Point): Point {
  const unit = (value: number) => Math.max(0, Math.min(1, value));
  const reach = (from: number, to: number) => (to === unit(to) ? 1 : (unit(to) - from) / (to - from));
  const share = Math.min(reach(inside.x, outside.x), reach(inside.y, outside.y));
  return {
    x: unit(inside.x + share * (outside.x - inside.x)),
    y: unit(inside.y + share * (outside.y - inside.y)),
  };
}

/** The parts of a finger's trail that lie on the page, each cut at the page's edge. */
export function runsOnPage(trail: readonly Point[]): Point[][] {
  const runs: Point[][] = [];
  trail.forEach((point, index) => {
    if (!isOnPage(point)) return;
    const [before, after] = [trail[index - 1], trail[index + 1]];
    if (!before || !isOnPage(before)) runs.push(before ? [edgeBetween(point, before)] : []);
    runs.at(-1)?.push(point);
    if (after && !isOnPage(after)) runs.at(-1)?.push(edgeBetween(point, after));
  });
  return runs;
}

/** Whether the eraser meets the stroke on its way between two points of a page shown at this size. */
export function isRubbed({ points, width }: Stroke, from: Point, to: Point, page: Size): boolean {
  const reach = ERASER_REACH + (width * page.width) / 2;
  const [start, end] = [onScreen(from, page), onScreen(to, page)];
  const top = Math.min(from.y, to.y) - reach / page.height;
  const bottom = Math.max(from.y, to.y) + reach / page.height;
  return points.some((point, index) => {
    const next = points[index + 1] ?? point;
    if (Math.max(point.y, next.y) < top || Math.min(point.y, next.y) > bottom) return false;
    return distanceBetweenSegments(start, end, onScreen(point, page), onScreen(next, page)) <= reach;
  });
}
