import { arrangeShelf, filterShelf, lastRead } from './shelf';

const ids = (books) => books.map(({ bookId }) => bookId);

test('books keep the catalog’s order, missing ones too, with withdrawn ones last', () => {
  const catalog = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  const shelf = arrangeShelf([{ bookId: 'gone' }, { bookId: 'c' }, { bookId: 'a' }], [{ id: 'b' }], catalog);
  expect(ids(shelf)).toEqual(['a', 'b', 'c', 'gone']);
  expect(ids(shelf.filter(({ ready }) => !ready))).toEqual(['b']);
});

test.each([
  ['  ', ['shapes', 'plants', 'arabic']],
  ['GEOM', ['shapes']],
  ['2 math', ['shapes']],
  ['٢', ['shapes', 'plants']],
  ['لغتي', ['arabic']],
  ['math plants', []],
])('the query %j keeps %j', (query, kept) => {
  const shelf = [
    { bookId: 'shapes', title: 'Géométrie 2', subject: 'Math' },
    { bookId: 'plants', title: 'Plants 2', subject: 'Science' },
    { bookId: 'arabic', title: 'لُغَتِي الجميلة', subject: 'العربية' },
  ];
  expect(ids(filterShelf(shelf, query))).toEqual(kept);
});

test('the book to continue is the one read last, if any', () => {
  const [unread, older, newer] = [null, '2026-01-09T08:00:00Z', '2026-02-01T07:00:00Z'].map((lastReadAt) => ({
    lastReadAt,
  }));
  expect(lastRead([older, newer, unread])).toBe(newer);
  expect(lastRead([unread])).toBeNull();
});
