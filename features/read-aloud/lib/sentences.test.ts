import * as fc from 'fast-check';
import { typeset } from '@/test/support/typeset';
import { sentencesOf } from './sentences';
import { wordsOf } from './words';

function spoken(text, isChosen = () => true) {
  const page = typeset(text);
  return sentencesOf(page, wordsOf(page).filter(isChosen)).map((sentence) => sentence.text);
}

test.each([
  [
    'joins lines and mends words',
    'The ﬁrst moun-\ntain is\nhigh. Is it?',
    ['The first mountain is high.', 'Is it?'],
  ],
  [
    'reads past short forms',
    'Dr. J. Lee ran 2.5 km. So did I. Then',
    ['Dr. J. Lee ran 2.5 km.', 'So did I.', 'Then'],
  ],
  [
    'keeps speech with its speaker',
    '“Stop!” she said. “Why?” He left.',
    ['“Stop!” she said.', '“Why?”', 'He left.'],
  ],
  ['parts a heading from its text', 'Unit 1\n\nWe travel.', ['Unit 1', 'We travel.']],
  [
    'keeps numbers with their items',
    'Answer:\n1. Who came?\n2. Why?',
    ['Answer:', '1. Who came?', '2. Why?'],
  ],
  ['pauses at a blank', 'She ______ home. * * *', ['She … home.']],
])('%s', (_, text, expected) => expect(spoken(text)).toEqual(expected));

test('words chosen apart are spoken apart', () => {
  expect(spoken('red and deep blue', ({ text }) => text !== 'and')).toEqual(['red', 'deep blue']);
});

test('a sentence runs on into the next column, with a mark on each of its lines', () => {
  const page = typeset('One. The road\nwent', 'on.');
  const [, sentence] = sentencesOf(page, wordsOf(page));
  expect(sentence.text).toBe('The road went on.');
  expect(sentence.boxes.map(({ x, width }) => [x, width].map((share) => Math.round(share * 100)))).toEqual([
    [10, 8],
    [5, 4],
    [55, 3],
  ]);
});

test('any passage is spoken whole and in order, in pieces that Android accepts', () => {
  const run = fc.tuple(fc.constantFrom('word ', 'x', 'ﬃ', 'End. ', 'sp-\nlit\n'), fc.nat(1500));
  const letters = (text) => text.normalize('NFKC').replace(/\W/g, '');
  fc.assert(
    fc.property(fc.array(run, { maxLength: 4 }), (runs) => {
      const text = runs.map(([piece, times]) => piece.repeat(times)).join('');
      const pieces = spoken(text);
      expect(letters(pieces.join(''))).toBe(letters(text));
      expect(pieces.filter((piece) => piece.length >= 4000)).toEqual([]);
    }),
    { seed: 4, numRuns: 25 },
  );
});
