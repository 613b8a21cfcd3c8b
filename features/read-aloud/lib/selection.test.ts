import * as fc from 'fast-check';
import { spot, typeset } from '@/test/support/typeset';
import { draggedWords, highlightedWords } from './selection';
import { wordsOf } from './words';

const words = wordsOf(
  typeset(
    'Rivers carry water to the moun-\ntains and over the wide plains\nof Asia.',
    'Deserts stay dry\nall year round.',
  ),
);
const textOf = (chosen) => chosen.map(({ text }) => text).join(' ');
const dragged = (from, to) => textOf(draggedWords(words, from, to));
const highlighted = (width, ...strokes) =>
  textOf(
    highlightedWords(
      words,
      strokes.map((points) => ({ points, width })),
      1,
    ),
  );

describe('a drag', () => {
  test('takes whole words', () => expect(dragged(spot(0, 3), spot(0, 14))).toBe('Rivers carry water'));

  test('takes both halves of a split word', () =>
    expect(dragged(spot(1, 1), spot(1, 7))).toBe('moun-\ntains and'));

  test('runs down one column and into the next', () => {
    expect(dragged(spot(2, 0), spot(0, 2, 1))).toBe('of Asia. Deserts');
  });

  test('stays on a short line when it overshoots', () =>
    expect(dragged(spot(2, -3), spot(2, 14))).toBe('of Asia.'));

  test('takes nothing from a blank part of the page', () =>
    expect(dragged(spot(20, 0), spot(21, 20))).toBe(''));

  test('gives one unbroken run, the same in both directions', () => {
    const point = fc.tuple(fc.nat(4), fc.nat(80)).map(([line, letter]) => spot(line, letter));
    fc.assert(
      fc.property(point, point, (from, to) => {
        expect(dragged(from, to)).toBe(dragged(to, from));
        expect(textOf(words)).toContain(dragged(from, to));
      }),
      { seed: 4 },
    );
  });
});

describe('a highlighter stroke', () => {
  test('takes the words between its two ends, but not one that it only brushes', () => {
    expect(highlighted(0.02, [spot(1, 6), spot(1, 24)])).toBe('and over the wide');
  });

  test('takes the word under a dot', () => expect(highlighted(0.02, [spot(0, 9)])).toBe('carry'));

  test('takes other lines only when it covers them', () => {
    expect(highlighted(0.08, [spot(1, 1), spot(1, 4)])).toBe('Rivers moun-\ntains of Asia.');
  });

  test('keeps reading order across columns, whatever the order of drawing', () => {
    const strokes = [
      [spot(0, 0, 1), spot(0, 6, 1)],
      [spot(2, 7), spot(2, 0)],
    ];
    expect(highlighted(0.02, ...strokes)).toBe('of Asia. Deserts');
  });

  test('stays on its line when it is wide and unsteady', () => {
    const wobble = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(wobble, (tenths) => {
        const points = tenths.map((off, index) => spot(1 + off / 10, 6 + index * 4.6));
        expect(highlighted(0.045, points)).toBe('and over the wide plains');
      }),
      { seed: 4 },
    );
  });
});
