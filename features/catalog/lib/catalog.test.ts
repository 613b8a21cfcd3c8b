import { CatalogError } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { catalogRecord } from '@/test/support/catalogRecord';
import { memoryKeyValue } from '@/test/support/memoryKeyValue';
import { catalogOf } from './catalog';

const HOUR = 3_600_000;
const replyOf = (books: unknown) => ({ url: 'https://books.example/', body: JSON.stringify(books) });
const shelf = (count: number, edition: string) =>
  Array.from({ length: count }, (_, index) => catalogRecord({ id: `book-${index}`, edition }));

async function launch(rows = new Map(), books = [catalogRecord()]) {
  const fetch = jest.fn(async () => replyOf(books));
  const services = { keyValue: memoryKeyValue(rows), catalog: { fetch } };
  await Promise.all([settingsOf(services).load(), catalogOf(services).load()]);
  return { catalog: catalogOf(services), fetch, rows, keyValue: services.keyValue };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 10) }));
afterEach(() => jest.useRealTimers());

test.each([
  [23, 0],
  [24, 1],
  [-48, 1],
])('%d hours after a sync, a launch makes %d requests', async (hours, requests) => {
  const first = await launch();
  await first.catalog.syncIfDue();
  jest.setSystemTime(Date.now() + hours * HOUR);

  const { catalog, fetch } = await launch(first.rows);
  expect(catalog.ofGrade('5')).toEqual([catalogRecord()]);
  await catalog.syncIfDue();
  expect(fetch).toHaveBeenCalledTimes(requests);
});

test('a refresh always asks, and refreshes at once share one request', async () => {
  const { catalog, fetch } = await launch();
  await Promise.all([catalog.sync(), catalog.sync()]);
  await catalog.sync();
  expect(fetch).toHaveBeenCalledTimes(2);
});

test.each([
  ['unreachable', () => Promise.reject(new CatalogError('unreachable'))],
  ['unreadable', async () => replyOf('Log in')],
  ['unreadable', async () => replyOf([])],
])('a sync that ends %s keeps the saved catalog', async (problem, reply) => {
  const { catalog, fetch, rows } = await launch();
  await catalog.sync();
  fetch.mockImplementationOnce(reply);
  await catalog.sync();

  expect(catalog.problem()).toBe(problem);
  expect(catalog.find('g5-math-1')).toEqual(catalogRecord());
  expect((await launch(rows)).catalog.find('g5-math-1')).toEqual(catalogRecord());
});

test('a large catalog is stored in small values, and the one before leaves none behind', async () => {
  const { catalog, fetch, rows } = await launch(new Map(), shelf(9000, 'old'));
  await catalog.sync();
  expect(Math.max(...[...rows.values()].map((value) => value.length))).toBeLessThan(300_000);
  expect((await launch(rows)).catalog.ofGrade('5')).toHaveLength(9000);

  fetch.mockResolvedValue(replyOf(shelf(1, 'new')));
  await catalog.sync();
  expect([...rows.keys()].filter((key) => key.includes('catalog-part'))).toHaveLength(1);
});

test.each([0, 1, 2, 3])('a kill after %d writes leaves the old catalog whole', async (writes) => {
  const { catalog, fetch, rows, keyValue } = await launch(new Map(), shelf(2000, 'old'));
  await catalog.sync();
  fetch.mockResolvedValue(replyOf(shelf(2000, 'new')));
  await new Promise((killed) => {
    let left = writes;
    keyValue.setItem = async (key, value) => (left-- > 0 ? void rows.set(key, value) : new Promise(killed));
    void catalog.sync();
  });
  expect((await launch(rows)).catalog.ofGrade('5')).toEqual(shelf(2000, 'old'));
});

test('a build with no catalog address says so', async () => {
  const catalog = catalogOf({ keyValue: memoryKeyValue(), catalog: null });
  await catalog.sync();
  expect(catalog.problem()).toBe('not_configured');
});
