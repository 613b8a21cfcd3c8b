import type { Glyph } from 'fontkit';
import { INK } from './colors';
import type { Family, Typeface } from './typeface';

export const PAGE = { width: 600, height: 800 };

/** A fill colour, or a stroke's colour and width. */
type Paint = string | [color: string, width: number];

export interface TextStyle {
  size: number;
  color?: string;
  bold?: boolean;
  /** Which part of the text lies at `x`: 0 its left end, 0.5 its middle, 1 its right end. */
  anchor?: number;
}

/** Where a cubic curve's handles lie to make a quarter circle. */
const HANDLE = 0.4477;
const OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

const numbers = (...values: number[]) => values.map((value) => Math.round(value * 1000) / 1000).join(' ');
const rgb = (color: string) => numbers(...[...Buffer.from(color.slice(1), 'hex')].map((byte) => byte / 255));

/** SVG path data, of absolute M, L, C and Z commands, as PDF operators. */
const outline = (path: string) =>
  path.replace(/([MLCZ])([^MLCZ]*)/g, (_, command: string, operands: string) => {
    return `${numbers(...(operands.match(/\S+/g) ?? []).map(Number))} ${OPERATORS[command]} `;
  });

export function box(x: number, y: number, width: number, height: number, rx = 0, ry = rx): string {
  const [right, bottom, hx, hy] = [x + width, y + height, rx * HANDLE, ry * HANDLE];
  return `M${x + rx} ${y} L${right - rx} ${y} C${right - hx} ${y} ${right} ${y + hy} ${right} ${y + ry}
    L${right} ${bottom - ry} C${right} ${bottom - hy} ${right - hx} ${bottom} ${right - rx} ${bottom}
    L${x + rx} ${bottom} C${x + hx} ${bottom} ${x} ${bottom - hy} ${x} ${bottom - ry}
    L${x} ${y + ry} C${x} ${y + hy} ${x + hx} ${y} ${x + rx} ${y} Z`;
}

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const through = (points: number[][]) => `M${points.map((point) => point.join(' ')).join(' L')}`;

/** The point at an angle, in degrees clockwise from straight up, around a centre. */
export function around(x: number, y: number, radius: number, degrees: number): [number, number] {
  const angle = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
}

/** One page's drawing, with its origin at the top left. */
export class Canvas {
  readonly operators = [`1 0 0 -1 0 ${PAGE.height} cm 1 J 1 j`];

  constructor(
    private readonly family: Family,
    /** Collects the glyphs that the book must embed. */
    private readonly used: Map<Typeface, Set<Glyph>>,
  ) {}

  path(path: string, paint: Paint): void {
    const [setup, finish] =
      typeof paint === 'string' ? [`${rgb(paint)} rg`, 'f'] : [`${rgb(paint[0])} RG ${paint[1]} w`, 'S'];
    this.operators.push(`${setup} ${outline(path)} ${finish}`);
  }

  rect(x: number, y: number, width: number, height: number, paint: Paint, radius = 0): void {
    this.path(box(x, y, width, height, radius), paint);
  }

  ellipse(x: number, y: number, rx: number, ry: number, paint: Paint): void {
    this.path(box(x - rx, y - ry, 2 * rx, 2 * ry, rx, ry), paint);
  }

  circle(x: number, y: number, radius: number, paint: Paint): void {
    this.ellipse(x, y, radius, radius, paint);
  }

  line(x1: number, y1: number, x2: number, y2: number, color: string, width = 1): void {
    this.path(`M${x1} ${y1} L${x2} ${y2}`, [color, width]);
  }

  /** Draws with the origin moved to a point, scaled, and turned clockwise by degrees. */
  at(x: number, y: number, { scale = 1, turn = 0 }, draw: () => void): void {
    const [sine, cosine] = around(0, 0, scale, 180 - turn);
    this.within(`${numbers(cosine, sine, -sine, cosine, x, y)} cm`, draw);
  }

  clip(path: string, draw: () => void): void {
    this.within(`${outline(path)} W n`, draw);
  }

  widthOf(line: string, style: TextStyle): number {
    return this.typeface(style).shape(line).width * style.size;
  }

  text(line: string, x: number, baseline: number, style: TextStyle): void {
    const { size, color = INK, anchor = 0.5 } = style;
    const typeface = this.typeface(style);
    const { glyphs, width, operands } = typeface.shape(line);
    const used = this.used.get(typeface) ?? new Set();
    for (const glyph of glyphs) used.add(glyph);
    this.used.set(typeface, used);
    const place = `1 0 0 -1 ${numbers(x - anchor * width * size, baseline)} Tm`;
    this.operators.push(
      `BT ${rgb(color)} rg /${typeface.name} ${numbers(size)} Tf ${place} [${operands}] TJ ET`,
    );
  }

  private typeface({ bold }: TextStyle): Typeface {
    return bold ? this.family.bold : this.family.regular;
  }

  private within(state: string, draw: () => void): void {
    this.operators.push(`q ${state}`);
    draw();
    this.operators.push('Q');
  }
}
