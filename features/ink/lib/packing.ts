import { decode, encode } from '@googlemaps/polyline-codec';
import * as v from 'valibot';
import { PENS, type Stroke, type Strokes } from './stroke';

/** Points are stored to a ten-thousandth of the page. */
const DECIMALS = 4;
/** Characters of ink on one page. Android cannot read back a record of more than about two million. */
export const PAGE_CAPACITY = 1_000_000;
/** What a stroke takes besides its points. */
const OVERHEAD = 36;

/** Tool, colour, width, and the points as an encoded polyline. */
export const PackedStrokesSchema = v.array(
  v.tuple([
    v.picklist(PENS),
    v.pipe(v.string(), v.hexColor()),
    v.pipe(v.number(), v.gtValue(0), v.maxValue(1)),
    v.pipe(v.string(), v.regex(/^[?-~]{2,}$/)),
  ]),
);
export type PackedStrokes = v.InferOutput<typeof PackedStrokesSchema>;

// A page is written after each stroke, so each stroke is encoded only once.
const polylines = new WeakMap<Stroke, string>();

function polylineOf(stroke: Stroke): string {
  const pairs = () => stroke.points.map(({ x, y }) => [x, y]);
  const polyline = polylines.get(stroke) ?? encode(pairs(), DECIMALS);
  polylines.set(stroke, polyline);
  return polyline;
}

export const pack = (strokes: Strokes): PackedStrokes =>
  strokes.map((stroke) => [stroke.tool, stroke.color, stroke.width, polylineOf(stroke)]);

export const unpack = (packed: PackedStrokes): Strokes =>
  packed.map(([tool, color, width, polyline]) => ({
    tool,
    color,
    width,
    points: decode(polyline, DECIMALS).map(([x, y]) => ({ x, y })),
  }));

export const fitsOnPage = (strokes: Strokes): boolean =>
  strokes.reduce((sum, stroke) => sum + OVERHEAD + polylineOf(stroke).length, 0) <= PAGE_CAPACITY;
