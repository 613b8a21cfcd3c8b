import { times, type Canvas } from '../canvas';
import {
  BLUE,
  BROWN,
  CREAM,
  INK,
  LIME,
  NIGHT,
  ORANGE,
  PINK,
  rainbow,
  RED,
  SAND,
  SEA,
  SKY,
  TEAL,
  WHITE,
  YELLOW,
} from '../colors';
import { cloud, ground, leaf, palm, star, starrySky, sun, swell, tree, type Picture } from './parts';

function waves(c: Canvas): void {
  c.path(swell(248, 5, 70), BLUE);
  c.path(swell(274, 5, 70, 3), SEA);
}

const arch = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y + height} L${x} ${y} C${x} ${y - 0.7 * width} ${x + width} ${y - 0.7 * width} ${x + width} ${y} L${x + width} ${y + height} Z`;

export const lighthouse: Picture = (c) => {
  starrySky(c);
  c.path('M140 98 L400 70 L400 190 Z', '#ffe9a8');
  c.clip('M122 115 L158 115 L172 240 L108 240 Z', () =>
    times(5, (i) => c.rect(100, 115 + 25 * i, 80, 26, i % 2 ? RED : WHITE)),
  );
  c.rect(126, 86, 28, 26, YELLOW);
  c.rect(114, 110, 52, 7, RED, 3);
  c.path('M118 87 L140 64 L162 87 Z', RED);
  c.ellipse(135, 262, 95, 34, '#4a5896');
  c.path('M285 236 L340 236 L330 252 L295 252 Z M314 232 L314 192 L288 232 Z', WHITE);
  waves(c);
};

export const dhow: Picture = (c) => {
  ground(c, SKY);
  sun(c, 66, 105, 24);
  cloud(c, 335, 140, 0.8);
  c.rect(0, 222, 400, 80, TEAL);
  c.line(205, 225, 205, 105, BROWN, 5);
  c.path('M105 198 L262 56 C292 110 290 165 275 204 Z', WHITE);
  c.line(98, 204, 268, 51, BROWN, 4);
  c.path('M80 205 C160 222 250 222 320 204 L295 262 L130 262 Z', BROWN);
  c.path('M108 222 C170 234 245 233 304 221', [YELLOW, 4]);
  waves(c);
};

export const town: Picture = (c) => {
  ground(c, SKY);
  sun(c, 60, 88, 20);
  cloud(c, 290, 80, 0.7);
  [PINK, WHITE, SAND, ORANGE, CREAM].forEach((color, i) => {
    const [x, top] = [22 + 64 * i, 120 + 24 * Math.abs(i - 2)];
    if (i % 2 === 0) c.path(arch(x + 8, top, 48, 2), i === 2 ? TEAL : YELLOW);
    else times(4, (tooth) => c.rect(x + 18 * tooth, top - 8, 10, 9, color));
    c.rect(x, top, 64, 270 - top, color);
    for (let y = top + 22; y < 212; y += 34)
      for (const inset of [13, 38]) c.path(arch(x + inset, y, 13, 14), SEA);
    c.path(arch(x + 21, 240, 22, 28), BROWN);
  });
  palm(c, 358, 270, 0.85);
  c.rect(0, 266, 400, 34, '#dcae6a');
};

export const bookshelf: Picture = (c) => {
  ground(c, CREAM);
  const book = (height: number, color: string) => () => {
    c.rect(0, -height, 32, height, color, 4);
    for (const y of [14 - height, -18]) c.rect(0, y, 32, 4, WHITE);
    c.rect(10, 34 - height, 12, height / 3, CREAM, 6);
  };
  times(5, (i) => c.at(40 + 34 * i, 250, {}, book(130 + ((i * 23) % 50), rainbow(i + 4))));
  times(2, (i) => c.at(232 + 10 * i, 218 - 33 * i, { turn: 90 }, book(130 - 20 * i, i ? RED : TEAL)));
  times(5, (i) => leaf(c, 298, 152, 30 * i - 60, 0.95, i % 2 ? LIME : undefined));
  c.path('M274 146 L322 146 L314 184 L282 184 Z', ORANGE);
  c.rect(22, 250, 356, 13, BROWN, 5);
};

export const tiles: Picture = (c) => {
  ground(c, CREAM);
  times(20, (i) => {
    const [x, y] = [100 * (i % 5), 100 * Math.floor(i / 5)];
    c.path(star(x, y, 50, 38.3, 8), i % 2 ? TEAL : NIGHT);
    c.path(star(x, y, 35, 19, 8), [CREAM, 2]);
    c.circle(x, y, 10, YELLOW);
    c.path(star(x + 50, y + 50, 26, 9, 4), RED);
  });
};

export const map: Picture = (c) => {
  ground(c, '#9edcf0');
  times(8, (i) => c.path(`M${50 * i} 0 L${50 * i} 300 M0 ${50 * i} L400 ${50 * i}`, [SKY, 1]));
  const coast =
    'M50 130 C50 60 140 60 175 90 C230 70 270 120 235 165 C260 240 190 280 140 250 C60 280 20 220 55 180 C62 165 50 150 50 130 Z';
  c.path(coast, [SAND, 14]);
  c.path(coast, LIME);
  c.path('M95 215 C170 235 120 150 200 140', [WHITE, 4]);
  times(3, (i) => tree(c, 88 + 24 * i, 140 + 12 * (i % 2), 0.5));
  for (const [x, y] of [
    [95, 215],
    [200, 140],
  ] as const) {
    c.at(x, y, {}, () => c.path('M0 0 C-40 -46 40 -46 0 0 Z', RED));
    c.circle(x, y - 23, 4.5, WHITE);
  }
  c.circle(325, 215, 50, WHITE);
  c.at(325, 215, { turn: 45 }, () => c.path(star(0, 0, 32, 10, 4), ORANGE));
  c.path(star(325, 215, 45, 12, 4), INK);
  c.path('M325 170 L333.5 206.5 L325 215 L316.5 206.5 Z', RED);
};
