import type { Size } from '@/lib/geometry';
import { curveThrough } from './curve';
import type { Nib, Stroke, Strokes } from './stroke';

/** Shapes are laid out on a page this wide, so that one shape serves every zoom. */
export const SHAPE_PAGE_WIDTH = 1000;

/** A stroke ready to paint. */
export interface Shape extends Nib {
  curve: string;
  pageHeight: number;
}

function heightOf(page: Size): number {
  'worklet';
  return Math.round((10 * SHAPE_PAGE_WIDTH * page.height) / page.width) / 10;
}

export function shapeOf({ tool, color, width, points }: Stroke, page: Size): Shape {
  'worklet';
  const pageHeight = heightOf(page);
  const curve = curveThrough(points, { width: SHAPE_PAGE_WIDTH, height: pageHeight });
  return { tool, color, width, curve, pageHeight };
}

const shapes = new WeakMap<Stroke, Shape>();

/** Works out only the strokes it has not met on a page of these proportions. */
export const shapesOf = (strokes: Strokes, page: Size): Shape[] =>
  strokes.map((stroke) => {
    const known = shapes.get(stroke);
    const shape = known?.pageHeight === heightOf(page) ? known : shapeOf(stroke, page);
    shapes.set(stroke, shape);
    return shape;
  });
