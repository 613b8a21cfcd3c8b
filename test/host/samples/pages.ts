import { PAGE, times } from './canvas';
import { GREY, RULE, WHITE, YELLOW } from './colors';
import { COLUMN, MARGIN, type Layout } from './layout';
import type { Unit } from './textbook';
import type { Bookmark } from '../pdf/writer';

const END = MARGIN + COLUMN;
const MIDDLE = PAGE.width / 2;
const FOOT = 724;

const rule = ({ c, x }: Layout, start: number, y: number) => c.line(x(start), y, x(END), y, RULE);

function heading(page: Layout, title: string, overline = page.subject): void {
  const { main, deep } = page.shades;
  page.c.rect(0, 0, PAGE.width, 14, main);
  page.write(overline, MARGIN, 62, { size: 13, bold: true, color: main });
  page.write(title, MARGIN, 100, page.fitted(title, COLUMN, { size: 30, bold: true, color: deep }));
}

export function footer(page: Layout, number: number): void {
  page.write(`${page.title}  ·  ${page.wording.grade(page.gradeId)}`, MARGIN, 766, { size: 10, color: GREY });
  page.disc(String(number), END - 12, 762, 12);
}

export function titlePage(page: Layout): void {
  const { c, wording, shades } = page;
  c.text(wording.publisher, MIDDLE, 170, { size: 15, bold: true, color: shades.main });
  c.text(
    page.title,
    MIDDLE,
    250,
    page.fitted(page.title, COLUMN, { size: 46, bold: true, color: shades.deep }),
  );
  c.line(MIDDLE - 30, 288, MIDDLE + 30, 288, YELLOW, 5);
  c.text(wording.grade(page.gradeId), MIDDLE, 334, { size: 22 });
  c.rect(MARGIN - 20, 440, COLUMN + 40, 230, shades.wash, 18);
  page.write(wording.belongsTo, MARGIN, 484, { size: 19, bold: true, color: shades.deep });
  wording.ownerFields.forEach((field, index) => {
    page.write(field, MARGIN, 536 + 48 * index, { size: 16 });
    rule(page, MARGIN + 70, 538 + 48 * index);
  });
}

export function contents(page: Layout, outline: Bookmark[]): void {
  heading(page, page.wording.contents);
  let y = 120;
  const row = ({ title, page: number }: Bookmark, start: number, size: number, bold: boolean) => {
    const style = { size, bold, color: bold ? page.shades.deep : undefined };
    page.write(title, start, y, style);
    page.c.text(String(number), page.x(END - 24), y, style);
  };
  for (const entry of outline) {
    y += 56;
    page.c.rect(MARGIN, y - 27, COLUMN, 42, page.shades.wash, 10);
    row(entry, MARGIN + 16, 17, true);
    y += 10;
    for (const child of entry.children ?? []) {
      y += 32;
      row(child, MARGIN + 36, 15, false);
    }
  }
}

export function opener(page: Layout, unit: Unit, name: string): void {
  const { c, shades } = page;
  page.figure(unit.picture, 0, PAGE.width);
  c.rect(0, 449, PAGE.width, 130, shades.main);
  page.write(name, MARGIN, 494, { size: 18, bold: true, color: WHITE });
  page.write(
    unit.title,
    MARGIN,
    544,
    page.fitted(unit.title, COLUMN, { size: 38, bold: true, color: WHITE }),
  );
  page.write(page.wording.inThisUnit, MARGIN, 628, { size: 17, bold: true, color: shades.deep });
  Object.keys(unit.words).forEach((word, index) => {
    c.circle(page.x(MARGIN + 5), 657 + 32 * index, 5, YELLOW);
    page.write(word, MARGIN + 22, 663 + 32 * index, { size: 18 });
  });
}

function definitions(
  page: Layout,
  words: [string, string][],
  start: number,
  top: number,
  step: number,
): void {
  words.forEach(([word, meaning], index) => {
    const y = top + step * index;
    page.write(word, start, y, { size: 15, bold: true, color: page.shades.main });
    page.write(meaning, start + 124, y, page.fitted(meaning, COLUMN - 160, { size: 14 }));
  });
}

export function lesson(page: Layout, unit: Unit): void {
  const { body, shades } = page;
  heading(page, unit.title, page.wording.lesson);
  const end = unit.paragraphs.reduce(
    (y, text) => page.paragraph(text, MARGIN, y, body) + 0.7 * body.size,
    144,
  );
  const [figureTop, wordsTop] = [end - body.size, FOOT - 104];
  page.figure(unit.picture, figureTop, Math.min(COLUMN, (wordsTop - 20 - figureTop) / 0.75), 14);
  page.c.rect(MARGIN, wordsTop, COLUMN, 104, shades.wash, 14);
  page.write(page.wording.keyWords, MARGIN + 20, wordsTop + 28, { size: 13, bold: true, color: shades.deep });
  definitions(page, Object.entries(unit.words), MARGIN + 20, wordsTop + 56, 26);
}

export function practice(page: Layout, unit: Unit): void {
  heading(page, page.wording.practice, unit.title);
  unit.questions.forEach((question, index) => {
    const top = 160 + 195 * index;
    page.disc(String(index + 1), MARGIN + 14, top - 6, 14);
    const end = page.paragraph(question, MARGIN + 42, top, page.body);
    for (let y = top + 144; y > end; y -= 34) rule(page, MARGIN + 42, y);
  });
}

export function activity(page: Layout, unit: Unit): void {
  const { c } = page;
  heading(page, page.wording.activity, unit.title);
  const top = page.paragraph(unit.activity, MARGIN, 144, page.body);
  c.rect(MARGIN, top, COLUMN, FOOT - top, page.shades.wash, 14);
  times(19, (i) => c.line(MARGIN + 24.4 * (i + 1), top, MARGIN + 24.4 * (i + 1), FOOT, WHITE));
  for (let y = top + 24.4; y < FOOT; y += 24.4) c.line(MARGIN, y, END, y, WHITE);
}

export function glossary(page: Layout): void {
  heading(page, page.wording.glossary);
  const words = page.units.flatMap((unit) => Object.entries(unit.words));
  words.sort(([a], [b]) => a.localeCompare(b, page.wording.language));
  definitions(page, words, MARGIN, 168, 64);
  times(words.length, (index) => rule(page, MARGIN, 194 + 64 * index));
}
