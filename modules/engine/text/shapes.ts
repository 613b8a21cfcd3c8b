import { ARABIC_LETTER } from './bidi';
import { spell, type Glyph, type TextLayer } from './glyphs';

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

/** No ligature spells these backwards. */
const IN_ORDER = /^(ل[اأإآ]|الله)$/;

/**
 * PDFium reverses a ligature's letters along with its line ("لا" becomes "ال"), unless the font names it
 * by a presentation form. Letters that do spell a form could be either, so the page's ligatures vote.
 */
export function spellLigatures(shapes: Shape[]): void {
  const parts = shapes
    .filter(({ glyphs, text }) => glyphs.length > 1 && ARABIC_LETTER.test(text))
    .map((shape) => {
      const letters = shape.glyphs.filter((glyph) => !hasMark(glyph));
      return { shape, letters, backwards: [...letters].reverse() };
    });
  const votes = parts
    .filter(({ letters }) => letters.length > 1 && !IN_ORDER.test(spell(letters)))
    .reduce((sum, { letters, backwards }) => sum + (!isForm(letters) ? 1 : isForm(backwards) ? 0 : -1), 0);
  for (const { shape, letters, backwards } of parts) {
    const isReversed = !isForm(letters) || (votes > 0 && !IN_ORDER.test(spell(letters)));
    shape.glyphs = [...(isReversed ? backwards : letters), ...shape.glyphs.filter(hasMark)];
  }
}
