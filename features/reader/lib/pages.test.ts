import { fitPaper, flowOf, parsePage, sectionAt, withNeighbours } from './pages';

const A4 = { width: 595, height: 842 };

it('shows the whole page, unless the screen is too low to read it', () => {
  expect(fitPaper(A4, { width: 374, height: 712 })).toEqual({ width: 374, height: 529 });
  expect(fitPaper(A4, { width: 1008, height: 636 })).toEqual({ width: 449, height: 636 });
  expect(fitPaper(A4, { width: 828, height: 258 })).toEqual({ width: 640, height: 906 });
});

it('reads a page number in either set of digits', () => {
  expect(['12', ' ١٢ ', '۱۲', '0', '-3'].map(parsePage)).toEqual([12, 12, 12, 0, -3]);
  expect(['', 'abc', '1.5', '1e3', '1,2'].map(parsePage)).toEqual(Array(5).fill(null));
});

it('gives no neighbour beyond the ends of the book', () => {
  expect([withNeighbours(1, 1), withNeighbours(1, 9), withNeighbours(9, 9)]).toEqual([[1], [1, 2], [8, 9]]);
});

it('finds the section of a page, also in contents that are out of order', () => {
  const outline = Object.entries({ Unit: 3, Lesson: 3, Index: 20, Preface: 2 }).map(([title, page]) => ({
    title,
    page,
  }));
  expect([1, 2, 19, 20].map((page) => sectionAt(outline, page)?.title)).toEqual([
    undefined,
    'Preface',
    'Lesson',
    'Index',
  ]);
});

it('pages right to left in Arabic books', () => {
  expect(['ar', 'ar-KW', 'en', 'arn'].map(flowOf)).toEqual([-1, -1, 1, 1]);
});
