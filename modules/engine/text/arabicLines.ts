import { ARABIC_LETTER, inReadingOrder } from './bidi';
import { spell, type Glyph, type TextLayer } from './glyphs';
import { hasMark, shapesOf, spellLigatures, type Shape } from './shapes';

const WORD_GAP = 0.07;
const TAB_GAP = 0.3;
const MIRRORED: Record<string, string> = { '(': ')', ')': '(', '[': ']', ']': '[' };
const INSIDE_OUT_BRACKETS = /^[^()[\]]*[)\]].*[([][^()[\]]*$/;

const isLoneMark = ({ text }: Shape) => /^\p{M}+$/u.test(text);
const centreOf = ({ left, right }: Shape) => (left + right) / 2;

const least = <T>(items: T[], by: (item: T) => number) =>
  items.reduce<T | undefined>((best, item) => (best && by(best) <= by(item) ? best : item), undefined);

const tallestOf = (shapes: Shape[]) =>
  least(
    shapes.filter((shape) => !isLoneMark(shape)),
    ({ height }) => -height,
  );

/** PDFium starts a new line where a vowel mark sits well above or below its neighbour. */
function areOneLine(first: Shape[], second: Shape[]): boolean {
  if (!first.some(hasMark) && !second.some(hasMark)) return false;
  const [a, b] = [tallestOf(first), tallestOf(second)];
  return !a || !b || Math.abs(a.middle - b.middle) < Math.max(a.height, b.height) / 2;
}

/** How far apart two shapes must be, in line heights, to belong to different words. */
function leastGap(pair: Shape[], isGuessed: boolean): number {
  // A letter drawn as one with its mark has only the box of its ink, with room on both sides.
  if (pair.some(hasMark)) return TAB_GAP;
  // A mark drawn by itself leads PDFium's guess astray.
  if (pair.some(({ glyphs }) => glyphs.some(hasMark))) return WORD_GAP;
  return isGuessed ? -Infinity : TAB_GAP;
}

/** Keeps the spaces that the file draws, and reviews those with no width, which PDFium has guessed. */
function withSpaces(shapes: Shape[]): Shape[] {
  const lineHeight = tallestOf(shapes)?.height ?? 0;
  const spaced: Shape[] = [];
  let isGuessed = false;
  for (const shape of shapes) {
    if (shape.text === ' ' && shape.left === shape.right) {
      isGuessed = true;
      continue;
    }
    const last = spaced[spaced.length - 1];
    const isBetweenLetters = last && last.text !== ' ' && shape.text !== ' ';
    if (isBetweenLetters && shape.left - last.right > lineHeight * leastGap([last, shape], isGuessed)) {
      const glyphs = shape.glyphs.slice(0, 1).map((glyph) => ({ ...glyph, text: ' ' }));
      spaced.push({ ...shape, text: ' ', glyphs });
    }
    spaced.push(shape);
    isGuessed = false;
  }
  return spaced;
}

function readLine(shapes: Shape[]): Glyph[] {
  const bases = shapes.filter((shape) => !isLoneMark(shape));
  bases.reverse().sort((a, b) => centreOf(a) - centreOf(b));
  const letters = bases.filter(({ text }) => text !== ' ');
  for (const mark of shapes.filter(isLoneMark)) {
    least(letters, (letter) => Math.abs(centreOf(letter) - centreOf(mark)))?.glyphs.push(...mark.glyphs);
  }
  const glyphs = inReadingOrder(withSpaces(bases)).flatMap((shape) => shape.glyphs);
  // PDFium mirrors brackets also where the file has done so already.
  if (!INSIDE_OUT_BRACKETS.test(spell(glyphs))) return glyphs;
  return glyphs.map((glyph) => ({ ...glyph, text: MIRRORED[glyph.text] ?? glyph.text }));
}

/**
 * The page's lines, with the Arabic ones read afresh from where their shapes stand. PDFium's own order
 * fails on ligatures, on vowelled words and on lines that mix scripts.
 */
export function mendArabic(layer: TextLayer): Glyph[][] {
  if (!layer.lines.some((line) => ARABIC_LETTER.test(spell(line)))) return layer.lines;

  const lines: { glyphs: Glyph[]; shapes: Shape[] }[] = [];
  for (const glyphs of layer.lines) {
    const shapes = shapesOf(glyphs, layer);
    const last = lines[lines.length - 1];
    if (last && areOneLine(last.shapes, shapes)) {
      last.glyphs.push(...glyphs);
      last.shapes.push(...shapes);
    } else lines.push({ glyphs: [...glyphs], shapes });
  }

  spellLigatures(lines.flatMap(({ shapes }) => shapes));
  return lines.map(({ glyphs, shapes }) => (ARABIC_LETTER.test(spell(glyphs)) ? readLine(shapes) : glyphs));
}
