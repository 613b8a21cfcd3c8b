import { createTextStore } from '@/features/search/lib/textStore';

/** A text store over books held in memory, given as `{ bookId: [text of each page] }`. */
export function shelfOfTexts(pagesById: Record<string, string[]>) {
  const disk = new Map<string, string>();
  const books = Object.entries(pagesById).map(([bookId, pages]) => ({
    bookId,
    sha256: `hash of ${bookId}`,
    pageCount: pages.length,
    pdf: { root: 'internal', path: bookId },
  }));
  const fileOf = (bookId, name) => ({ root: 'internal', path: `${bookId}/${name}` });

  const readPages = async ({ path }, first, count) => pagesById[path].slice(first - 1, first - 1 + count);
  const texts = jest.fn(readPages);
  const readText = jest.fn(async ({ path }) => disk.get(path));
  const remove = async ({ path }) => void disk.delete(path);
  const findDerived = jest.fn(async (...name) => (disk.has(fileOf(...name).path) ? fileOf(...name) : null));
  async function derive(bookId, name, make) {
    const file = fileOf(bookId, name);
    if (!disk.has(file.path)) disk.set(file.path, await make(books.find((book) => book.bookId === bookId)));
    return file;
  }

  /** A store as a fresh launch would make it. */
  const launch = () =>
    createTextStore({ files: { readText, remove }, pdf: { texts } }, { derive, findDerived });
  return { books, disk, launch, texts, readPages, readText, findDerived };
}
