import { changedArea } from './areas';

const LAYER = { width: 400, height: 800 };
const PAGE = { x: 0, y: 100, width: 400, height: 600 };
const dot = (x, y) => ({ width: 0.05, points: [{ x, y }] });
const [kept, added, removed] = [dot(0.9, 0.9), dot(0.25, 0.25), dot(0.5, 0.5)];

it('covers added and removed strokes with their width, and no others', () => {
  expect(changedArea([kept, removed], [kept, added], PAGE, LAYER)).toEqual({
    x: 89,
    y: 239,
    width: 122,
    height: 172,
  });
  expect(changedArea([kept], [kept], PAGE, LAYER)).toBeNull();
});

it('stops at the edges of the page and of the layer', () => {
  const corners = [dot(0, 0), dot(1, 1)];
  const magnified = { x: -800, y: -1000, width: 2000, height: 3000 };
  expect(changedArea([], corners, PAGE, LAYER)).toEqual(PAGE);
  expect(changedArea([], corners, magnified, LAYER)).toEqual({ x: 0, y: 0, ...LAYER });
  expect(changedArea([], [kept], magnified, LAYER)).toBeNull();
});
