import { around, times, type Canvas } from '../canvas';
import {
  BLUE,
  BROWN,
  CREAM,
  GREEN,
  INK,
  LIME,
  ORANGE,
  PINE,
  PINK,
  RAINBOW,
  RED,
  SAND,
  SEA,
  SKY,
  TEAL,
  VIOLET,
  WHITE,
  YELLOW,
} from '../colors';
import { cloud, ground, leaf, palm, sun, swell, tree, type Picture } from './parts';

function hills(c: Canvas): void {
  c.path(swell(238, 14, 380, 1), LIME);
  tree(c, 48, 268, 0.8);
  tree(c, 350, 258, 0.7);
  c.path(swell(272, 12, 420, 4), GREEN);
}

export const garden: Picture = (c) => {
  ground(c, SKY);
  sun(c, 52, 90, 22);
  [RED, YELLOW, VIOLET].forEach((color, i) =>
    c.at(105 + 100 * i, 262, { scale: i === 1 ? 1.15 : 0.8 }, () => {
      c.line(0, 0, 0, -120, PINE, 6);
      leaf(c, 0, -24, 55, 0.85);
      leaf(c, 0, -40, -55, 0.85);
      times(8, (petal) => c.circle(...around(0, -125, 27, 45 * petal), 14, color));
      c.circle(0, -125, 19, i === 1 ? BROWN : CREAM);
    }),
  );
  c.path(swell(256, 4, 100), LIME);
  c.path(swell(278, 3, 130), BROWN);
};

export const weather: Picture = (c) => {
  ground(c, SKY);
  RAINBOW.forEach((color, i) => c.circle(200, 260, 160 - 11 * i, [color, 11.5]));
  sun(c, 70, 90, 26);
  times(12, (i) =>
    c.at(268 + 22 * (i % 4), 168 + 22 * Math.floor(i / 4), { turn: 15 }, () => c.line(0, 0, 0, 10, SEA, 3.5)),
  );
  cloud(c, 305, 122, 1.45);
  hills(c);
};

export const reef: Picture = (c) => {
  ground(c, '#8fdcf0');
  c.path(swell(110, 8, 150), '#5cc3e8');
  c.path(swell(200, 8, 170, 2), BLUE);
  times(10, (i) => leaf(c, i < 5 ? 45 : 355, 285, 22 * (i % 5) - 44, 1.4, i % 2 ? LIME : PINE));
  c.path(swell(275, 6, 240), SAND);
  const fish = (x: number, y: number, scale: number, color: string) =>
    c.at(x, y, { scale }, () => {
      c.path('M-25 0 L-54 -20 L-54 20 Z', color);
      c.ellipse(0, 0, 36, 24, color);
      c.path('M-12 -19 C-5 -8 -5 8 -12 19 M4 -20 C11 -8 11 8 4 20', [WHITE, 5]);
      c.circle(22, -5, 3.5, INK);
      times(3, (i) => c.circle(44 + 4 * i, -12 - 13 * i, 2 + i, [WHITE, 1.3]));
    });
  fish(205, 165, 1.5, ORANGE);
  fish(90, 100, 0.7, RED);
  fish(275, 238, 0.65, YELLOW);
};

export const kite: Picture = (c) => {
  ground(c, SKY);
  cloud(c, 80, 100);
  cloud(c, 335, 160, 0.8);
  c.path('M215 115 C190 200 120 200 90 270', [WHITE, 2]);
  c.at(215, 115, { turn: 22 }, () => {
    c.path('M0 75 C-10 100 40 100 60 120', [INK, 1.5]);
    times(3, (i) =>
      c.at(6 + 22 * i, 93 + 10 * i, { turn: 25 }, () => c.path('M-6 -10 L6 10 L-6 10 L6 -10 Z', RED)),
    );
    [RED, YELLOW, ORANGE, BLUE].forEach((color, i) =>
      c.path(`M0 0 L${i % 2 ? 50 : -50} 0 L0 ${i < 2 ? -52 : 78} Z`, color),
    );
  });
  hills(c);
};

export const balloons: Picture = (c) => {
  ground(c, '#ffe6c7');
  cloud(c, 70, 190, 0.9);
  cloud(c, 320, 110, 0.8);
  hills(c);
  const balloon = (x: number, y: number, scale: number, color: string) =>
    c.at(x, y, { scale }, () => {
      c.path('M-13 58 L-9 80 M13 58 L9 80', [INK, 1.5]);
      c.rect(-12, 78, 24, 18, BROWN, 4);
      [1, 0.66, 0.26].forEach((w, i) => {
        const half = `C${-30 * w} 35 ${-58 * w} 20 ${-58 * w} -12 C${-58 * w} -82 ${58 * w} -82 ${58 * w} -12`;
        c.path(`M${-14 * w} 60 ${half} C${58 * w} 20 ${30 * w} 35 ${14 * w} 60 Z`, i === 1 ? WHITE : color);
      });
    });
  balloon(195, 128, 1.1, RED);
  balloon(82, 110, 0.45, TEAL);
  balloon(305, 172, 0.4, VIOLET);
};

export const valley: Picture = (c) => {
  ground(c, SKY);
  c.circle(70, 95, 28, YELLOW);
  const peak = (x: number, y: number, color: string) =>
    c.at(x, y, {}, () => {
      c.path('M0 0 L150 180 L-150 180 Z', color);
      c.path('M0 0 L35 42 L14 35 L0 50 L-14 35 L-35 42 Z', WHITE);
    });
  peak(310, 105, '#8ea2d8');
  peak(70, 135, '#8ea2d8');
  peak(185, 65, '#6479bd');
  c.rect(0, 212, 400, 90, LIME);
  c.path('M190 212 C260 235 110 250 120 300 L250 300 C190 262 300 235 206 212 Z', BLUE);
  times(6, (i) => tree(c, (i < 3 ? 25 : 200) + 34 * i, 255 + 22 * (i % 2), 0.7));
};

export const oasis: Picture = (c) => {
  ground(c, '#ffe2b0');
  c.circle(250, 160, 80, '#ffd391');
  c.circle(250, 160, 56, ORANGE);
  cloud(c, 340, 110, 0.6, PINK);
  c.path(swell(195, 16, 330, 2.5), '#e9a85c');
  c.path(swell(228, 12, 420), SAND);
  c.ellipse(180, 270, 105, 17, TEAL);
  palm(c, 70, 268, 1.25);
  palm(c, 150, 250, 0.75);
  c.path('M280 255 L322 195 L380 255 Z', RED);
  c.path('M308 255 L322 215 L338 255 Z', INK);
};
