import { noteRecord } from '@/test/support/noteRecord';
import { filterNotes, NO_FILTER } from './filter';

const idsOf = (notes, filter) =>
  filterNotes(notes.map(noteRecord), { ...NO_FILTER, ...filter }).map(({ id }) => id);

test.each([
  ['FORCE', ['title']],
  ['energie', ['accent']],
  ['القوه', ['arabic']],
  ['12', ['arabic']],
  ['forces push', []],
  ['.*', []],
  ['  ', ['title', 'accent', 'arabic']],
])('searching %j finds %j', (query, found) => {
  const notes = [
    { id: 'title', title: 'Forces', body: 'Push and pull' },
    { id: 'accent', body: 'Énergie' },
    { id: 'arabic', body: 'الْقُوَّةُ في الدرس ١٢' },
  ];
  expect(idsOf(notes, { query })).toEqual(found);
});

test('filters combine with AND', () => {
  const wanted = { bookId: 'math', type: 'snapshot', colorTag: 'red' };
  const misses = [{ bookId: 'art' }, { type: 'text' }, { colorTag: 'blue' }, { body: 'mass' }];
  const notes = [{ id: 'all' }, ...misses].map((changes) => ({ ...wanted, body: 'force', ...changes }));
  expect(idsOf(notes, { ...wanted, query: 'force' })).toEqual(['all']);
});

test('a date range takes in both of its days, in local time', () => {
  const at = (id, day, ms) => ({ id, createdAt: new Date(2027, 0, day, 0, 0, 0, ms).toISOString() });
  const notes = [at('before', 30, -1), at('first', 30, 0), at('last', 32, -1), at('after', 32, 0)];
  expect(idsOf(notes, { from: '2027-01-30', to: '2027-01-31' })).toEqual(['first', 'last']);
});
