import { box, PAGE, type Canvas, type TextStyle } from './canvas';
import { WHITE } from './colors';
import type { Picture } from './pictures/parts';
import type { Textbook } from './textbook';

export const MARGIN = 56;
export const COLUMN = PAGE.width - 2 * MARGIN;

const BODY_SIZE = { early: 21, primary: 16, middle: 15, secondary: 14 };

/** Places things on a book's page. `start` counts from the edge where its lines begin. */
export function layOut(c: Canvas, book: Textbook) {
  const { rtl } = book.wording;
  const x = (start: number) => (rtl ? PAGE.width - start : start);

  const write = (line: string, start: number, baseline: number, style: TextStyle) =>
    c.text(line, x(start), baseline, { ...style, anchor: rtl ? 1 : 0 });

  function wrap(text: string, width: number, style: TextStyle): string[] {
    const lines: string[] = [];
    for (const word of text.split(' ')) {
      const longer = `${lines.at(-1)} ${word}`;
      if (lines.length > 0 && c.widthOf(longer, style) <= width) lines.splice(-1, 1, longer);
      else lines.push(word);
    }
    return lines;
  }

  /** The style, made smaller if the line would be wider than `width`. */
  const fitted = (line: string, width: number, style: TextStyle): TextStyle => ({
    ...style,
    size: style.size * Math.min(1, width / c.widthOf(line, style)),
  });

  return {
    ...book,
    c,
    x,
    write,
    fitted,
    body: { size: BODY_SIZE[book.stage] + (rtl ? 1.5 : 0) },

    /** Fills lines up to the far margin, and returns the baseline that would come next. */
    paragraph(text: string, start: number, baseline: number, style: TextStyle): number {
      const leading = style.size * 1.6;
      const lines = wrap(text, PAGE.width - MARGIN - start, style);
      lines.forEach((line, index) => write(line, start, baseline + index * leading, style));
      return baseline + lines.length * leading;
    },

    /** Centred on the page, and three quarters as high as it is wide. */
    figure(picture: Picture, top: number, width: number, radius = 0): void {
      const left = (PAGE.width - width) / 2;
      c.clip(box(left, top, width, 0.75 * width, radius), () =>
        c.at(left, top, { scale: width / 400 }, () => picture(c)),
      );
    },

    disc(
      text: string,
      start: number,
      y: number,
      radius: number,
      fill = book.shades.main,
      color = WHITE,
    ): void {
      const style = fitted(text, 1.45 * radius, { size: 1.2 * radius, bold: true, color });
      c.circle(x(start), y, radius, fill);
      c.text(text, x(start), y + 0.35 * style.size, style);
    },
  };
}

export type Layout = ReturnType<typeof layOut>;
