import { around, through, times, type Canvas } from '../canvas';
import { BROWN, GREEN, NIGHT, PINE, WHITE, YELLOW } from '../colors';

/** Fills a frame 400 wide and 300 high. What it draws outside the frame is cut off. */
export type Picture = (c: Canvas) => void;

export const ground = (c: Canvas, color: string) => c.rect(0, 0, 400, 300, color);

export const label = (c: Canvas, text: string, x: number, y: number, size = 20, color?: string) =>
  c.text(text, x, y, { size, color, bold: true });

export function squaredPaper(c: Canvas): void {
  ground(c, '#fffaf0');
  times(20, (i) => c.line(20 * i, 0, 20 * i, 300, '#efe3cb', 0.8));
  times(15, (i) => c.line(0, 20 * i, 400, 20 * i, '#efe3cb', 0.8));
}

export function starrySky(c: Canvas): void {
  ground(c, NIGHT);
  times(60, (i) =>
    c.circle((i * i * 37 + i * 91) % 400, (i * i * 53 + i * 17) % 293, 0.6 + (i % 3) * 0.4, WHITE),
  );
}

export function sun(c: Canvas, x: number, y: number, radius: number): void {
  c.circle(x, y, radius, YELLOW);
  times(12, (i) =>
    c.line(...around(x, y, radius * 1.3, 30 * i), ...around(x, y, radius * 1.6, 30 * i), YELLOW, 4),
  );
}

export const cloud = (c: Canvas, x: number, y: number, scale = 1, color = WHITE) =>
  c.at(x, y, { scale }, () => {
    c.rect(-42, 0, 84, 24, color, 12);
    c.circle(-14, 2, 17, color);
    c.circle(11, -3, 22, color);
  });

/** A wavy edge, closed far below. */
export const swell = (y: number, height: number, length: number, phase = 0) =>
  `${through(times(121, (i) => [5 * i, y + height * Math.sin(phase + (10 * Math.PI * i) / length)]))} L600 900 L0 900 Z`;

export const tree = (c: Canvas, x: number, y: number, scale = 1) =>
  c.at(x, y, { scale }, () => {
    c.rect(-20, -74, 40, 58, PINE, 20);
    c.path('M0 0 L0 -48 M0 -28 L9 -38', [BROWN, 4]);
  });

export const leaf = (c: Canvas, x: number, y: number, turn: number, scale = 1, color = GREEN) =>
  c.at(x, y, { turn, scale }, () => c.path('M0 0 C-18 -16 -14 -42 0 -58 C14 -42 18 -16 0 0 Z', color));

export const palm = (c: Canvas, x: number, y: number, scale = 1) =>
  c.at(x, y, { scale }, () => {
    c.path('M-8 0 C-8 -40 -2 -80 7 -110 L14 -110 C8 -80 6 -40 8 0 Z', BROWN);
    times(7, (i) => leaf(c, 10, -110, 40 * i - 120, 0.95, i % 2 ? GREEN : PINE));
  });

export const arrow = (c: Canvas, x: number, y: number, length: number, turn: number, color: string) =>
  c.at(x, y, { turn }, () => {
    c.line(0, 0, 0, 14 - length, color, 6);
    c.path(`M0 ${-length} L11 ${18 - length} L-11 ${18 - length} Z`, color);
  });

export const star = (x: number, y: number, outer: number, inner: number, points: number) =>
  `${through(times(2 * points, (i) => around(x, y, i % 2 ? inner : outer, (180 * i) / points)))} Z`;
