import * as fc from 'fast-check';
import { findMatches, snippetOf } from './matches';

const found = (text, query) => findMatches(text, query).map(({ start, end }) => text.slice(start, end));

test('finds every occurrence as it is printed', () => {
  expect(found('Net\nFORCE and net for-\nce', ' net  force ')).toEqual(['Net\nFORCE', 'net for-\nce']);
});

test('finds a compound wherever a line breaks it', () => {
  const printed = ['mother-\nin-law', 'mother-in-law', 'mother-in-\nlaw'];
  expect(found(printed.join(', '), 'mother-in-law')).toEqual(printed);
});

test('takes signs literally', () => {
  expect(found('about (a-b).* and ab', '(a-b).*')).toEqual(['(a-b).*']);
  expect(found('about', 'a-b')).toEqual([]);
});

test.each(['', '  ', '\u064E', 'ـ'])('the query %j matches nothing', (query) => {
  expect(found('كَتـب a b', query)).toEqual([]);
});

test('a snippet reads as running text', () => {
  expect(snippetOf('Green\nplants use photo-\nsynthesis to\ngrow.', 'synth')).toEqual({
    before: 'Green plants use photo',
    match: 'synth',
    after: 'esis to grow.',
  });
});

test('a snippet is short, holds the match and cuts no word', () => {
  const words = fc.array(fc.constantFrom('a', 'leaf', 'قُوَّة', 'under-\nstand', 'eﬃcient\n'), {
    size: 'medium',
  });
  fc.assert(
    fc.property(words, words, (left, right) => {
      const { before, match, after } = snippetOf([...left, 'Zé-\nbra', ...right].join(' '), 'zebra');
      expect(match).toBe('Zébra');
      expect(before).toMatch(/^…?((a|leaf|قُوَّة|understand|eﬃcient) )*$/);
      expect(after).toMatch(/^( (a|leaf|قُوَّة|understand|eﬃcient))*…?$/);
      expect(before.length + after.length).toBeLessThan(200);
    }),
    { seed: 4 },
  );
});
