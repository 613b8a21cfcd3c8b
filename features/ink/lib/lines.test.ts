import * as fc from 'fast-check';
import { curveThrough } from './curve';
import { isRubbed, runsOnPage, simplify, TOLERANCE } from './lines';
import { shapesOf } from './shapes';

fc.configureGlobal({ seed: 4, numRuns: 100 });

const PAGE = { width: 400, height: 600 };
const SHARES = Array.from({ length: 201 }, (_, step) => step / 200);
const within = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const points = (min, max) =>
  fc.array(fc.record({ x: within(min, max), y: within(min, max) }), { minLength: 1, maxLength: 30 });
const pen = (...pairs) => ({
  tool: 'pen',
  color: '#000000',
  width: 0.01,
  points: pairs.map(([x, y]) => ({ x, y })),
});

/** By brute force, in points on the screen. */
function distanceToLine(point, line) {
  const distances = line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const gap = (axis, share) => point[axis] - from[axis] - share * (to[axis] - from[axis]);
    return SHARES.map((share) => Math.hypot(gap('x', share) * PAGE.width, gap('y', share) * PAGE.height));
  });
  return Math.min(...distances);
}

describe('simplify', () => {
  it('keeps both ends, and stays within the tolerance of every point', () => {
    fc.assert(
      fc.property(points(0.5, 0.505), (drawn) => {
        const kept = simplify(drawn, PAGE);
        expect([kept[0], kept.at(-1)]).toEqual([drawn[0], drawn.at(-1)]);
        expect(Math.max(...drawn.map((point) => distanceToLine(point, kept)))).toBeLessThan(TOLERANCE + 0.02);
      }),
    );
  });

  it('reduces a straight line to its ends, but keeps one that doubles back', () => {
    const line = Array.from({ length: 500 }, (_, step) => ({ x: step / 500, y: 0.5 }));
    expect(simplify(line, PAGE)).toEqual([line[0], line[499]]);
    expect(simplify([...line, line[100]], PAGE)).toEqual([line[0], line[499], line[100]]);
  });

  it('keeps more of what is drawn on a magnified page', () => {
    const { points: tick } = pen([0.5, 0.5], [0.501, 0.5004], [0.502, 0.5]);
    expect(simplify(tick, PAGE)).toHaveLength(2);
    expect(simplify(tick, { width: 2000, height: 3000 })).toHaveLength(3);
  });
});

describe('runsOnPage', () => {
  it('cuts a trail where it leaves the page and comes back', () => {
    const trail = pen([0.5, 0.25], [1.5, 0.75], [0.5, 0.75]).points;
    expect(runsOnPage(trail)).toEqual([
      pen([0.5, 0.25], [1, 0.5]).points,
      pen([1, 0.75], [0.5, 0.75]).points,
    ]);
  });

  it('keeps every point on the page and none off it', () => {
    const isOn = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
    fc.assert(
      fc.property(points(-0.5, 1.5), (trail) => {
        const kept = runsOnPage(trail).flat();
        expect(kept.every(isOn)).toBe(true);
        expect(kept.filter((point) => trail.includes(point))).toEqual(trail.filter(isOn));
      }),
    );
  });
});

describe('isRubbed', () => {
  const line = pen([0.1, 0.5], [0.9, 0.5]);
  it.each([
    ['a fast move across the middle', line, [0.5, 0.1], [0.5, 0.9], true],
    ['a tap beside it', line, [0.5, 0.515], [0.5, 0.515], true],
    ['a tap out of reach', line, [0.5, 0.53], [0.5, 0.53], false],
    ['a move past its end', line, [0.95, 0.1], [0.95, 0.9], false],
    ['a move over a dot', pen([0.5, 0.5]), [0.1, 0.5], [0.9, 0.5], true],
  ])('%s', (_, stroke, from, to, expected) => {
    expect(isRubbed(stroke, ...pen(from, to).points, PAGE)).toBe(expected);
  });
});

describe('curveThrough', () => {
  const bendsOf = (path) =>
    [...path.matchAll(/L([^LQ]+)Q([^L]+)/g)].map(([, from, rest]) =>
      `${from} ${rest}`.split(' ').map(Number),
    );

  it('gives a dot for one point', () => {
    expect(curveThrough([{ x: 0.5, y: 0.5 }], PAGE)).toBe('M200 300L200 300');
  });

  it('passes within a point of every corner, however sharp', () => {
    fc.assert(
      fc.property(points(0, 1), (drawn) => {
        const bends = bendsOf(curveThrough([drawn[0], ...drawn], PAGE));
        expect(bends).toHaveLength(drawn.length - 1);
        for (const [x0, y0, x1, y1, x2, y2] of bends) {
          const off = (from, to, share) => (1 - share) ** 2 * from + share ** 2 * to;
          const misses = SHARES.map(
            (share) => off(x0 - x1, x2 - x1, share) ** 2 + off(y0 - y1, y2 - y1, share) ** 2,
          );
          expect(Math.min(...misses)).toBeLessThan(1);
        }
      }),
    );
  });

  it('turns a simplified circle into curves with no straight part between them', () => {
    const circle = Array.from({ length: 300 }, (_, step) => ({
      x: 0.5 + 0.3 * Math.cos(step / 50),
      y: 0.5 + 0.2 * Math.sin(step / 50),
    }));
    const bends = bendsOf(curveThrough(simplify(circle, PAGE), PAGE));
    const gaps = bends.slice(1).map(([x, y], index) => Math.hypot(x - bends[index][4], y - bends[index][5]));
    expect(bends.length).toBeLessThan(70);
    expect(Math.max(...gaps)).toBeCloseTo(0, 1);
  });
});

it('reuses a shape at any zoom, but not on a page of other proportions', () => {
  const strokes = [pen([0.5, 0.5])];
  const [shape] = shapesOf(strokes, PAGE);
  expect(shapesOf(strokes, { width: 1000, height: 1500 })[0]).toBe(shape);
  expect(shapesOf(strokes, { width: 400, height: 200 })[0].curve).toBe('M500 250L500 250');
});
