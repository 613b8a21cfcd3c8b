import { box, PAGE, times } from './canvas';
import { WHITE, YELLOW } from './colors';
import { COLUMN, MARGIN, type Layout } from './layout';
import { star, swell } from './pictures/parts';
import type { Stage } from './textbook';

const BLEED = 6;

/** Each stage is a series with a look of its own: a pattern behind the title, and a window for the picture. */
const SERIES: Record<Stage, { window: string; pattern(page: Layout): void }> = {
  early: {
    window: swell(368, 12, 100),
    pattern: ({ c, shades }) =>
      times(18, (i) => c.path(star((i * 137 + 30) % 600, (i * 83 + 24) % 340, 18, 9, 5), shades.bright)),
  },
  primary: {
    window: 'M0 410 C180 330 420 330 600 410 L600 800 L0 800 Z',
    pattern: ({ c, x, shades }) => times(4, (i) => c.circle(x(580), 20, 50 + 52 * i, [shades.bright, 22])),
  },
  middle: {
    window: 'M0 352 L300 392 L600 352 L600 800 L0 800 Z',
    pattern: ({ c, x, shades }) =>
      times(6, (i) => c.line(x(300 + 56 * i), -20, x(620 + 56 * i), 300, shades.bright, 18)),
  },
  secondary: {
    window: box(-10, 356, 620, 460),
    pattern({ c, x, shades }) {
      c.rect(0, 0, PAGE.width, PAGE.height, shades.deep);
      times(32, (i) => c.circle(x(420 + 20 * (i % 8)), 40 + 20 * Math.floor(i / 8), 3, shades.bright));
    },
  },
};

export function frontCover(page: Layout): void {
  const { c, title, gradeId, wording, shades } = page;
  const { window, pattern } = SERIES[page.stage];
  c.rect(0, 0, PAGE.width, PAGE.height, shades.main);
  pattern(page);
  c.at(0, -9, {}, () => c.path(window, YELLOW));
  c.clip(window, () => page.figure(page.coverPicture, 350, PAGE.width + BLEED));

  const [first = '', ...rest] = title.split(' ');
  page.write(`${wording.grade(gradeId)}  ·  ${wording.studentsBook}`, MARGIN, 84, {
    size: 21,
    bold: true,
    color: WHITE,
  });
  const leading = wording.rtl ? 106 : 94;
  [first, rest.join(' ')].forEach((line, index) => {
    page.write(
      line,
      MARGIN,
      274 + leading * (index - 1),
      page.fitted(line, COLUMN - 30, { size: 80, bold: true, color: WHITE }),
    );
  });
  c.circle(page.x(500), 365, 64, WHITE);
  page.disc(gradeId === 'kg' ? wording.kindergartenMark : gradeId, 500, 365, 57, YELLOW, shades.deep);
}

export function backCover(page: Layout): void {
  const { c, wording } = page;
  c.rect(0, 0, PAGE.width, PAGE.height, page.shades.deep);
  page.figure(page.coverPicture, 150, 280, 20);
  c.text(page.title, PAGE.width / 2, 430, { size: 32, bold: true, color: WHITE });
  page.units.forEach(({ title }, index) =>
    c.text(title, PAGE.width / 2, 480 + 32 * index, { size: 18, color: WHITE }),
  );
  c.text(wording.publisher, PAGE.width / 2, 710, { size: 15, bold: true, color: YELLOW });
  c.text(wording.notice, PAGE.width / 2, 736, { size: 12, color: WHITE });
}
