import type { Point, Size } from '@/lib/geometry';
import type { BookInk, PageInk } from './bookInk';
import { advance } from './history';
import { isRubbed, runsOnPage, simplify } from './lines';
import { fitsOnPage } from './packing';
import type { Nib } from './stroke';

/** What one finger does on the page. Points are fractions of the page; `shown` is its size on screen. */
export interface Finger {
  move?(step: { start: Point; from: Point; to: Point }, shown: Size): void;
  lift?(trail: readonly Point[], shown: Size): void;
  /** A second finger came down, so the first was not meant to mark. */
  cancel?(): void;
}

export const drawingFinger = (ink: BookInk, page: number, nib: Nib, onPageFull: () => void): Finger => ({
  lift(trail, shown) {
    const added = runsOnPage(trail).map((run) => ({ ...nib, points: simplify(run, shown) }));
    const strokes = [...(ink.page(page)?.present ?? []), ...added];
    if (!fitsOnPage(strokes)) onPageFull();
    else if (added.length > 0) ink.edit(page, (history) => advance(history, strokes));
  },
});

/** Rubs out whole strokes as it meets them. One drag is one step of undo. */
export function erasingFinger(ink: BookInk, page: number): Finger {
  let untouched: PageInk | null = null;
  return {
    move({ from, to }, shown) {
      const current = ink.page(page);
      if (!current) return;
      const left = current.present.filter((stroke) => !isRubbed(stroke, from, to, shown));
      if (left.length < current.present.length) ink.edit(page, () => advance((untouched ??= current), left));
    },
    lift() {
      untouched = null;
    },
    cancel() {
      if (untouched) ink.edit(page, (history) => untouched ?? history);
      untouched = null;
    },
  };
}
