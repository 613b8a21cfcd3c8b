import { around, through, times } from '../canvas';
import { BLUE, BROWN, GREEN, INK, ORANGE, rainbow, RED, TEAL, VIOLET, WHITE, YELLOW } from '../colors';
import { label, leaf, squaredPaper, type Picture } from './parts';

export const apples: Picture = (c) => {
  squaredPaper(c);
  times(10, (i) => {
    const [x, y] = [64 + 68 * (i % 5), i < 5 ? 128 : 218];
    leaf(c, x, y - 22, 45, 0.4);
    c.line(x, y - 20, x - 3, y - 34, BROWN, 3);
    for (const side of [-7, 7]) c.ellipse(x + side, y, 21, 26, i < 5 ? RED : GREEN);
    label(c, String(i + 1), x, y + 9, 25, WHITE);
  });
};

export const shapes: Picture = (c) => {
  squaredPaper(c);
  c.circle(70, 100, 32, YELLOW);
  c.rect(120, 140, 120, 120, BLUE);
  c.path('M100 140 L180 60 L260 140 Z', RED);
  c.rect(140, 200, 40, 60, YELLOW);
  c.circle(208, 180, 16, WHITE);
  c.rect(310, 220, 20, 40, BROWN);
  c.path('M275 220 L320 120 L365 220 Z', GREEN);
  c.line(40, 260, 370, 260, INK, 3);
};

export const clock: Picture = (c) => {
  squaredPaper(c);
  for (const side of [-1, 1]) {
    c.circle(200 + 66 * side, 82, 30, YELLOW);
    c.line(200, 165, 200 + 76 * side, 268, INK, 9);
  }
  c.circle(200, 165, 100, RED);
  c.circle(200, 165, 86, WHITE);
  times(12, (i) => label(c, String(i + 1), ...around(200, 171, 70, 30 * (i + 1)), 17));
  c.path('M200 111 L200 165 L238 165', [INK, 6]);
  c.circle(200, 165, 7, RED);
};

export const fractions: Picture = (c) => {
  squaredPaper(c);
  [RED, TEAL, ORANGE].forEach((color, index) => {
    const [x, parts] = [80 + 120 * index, 2 ** (index + 1)];
    times(parts, (part) => {
      const rim = times(25, (step) => around(x, 150, 52, (360 * (part + step / 24)) / parts));
      const slice = `${through([[x, 150], ...rim])} Z`;
      c.path(slice, part < parts / 2 ? color : WHITE);
      c.path(slice, [INK, 2.5]);
    });
    label(c, `${parts / 2}/${parts}`, x, 245, 28);
  });
};

export const area: Picture = (c) => {
  squaredPaper(c);
  times(24, (i) =>
    c.rect(81 + 40 * (i % 6), 81 + 40 * Math.floor(i / 6), 38, 38, rainbow(Math.floor(i / 6)), 5),
  );
  label(c, '6 m', 200, 270);
  label(c, '4 m', 50, 167);
};

export const bars: Picture = (c) => {
  squaredPaper(c);
  [2, 5, 8, 9, 6, 3].forEach((value, i) => {
    c.rect(68 + 48 * i, 260 - 20 * value, 38, 20 * value, rainbow(i));
    label(c, String(value), 87 + 48 * i, 252 - 20 * value, 17);
  });
  c.path('M52 70 L52 260 L364 260', [INK, 3]);
};

export const pythagoras: Picture = (c) => {
  squaredPaper(c);
  const tiles = (side: number, color: string) => () =>
    times(side * side, (i) => c.rect(1 + 22 * (i % side), 1 + 22 * Math.floor(i / side), 20, 20, color, 2));
  c.at(90, 128, {}, tiles(3, RED));
  c.at(156, 194, {}, tiles(4, TEAL));
  c.at(156, 128, { turn: -53.13 }, tiles(5, YELLOW));
  c.path('M156 128 L156 194 L244 194 Z M156 182 L168 182 L168 194', [INK, 3]);
  label(c, '9 + 16 = 25', 322, 248, 19);
};

export const balance: Picture = (c) => {
  squaredPaper(c);
  c.path('M200 205 L236 265 L164 265 Z', RED);
  c.rect(40, 196, 320, 10, INK, 5);
  c.rect(52, 126, 68, 68, VIOLET, 8);
  label(c, 'x', 86, 172, 42, WHITE);
  const weight = (x: number, row: number) => {
    c.rect(x, 162 - 34 * row, 32, 32, YELLOW, 5);
    label(c, '1', x + 16, 185 - 34 * row);
  };
  times(3, (i) => weight(124, i));
  times(8, (i) => weight(246 + 34 * (i % 3), Math.floor(i / 3)));
};

export const slope: Picture = (c) => {
  squaredPaper(c);
  c.path('M160 160 L280 160 L280 100 Z', YELLOW);
  c.path('M30 240 L370 240 M80 50 L80 280', [INK, 2.5]);
  c.line(40, 220, 350, 65, RED, 5);
  for (const x of [80, 160, 280]) c.circle(x, 240 - x / 2, 7, INK);
  label(c, 'run 6', 222, 183, 18);
  label(c, 'rise 3', 314, 138, 18);
};

export const parabola: Picture = (c) => {
  squaredPaper(c);
  const point = (t: number): [number, number] => [200 + 140 * t, 80 + 170 * t * t];
  const curve = through(times(61, (i) => point(i / 30 - 1)));
  c.path(curve, '#ffe7a3');
  c.path('M30 250 L370 250 M60 60 L60 275', [INK, 2.5]);
  c.path(curve, [INK, 3]);
  times(9, (i) => c.circle(...point(i / 4 - 1), 10, rainbow(i)));
};

export const sine: Picture = (c) => {
  squaredPaper(c);
  const [x, y] = around(90, 160, 62, 45);
  c.circle(90, 160, 62, YELLOW);
  c.path(`M90 160 L${x} ${y} L${x} 160 Z`, RED);
  times(25, (i) =>
    c.line(175 + 8 * i, 160, 175 + 8 * i, 160 - 62 * Math.sin((Math.PI * i) / 12), i < 12 ? TEAL : VIOLET, 4),
  );
  c.path(through(times(97, (i) => [175 + 2 * i, 160 - 62 * Math.sin((Math.PI * i) / 48)])), [INK, 4]);
  c.path(`M16 160 L384 160 M90 80 L90 240 M${x} ${y} L199 ${y}`, [INK, 1.5]);
  for (const dot of [x, 199]) c.circle(dot, y, 6, RED);
  label(c, 'y = sin x', 230, 256);
};
