import { shelfOfTexts } from '@/test/support/shelfOfTexts';
import { createIndexer, QUIET_MS } from './indexer';

jest.useFakeTimers();
const quiet = () => jest.advanceTimersByTimeAsync(QUIET_MS);

let shelf;
beforeEach(() => {
  shelf = shelfOfTexts({ math: Array(130).fill('sum'), art: ['paint'] });
});

test('does nothing while the books keep changing', async () => {
  const stop = createIndexer(shelf.launch())(shelf.books);
  await jest.advanceTimersByTimeAsync(QUIET_MS - 1);
  stop();
  await quiet();
  expect(shelf.findDerived).not.toHaveBeenCalled();
});

test('carries on after a kill from the part that was lost', async () => {
  shelf.texts.mockImplementation((pdf, first, count) =>
    first > 100 ? new Promise(() => {}) : shelf.readPages(pdf, first, count),
  );
  createIndexer(shelf.launch())(shelf.books);
  await quiet();

  shelf.texts.mockClear().mockImplementation(shelf.readPages);
  createIndexer(shelf.launch())(shelf.books);
  await quiet();
  expect(shelf.texts.mock.calls[0][1]).toBe(65);
  expect(shelf.disk.size).toBe(4);
});

test('an indexed book costs a launch one look at the disk', async () => {
  createIndexer(shelf.launch())(shelf.books);
  await quiet();
  jest.clearAllMocks();

  const index = createIndexer(shelf.launch());
  for (let turn = 0; turn < 3; turn++) {
    index([...shelf.books]);
    await quiet();
  }
  expect(shelf.findDerived).toHaveBeenCalledTimes(2);
  expect(shelf.readText).not.toHaveBeenCalled();
  expect(shelf.texts).not.toHaveBeenCalled();
});

test('a book that fails is left alone, and the next is indexed', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  shelf.texts.mockRejectedValueOnce(new Error('The engine died.'));
  const index = createIndexer(shelf.launch());
  index(shelf.books);
  await quiet();
  index(shelf.books);
  await quiet();
  expect([...shelf.disk.keys()]).toEqual(['art/text1-1.json']);
});

test('a book that is deleted and downloaded again is indexed again', async () => {
  const index = createIndexer(shelf.launch());
  index(shelf.books);
  await quiet();
  shelf.disk.clear();
  index([])();
  index(shelf.books);
  await quiet();
  expect(shelf.disk.size).toBe(4);
});
