import { inReadingOrder } from './bidi';

const backwards = (text) => [...text].reverse().join('');
const read = (...leftToRight) =>
  inReadingOrder([...leftToRight.join('')].map((text) => ({ text })))
    .map(({ text }) => text)
    .join('');

test('numbers and Latin words keep their own direction in an Arabic line', () => {
  expect(read('.cm 1.5 ', backwards('الطول'))).toBe('الطول 1.5 cm.');
  expect(read('،', '٢٠٢٤', backwards('في عام '))).toBe('في عام ٢٠٢٤،');
});

test('an Arabic phrase in an English line is read from its right', () => {
  expect(read('We say ', backwards('كتاب جديد'), ' for a new book.')).toBe(
    'We say كتاب جديد for a new book.',
  );
});
