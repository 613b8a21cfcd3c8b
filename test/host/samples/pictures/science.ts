import { around, through, times } from '../canvas';
import {
  BLUE,
  CREAM,
  GREEN,
  INK,
  LIME,
  NIGHT,
  ORANGE,
  PINE,
  PINK,
  RAINBOW,
  rainbow,
  RED,
  SAND,
  SKY,
  TEAL,
  VIOLET,
  WHITE,
  YELLOW,
} from '../colors';
import { arrow, cloud, ground, label, starrySky, sun, type Picture } from './parts';

export const cart: Picture = (c) => {
  ground(c, SKY);
  cloud(c, 90, 80);
  cloud(c, 310, 100, 0.7);
  c.rect(0, 245, 400, 55, LIME);
  c.rect(150, 118, 52, 52, YELLOW, 4);
  c.circle(228, 148, 23, TEAL);
  c.rect(130, 168, 140, 52, RED, 8);
  for (const x of [162, 238]) {
    c.circle(x, 225, 21, INK);
    c.circle(x, 225, 8, WHITE);
  }
  arrow(c, 280, 194, 95, 90, INK);
  arrow(c, 120, 228, 55, -90, INK);
  label(c, 'pull', 320, 178, 17);
  label(c, 'friction', 86, 208, 17);
};

export const orbits: Picture = (c) => {
  starrySky(c);
  for (const radius of [105, 155, 205, 275]) c.circle(40, 200, radius, ['#4a5896', 1.2]);
  c.circle(40, 200, 74, ORANGE);
  c.circle(40, 200, 64, YELLOW);
  c.circle(136, 243, 10, PINK);
  c.circle(180, 134, 26, BLUE);
  c.path('M164 122 C174 108 190 114 186 126 C196 136 186 154 178 148 C178 136 166 136 164 122 Z', LIME);
  c.circle(212, 108, 6, WHITE);
  c.circle(242, 236, 15, RED);
  c.at(313, 168, { turn: -20 }, () => {
    c.ellipse(0, 0, 56, 13, [CREAM, 5]);
    c.circle(0, 0, 32, SAND);
    c.path('M-56 0 C-56 18 56 18 56 0', [CREAM, 5]);
  });
};

export const atom: Picture = (c) => {
  ground(c, NIGHT);
  [TEAL, PINK, YELLOW].forEach((color, i) =>
    c.at(200, 160, { turn: 120 * i }, () => {
      c.ellipse(0, 0, 125, 44, [color, 3]);
      c.circle(108, 22, 9, WHITE);
    }),
  );
  times(7, (i) => c.circle(...around(200, 160, i < 6 ? 16 : 0, 60 * i), 11, i % 2 ? RED : BLUE));
};

export const cell: Picture = (c) => {
  ground(c, CREAM);
  c.rect(50, 65, 300, 205, PINE, 50);
  c.rect(61, 76, 278, 183, '#d9efb4', 40);
  c.rect(175, 118, 130, 100, SKY, 46);
  c.circle(122, 168, 36, VIOLET);
  c.circle(130, 162, 13, NIGHT);
  times(8, (i) =>
    c.at(112 + 60 * (i % 4), i < 4 ? 99 : 237, { turn: 20 * (i % 3) - 20 }, () => {
      c.ellipse(0, 0, 19, 10, i % 3 === 1 ? ORANGE : GREEN);
      c.path('M-8 -4 L-8 4 M0 -5 L0 5 M8 -4 L8 4', [CREAM, 2]);
    }),
  );
};

export const circuit: Picture = (c) => {
  ground(c, NIGHT);
  c.rect(70, 160, 260, 90, [TEAL, 5], 20);
  sun(c, 200, 108, 32);
  c.rect(184, 136, 32, 34, SKY, 6);
  c.path('M194 136 L188 104 L200 112 L212 104 L206 136', [ORANGE, 3]);
  c.rect(150, 230, 96, 40, WHITE, 6);
  c.rect(212, 230, 38, 40, RED, 6);
  label(c, '+', 231, 258, 24, WHITE);
  arrow(c, 330, 228, 44, 0, YELLOW);
  arrow(c, 70, 184, 44, 180, YELLOW);
};

export const prism: Picture = (c) => {
  ground(c, NIGHT);
  RAINBOW.forEach((color, i) => c.path(`M215 140 L400 ${150 + 18 * i} L400 ${169 + 18 * i} Z`, color));
  c.line(0, 200, 150, 150, WHITE, 5);
  const glass = 'M195 65 L295 240 L95 240 Z';
  c.path(glass, '#34447f');
  c.path('M147 150 L239 142 L247 157 Z', SKY);
  c.path(glass, [SKY, 3]);
};

export const helix: Picture = (c) => {
  ground(c, NIGHT);
  c.at(-30, 240, { turn: -20 }, () => {
    const reach = (x: number) => 56 * Math.sin(x / 38);
    times(34, (i) =>
      [1, -1].forEach((side) => c.line(15 * i, 0, 15 * i, side * reach(15 * i), rainbow(i + side + 1), 6)),
    );
    for (const side of [1, -1])
      c.path(through(times(128, (i) => [4 * i, side * reach(4 * i)])), [side > 0 ? WHITE : SKY, 9]);
  });
};
