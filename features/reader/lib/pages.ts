import { fold } from '@/lib/folding';
import type { Size } from '@/lib/geometry';
import type { OutlineEntry } from '@/lib/services';

/** In a frame lower than this, as on a phone held sideways, a whole page is too small to read. */
const LOW_FRAME = 360;
/** There the page scrolls instead, within a size that keeps its picture small. */
const SCROLLING_PAPER: Size = { width: 640, height: 960 };

/** The size at which a page is shown before any zoom, in whole points. */
export function fitPaper(page: Size, frame: Size): Size {
  const room = frame.height < LOW_FRAME ? SCROLLING_PAPER : frame;
  const scale = Math.min(Math.min(frame.width, room.width) / page.width, room.height / page.height);
  const whole = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: whole(page.width), height: whole(page.height) };
}

/** A whole number in either set of digits; null for anything else. */
export function parsePage(text: string): number | null {
  const digits = fold(text).trim();
  return /^-?\d+$/.test(digits) ? Number(digits) : null;
}

/** The page and those next to it that the book has. */
export const withNeighbours = (page: number, pageCount: number): number[] =>
  [page - 1, page, page + 1].filter((other) => other >= 1 && other <= pageCount);

/** The entry that the page falls under. */
export const sectionAt = (outline: readonly OutlineEntry[], page: number): OutlineEntry | null =>
  outline.reduce<OutlineEntry | null>(
    (best, entry) => (entry.page <= page && entry.page >= (best?.page ?? 0) ? entry : best),
    null,
  );

const RIGHT_TO_LEFT = /^(ar|fa|ur|he|ckb)\b/i;

/** 1 when a book's later pages lie to the right, -1 when they lie to the left. */
export const flowOf = (language: string): 1 | -1 => (RIGHT_TO_LEFT.test(language) ? -1 : 1);
