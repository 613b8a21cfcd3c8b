import * as fc from 'fast-check';
import { fold, unfold } from './folding';

function original(text, query) {
  const start = fold(text).indexOf(fold(query));
  const [span] = unfold(text, [{ start, end: start + fold(query).length }]);
  return text.slice(span.start, span.end);
}

describe('fold', () => {
  test.each([
    ['case', 'NEWTON’S Law', "newton's law"],
    ['accents', 'RÄUME Cafe\u0301 R¨aume İ', 'raume cafe raume i'],
    ['ligatures', 'eﬃcient Œuvre Straße', 'efficient oeuvre strasse'],
    ['line-end hyphens', 'photo-\nsynthesis diﬀ\u00AD\r\nerent', 'photosynthesis different'],
    ['other hyphens', 'x-y, 1990-\n1995, a -\nb', 'x-y, 1990-1995, a - b'],
    ['white space', 'a \u200F b\n\tc\u00A0d', 'a b c d'],
    ['mathematics', '𝑥² − H₂O', 'x2 - h2o'],
    ['vowel marks', 'اَلْقُوَّةُ هٰذا', 'القوه هذا'],
    ['tatweel', 'العـــلوم', 'العلوم'],
    ['alef and hamza forms', 'أحمد إلى آخر ٱلماء سؤال بئر', 'احمد الي اخر الماء سوال بير'],
    ['presentation forms', 'ﺍﻟﻌﺮﺑﻴﺔ ﻷن ﷲ ﻣ\uFC60ﺪ', 'العربيه لان الله مد'],
    ['digits', '٢٠٢٤ ۱۹ ٣٫٥', '2024 19 3.5'],
  ])('%s', (_, text, folded) => expect(fold(text)).toBe(folded));
});

describe('unfold', () => {
  test.each([
    ['In photo-\nsynthesis,  plants', 'photosynthesis', 'photo-\nsynthesis'],
    ['An eﬃcient way', 'ficient', 'ﬃcient'],
    ['An eﬃcient way', 'ef', 'eﬃ'],
    ['ﻷن اَلْقُوَّةُ هي', 'القوة', 'اَلْقُوَّةُ'],
    ['😀  𝑥 = ٤٢', 'x = 42', '𝑥 = ٤٢'],
  ])('%j holds %j', (text, query, expected) => expect(original(text, query)).toBe(expected));
});

describe('for any text', () => {
  const unit = fc.constantFrom(...'aZé\u0301ﬃß𝑥😀Σ-–  \n\u200Fأﻷﷺةـ\u064E\uFE70٣7.');
  const texts = fc.string({ unit, maxLength: 40, size: 'max' });
  const check = (...args) => fc.assert(fc.property(...args), { seed: 4, numRuns: 500 });

  test('folding twice changes nothing', () => {
    check(texts, (text) => expect(fold(fold(text))).toBe(fold(text)));
  });

  test('each part of a line is found in it', () => {
    check(texts, texts, texts, (...parts) => {
      const line = parts.map((part) => part.replaceAll('\n', ' '));
      expect(fold(line.join(''))).toContain(fold(line[1]));
    });
  });

  test('a match maps back to just the word it came from', () => {
    check(texts, texts, (before, after) => {
      expect(original(`${before} Qui-\nčk ${after}`, 'quick')).toBe('Qui-\nčk');
    });
  });
});
