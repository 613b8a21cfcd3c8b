import type { Point, Rect } from '@/lib/geometry';
import type { Word } from './words';

/** A highlighter stroke in fractions of the page. Its width is a fraction of the page's width. */
export interface Highlight {
  points: readonly Point[];
  width: number;
}

/** A finger past the end of a short line means that line, not the longer one above it. */
const LINE_PULL = 6;
/** A drag further than this from any word selects nothing. */
const REACH = 0.15;
/** Strokes are probed at this spacing, about the width of a narrow letter. */
const STEP = 0.006;
/** A stroke that only brushes this share of a word's start or end leaves the word out. */
const EDGE = 0.2;

const gap = (at: number, start: number, length: number) => Math.max(start - at, 0, at - start - length);
const middleOf = (box: Rect) => box.y + box.height / 2;

function nearest(words: readonly Word[], { x, y }: Point): { index: number; distance: number } {
  let best = { index: -1, distance: Infinity };
  for (const { index, boxes } of words) {
    for (const box of boxes) {
      const distance = gap(x, box.x, box.width) + LINE_PULL * gap(y, box.y, box.height);
      if (distance < best.distance) best = { index, distance };
    }
  }
  return best;
}

/** The whole words from one end of a drag to the other, in reading order. */
export function draggedWords(words: readonly Word[], from: Point, to: Point): Word[] {
  const [a, b] = [nearest(words, from), nearest(words, to)];
  const midway = nearest(words, { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  if (Math.min(a.distance, b.distance, midway.distance) > REACH) return [];
  return words.slice(Math.min(a.index, b.index), Math.max(a.index, b.index) + 1);
}

/** Stored strokes are simplified: a straight one is only its two ends. */
function probesAlong(points: readonly Point[]): Point[] {
  return points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const length = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / STEP) || 1;
    return Array.from({ length }, (_, step) => ({
      x: to.x + ((from.x - to.x) * step) / length,
      y: to.y + ((from.y - to.y) * step) / length,
    }));
  });
}

/**
 * The words under highlighter strokes, in reading order. At each point a stroke means the nearest line it
 * touches, and any other line only when it covers that line's full height. `aspect` is the page's width
 * over its height.
 */
export function highlightedWords(
  words: readonly Word[],
  highlights: readonly Highlight[],
  aspect: number,
): Word[] {
  const placed = words.flatMap((word) => word.boxes.map((box) => ({ word, box })));
  const marked = new Set<Word>();

  for (const { points, width } of highlights) {
    const reach = (width * aspect) / 2;
    const top = points.reduce((least, { y }) => Math.min(least, y), 1) - reach;
    const bottom = points.reduce((most, { y }) => Math.max(most, y), 0) + reach;
    const near = placed.filter(({ box }) => box.y <= bottom && box.y + box.height >= top);

    for (const { x, y } of probesAlong(points)) {
      const offCentre = (box: Rect) => Math.abs(y - middleOf(box));
      // Words just beside the point count for finding its line, since it may be over a space.
      const touched = near.filter(
        ({ box }) => gap(y, box.y, box.height) <= reach && gap(x, box.x, box.width) <= 2 * box.height,
      );
      const closest = Math.min(...touched.map(({ box }) => offCentre(box)));
      for (const { word, box } of touched) {
        const isOnLine = offCentre(box) <= Math.max(closest + box.height / 4, reach - box.height / 2);
        const isOver = gap(x, box.x + box.width * EDGE, box.width * (1 - 2 * EDGE)) <= STEP / 2;
        if (isOnLine && isOver) marked.add(word);
      }
    }
  }
  return words.filter((word) => marked.has(word));
}
