import * as fc from 'fast-check';
import { shelfOfTexts } from '@/test/support/shelfOfTexts';
import { MAX_HITS } from './findings';
import { createSearcher } from './searcher';

const pages = (length, texts = {}) => Array.from({ length }, (_, index) => texts[index + 1] ?? 'Lesson text');
const places = ({ hits }) => hits.map(({ book, page }) => `${book.bookId} ${page}`);
const ids = (books) => books.map(({ bookId }) => bookId);

/** Opens a search box. Each query resolves to its last result, with the earlier ones as `steps`. */
function openSearch(shelf, keptCharacters?) {
  const search = createSearcher(shelf.launch(), keptCharacters);
  return async (query, signal = new AbortController().signal) => {
    const steps = [];
    await search({ books: shelf.books, query, signal, onResult: (result) => steps.push(result) });
    return { ...steps.at(-1), steps };
  };
}

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation());

test('finds just the pages that hold the query, in order, whatever is stored or kept in memory', async () => {
  const book = fc.array(fc.constantFrom('A FORCE', 'for-\nce', 'for certain', ''), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  const run = async (books, lost, kept) => {
    const shelf = shelfOfTexts({ ...books });
    await openSearch(shelf)('');
    [...shelf.disk.keys()].forEach((path, index) => lost[index] && shelf.disk.delete(path));
    const expected = books.flatMap((texts, id) =>
      texts.flatMap((text, index) => (/FORCE|-/.test(text) ? `${id} ${index + 1}` : [])),
    );
    const search = openSearch(shelf, kept);
    expect(places(await search('forc'))).toEqual(expected);
    expect(places(await search('force'))).toEqual(expected);
  };
  const property = fc.asyncProperty(
    fc.array(book, { maxLength: 3 }),
    fc.array(fc.boolean()),
    fc.nat(2000),
    run,
  );
  await fc.assert(property, { seed: 4, numRuns: 50 });
});

test('shows hits and progress while pages are still being indexed', async () => {
  const { steps } = await openSearch(shelfOfTexts({ math: pages(128, { 3: 'prism', 128: 'prism' }) }))(
    'prism',
  );
  const shown = steps.filter(({ stage }) => stage !== 'reading');
  expect(shown.map((step) => [step.stage, step.progress, places(step)])).toEqual([
    ['indexing', 0, []],
    ['indexing', 0.5, ['math 3']],
    ['done', 1, ['math 3', 'math 128']],
  ]);
});

test('a keystroke reads again only the text that does not fit in memory', async () => {
  const shelf = shelfOfTexts({ math: pages(64), art: pages(64) });
  const search = openSearch(shelf, 64 * 'Lesson text'.length);
  await search('z');
  shelf.readText.mockClear();
  shelf.texts.mockClear();
  await search('zz');
  expect(shelf.readText.mock.calls).toEqual([[expect.objectContaining({ path: 'art/text1-1.json' })]]);
  expect(shelf.texts).not.toHaveBeenCalled();
});

test('a replaced query reports nothing more, and its indexing is not repeated', async () => {
  const shelf = shelfOfTexts({ math: pages(8, { 2: 'prism' }) });
  const search = openSearch(shelf);
  const typing = new AbortController();
  let next;
  shelf.texts.mockImplementationOnce((...request) => {
    typing.abort();
    next = search('prism');
    return shelf.readPages(...request);
  });
  expect((await search('pris', typing.signal)).stage).toBe('indexing');
  expect(places(await next)).toEqual(['math 2']);
  expect(shelf.texts).toHaveBeenCalledTimes(1);
});

test('stops at the cap and says so', async () => {
  const shelf = shelfOfTexts({ math: pages(MAX_HITS + 1), art: pages(5) });
  const { hits, capped } = await openSearch(shelf)('e');
  expect([hits.length, capped]).toEqual([MAX_HITS, true]);
  expect(shelf.disk.has('art/text1-1.json')).toBe(false);
});

test('names the books that have no text at all', async () => {
  const { textless } = await openSearch(shelfOfTexts({ scan: ['', ' \n'], atlas: ['', 'Index'] }))('map');
  expect(ids(textless)).toEqual(['scan']);
});

test.each(['', '[{"text":"cut', '[]', '[1, 2]'])('a part damaged to %j is made again', async (damage) => {
  const shelf = shelfOfTexts({ math: ['cube', 'prism'] });
  shelf.disk.set('math/text1-1.json', damage);
  expect(places(await openSearch(shelf)('prism'))).toEqual(['math 2']);
});

test.each([
  ['an engine that fails', (shelf) => shelf.texts],
  ['a card that cannot be read', (shelf) => shelf.readText],
])('%s is reported, tried once, and leaves the other books searchable', async (_, faulty) => {
  const shelf = shelfOfTexts({ math: ['prism'], art: ['prism'] });
  const works = faulty(shelf).getMockImplementation();
  faulty(shelf).mockImplementation((file, ...rest) =>
    file.path.startsWith('math') ? Promise.reject(new Error('fault')) : works(file, ...rest),
  );
  const search = openSearch(shelf);
  await search('pris');
  const result = await search('prism');
  expect([places(result), ids(result.failed)]).toEqual([['art 1'], ['math']]);
  expect(shelf.texts).toHaveBeenCalledTimes(2);

  faulty(shelf).mockImplementation(works);
  expect(places(await openSearch(shelf)('prism'))).toEqual(['math 1', 'art 1']);
});
