import { ARABIC_LETTER } from './bidi';
import type { Glyph, TextLayer } from './glyphs';

/** What is drawn as one piece: a letter, a ligature or a vowel mark. Its sides are those of an upright line. */
export interface Shape {
  glyphs: Glyph[];
  text: string;
  left: number;
  right: number;
  middle: number;
  height: number;
}

const [FIRST_FORM, LAST_FORM] = [0xfb50, 0xfefc];
/** What each of Unicode's presentation forms spells. */
const FORM_SPELLINGS = new Set(
  Array.from({ length: LAST_FORM - FIRST_FORM + 1 }, (_, offset) =>
    String.fromCharCode(FIRST_FORM + offset).normalize('NFKC'),
  ),
);

export const spell = (glyphs: Glyph[]) => glyphs.map(({ text }) => text).join('');

export function shapesOf(line: Glyph[], layer: TextLayer): Shape[] {
  const shapes = new Map<string, Shape>();
  const drawn = line.find(({ text }) => text !== ' ');
  for (const glyph of line) {
    const { x, y, width, height } = layer.upright(glyph.box, drawn ?? glyph);
    const origin =
      glyph.text === ' ' ? `${glyph.index}` : `${layer.originOf(glyph)} ${/\w/.test(glyph.text)}`;
    const shape = shapes.get(origin) ?? {
      glyphs: [],
      text: '',
      left: x,
      right: x,
      middle: y + height / 2,
      height,
    };
    shape.glyphs.push(glyph);
    shape.text += glyph.text;
    shape.left = Math.min(shape.left, x);
    shape.right = Math.max(shape.right, x + width);
    shapes.set(origin, shape);
  }
  return [...shapes.values()];
}

export const hasMark = ({ text }: { text: string }) => /\p{M}/u.test(text);
const isForm = (letters: Glyph[]) => FORM_SPELLINGS.has(spell(letters));

/**
 * PDFium reverses a ligature's letters along with its line ("لا" becomes "ال"), unless the font names it
 * by a presentation form. Where both orders are forms, the page's other ligatures show which has happened.
 */
export function spellLigatures(shapes: Shape[]): void {
  const parts = shapes
    .filter(({ glyphs, text }) => glyphs.length > 1 && ARABIC_LETTER.test(text))
    .map((shape) => ({ shape, letters: shape.glyphs.filter((glyph) => !hasMark(glyph)) }));
  const reverses = parts.some(({ letters }) => letters.length > 1 && !isForm(letters));
  for (const { shape, letters } of parts) {
    const backwards = [...letters].reverse();
    const isReversed = !isForm(letters) || (reverses && isForm(backwards));
    shape.glyphs = [...(isReversed ? backwards : letters), ...shape.glyphs.filter(hasMark)];
  }
}
