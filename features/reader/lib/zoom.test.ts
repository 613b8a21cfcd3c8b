import * as fc from 'fast-check';
import { fitPaper } from './pages';
import { magnify, MAX_SCALE, NO_ZOOM, onPage, panBy, partInView, placePage } from './zoom';

fc.configureGlobal({ seed: 4 });

const sizes = (min, max) => fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const point = fc.record({ x: fc.integer({ min: -900, max: 900 }), y: fc.integer({ min: -900, max: 900 }) });
const factor = fc.double({ min: 0.2, max: 4, noNaN: true });

/** Any page on any screen, after any pinches and drags. */
const views = fc
  .tuple(sizes(320, 1400), sizes(100, 3000), fc.array(fc.tuple(factor, point, point)))
  .map(([screen, page, moves]) => {
    const frame = { x: 8, y: 60, width: screen.width - 16, height: screen.height - 132 };
    const scene = { page: 3, paper: fitPaper(page, frame), frame };
    const zoom = moves.reduce(
      (from, [by, focus, shift]) => panBy(scene, magnify(scene, from, by, focus), shift),
      NO_ZOOM,
    );
    return { screen, scene, zoom };
  });

it('keeps the zoom within its limits, and the page over the middle of its frame', () => {
  fc.assert(
    fc.property(views, ({ scene, zoom }) => {
      const { x, y, width, height } = scene.frame;
      const middle = onPage({ x: x + width / 2, y: y + height / 2 }, placePage(scene, zoom));
      expect(zoom.scale >= 1 && zoom.scale <= MAX_SCALE).toBe(true);
      expect(Math.max(Math.abs(middle.x - 0.5), Math.abs(middle.y - 0.5))).toBeLessThan(0.5);
    }),
  );
});

it('lets every corner of the page be brought into the frame', () => {
  fc.assert(
    fc.property(views, ({ scene, zoom }) => {
      const { frame } = scene;
      const start = placePage(scene, panBy(scene, zoom, { x: 1e5, y: 1e5 }));
      const end = placePage(scene, panBy(scene, zoom, { x: -1e5, y: -1e5 }));
      expect(Math.min(start.x - frame.x, start.y - frame.y)).toBeGreaterThanOrEqual(0);
      expect(end.x + end.width).toBeLessThan(frame.x + frame.width + 0.01);
      expect(end.y + end.height).toBeLessThan(frame.y + frame.height + 0.01);
    }),
  );
});

it('asks for a close-up inside the page, at its scale, and no larger than the screen', () => {
  fc.assert(
    fc.property(views, ({ screen, scene, zoom }) => {
      const box = placePage(scene, zoom);
      const { size, region } = partInView(box, screen);
      expect(size.width <= screen.width && size.height <= screen.height).toBe(true);
      expect(Math.min(region.x, region.y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(region.x + region.width, region.y + region.height)).toBeLessThan(1 + 1e-9);
      expect(size.width / region.width).toBeCloseTo(box.width);
    }),
  );
});

describe('on a phone', () => {
  const scene = {
    page: 1,
    paper: { width: 374, height: 529 },
    frame: { x: 8, y: 60, width: 374, height: 712 },
  };
  const focus = { x: 100, y: 450 };
  const zoom = magnify(scene, NO_ZOOM, 3, focus);

  it('keeps the word under the fingers there', () => {
    const { x, y } = onPage(focus, placePage(scene, NO_ZOOM));
    expect(onPage(focus, placePage(scene, zoom))).toEqual({
      x: expect.closeTo(x, 6),
      y: expect.closeTo(y, 6),
    });
  });

  it('magnifies no other page', () => {
    expect(placePage({ ...scene, page: 2 }, zoom)).toEqual({ x: 8, y: 151, ...scene.paper });
  });
});
