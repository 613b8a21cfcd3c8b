import { simplify } from '@/features/ink/lib/lines';
import { WIDTHS, type Stroke } from '@/features/ink/lib/stroke';
import { noise } from '@/test/host/noise';
import { INKS } from '@/theme/inks';

const PHONE_PAGE = { width: 374, height: 529 };
/** A second of writing. */
const TOUCHES = 60;

/** Looped words as a finger draws them, with a highlight after every nine. */
export function rawHandwriting(count: number, seed = 0): Stroke[] {
  const dice = noise(count * 4, `handwriting ${seed}`);
  return Array.from({ length: count }, (_, index) => {
    const [left, top, length, loops] = [...dice.subarray(4 * index, 4 * index + 4)].map((byte) => byte / 255);
    const tool = index % 10 === 9 ? 'highlighter' : 'pen';
    const swing = tool === 'pen' ? 0.01 : 0.001;
    const points = Array.from({ length: TOUCHES }, (_, touch) => {
      const turn = ((1 + 2 * loops) * 2 * Math.PI * touch) / TOUCHES;
      return {
        x: 0.05 + 0.7 * left + ((0.05 + 0.15 * length) * touch) / TOUCHES + swing * Math.cos(turn),
        y: 0.05 + 0.9 * top + swing * Math.sin(turn),
      };
    });
    return { tool, color: tool === 'pen' ? INKS.blue : INKS.yellow, width: WIDTHS[tool].medium, points };
  });
}

/** The same strokes as the app keeps them. */
export const handwriting = (count: number, seed = 0): Stroke[] =>
  rawHandwriting(count, seed).map((stroke) => ({ ...stroke, points: simplify(stroke.points, PHONE_PAGE) }));
