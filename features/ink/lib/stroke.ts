import type { Point } from '@/lib/geometry';

export const PENS = ['pen', 'highlighter'] as const;
export type Pen = (typeof PENS)[number];
export type Tool = Pen | 'eraser';

export const WEIGHTS = ['thin', 'medium', 'thick'] as const;
export type Weight = (typeof WEIGHTS)[number];

/** As fractions of the page's width. */
export const WIDTHS: Record<Pen, Record<Weight, number>> = {
  pen: { thin: 0.003, medium: 0.007, thick: 0.014 },
  highlighter: { thin: 0.018, medium: 0.032, thick: 0.055 },
};

export interface Nib {
  tool: Pen;
  color: string;
  /** A fraction of the page's width. */
  width: number;
}

export interface Stroke extends Nib {
  /** Fractions of the visible page, from its top left corner in every language. */
  points: readonly Point[];
}

export type Strokes = readonly Stroke[];

export const NO_STROKES: Strokes = [];
