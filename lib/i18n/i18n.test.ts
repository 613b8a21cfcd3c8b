import { defineStrings, formatBytes, formatClock, formatDate, i18n, joinFacts } from '.';

const { text } = defineStrings(
  'sample',
  { books_one: '{{count}} book', books_other: '{{count}} books', open: 'Open {{title}} at {{page}}' },
  {
    books_zero: 'لا كتب',
    books_one: 'كتاب',
    books_two: 'كتابان',
    books_few: '{{count}} كتب',
    books_many: '{{count}} كتابًا',
    books_other: '{{count}} كتاب',
    open: 'افتح {{title}} عند {{page}}',
  },
);

afterEach(() => i18n.changeLanguage('en'));

test('Arabic has six plural forms and Gregorian dates', async () => {
  await i18n.changeLanguage('ar');
  const counted = [0, 1, 2, 3, 11, 100].map((count) => text('books', { count }));
  expect(counted).toEqual(['لا كتب', 'كتاب', 'كتابان', '3 كتب', '11 كتابًا', '100 كتاب']);
  expect(formatDate(new Date(2026, 2, 9))).toBe('9 مارس 2026');
});

test('a title stays text, and one of the other direction is isolated', () => {
  expect(text('open', { title: '<b>$& $t(open)</b>', page: 2 })).toBe('Open <b>$& $t(open)</b> at 2');
  expect(text('open', { title: 'العلوم 5', page: 2 })).toBe('Open \u2068العلوم 5\u2069 at 2');
  expect(joinFacts('العلوم', null, '2024')).toBe('\u2068العلوم\u2069 · 2024');
});

test('sizes and durations read as people say them', () => {
  const sizes = [0, 1, 999_999, 2_440_000, 48_600_000, 999_900_000].map(formatBytes);
  expect(sizes).toEqual(['0 KB', '1 KB', '1 MB', '2.4 MB', '49 MB', '1 GB']);
  expect([7.9, 1800].map(formatClock)).toEqual(['0:07', '30:00']);
});
