import { catalogOf } from '@/features/catalog';
import { perApp, StorageError, type FileRef } from '@/lib/services';
import { foldersOf } from './folders';
import type { Copy, LocalBook } from './localBook';
import { fileOf, folderOf, inside, keyOf } from './paths';
import { createDescriber, type ReadyBook } from './readyBook';
import { shelfOf } from './shelf';

type Make = (book: ReadyBook) => Promise<string | Uint8Array>;

const derivedFile = (copy: Copy, name: string) => inside(fileOf(copy, 'derived'), name);

/** The books that can be opened. Getters are tracked, and return the same object until it changes. */
export const booksOf = perApp((services) => {
  const shelf = shelfOf(services);
  const catalog = catalogOf(services);
  const describe = createDescriber();
  const deriving = new Map<string, Promise<FileRef>>();
  let listed: readonly ReadyBook[] = [];

  const copyOf = (bookId: string) => shelf.readable(shelf.get(bookId))[0];

  function open(book: LocalBook | undefined): ReadyBook | undefined {
    const [copy] = shelf.readable(book);
    return book && copy && describe(book, copy, catalog.find(book.bookId));
  }

  async function findDerived(bookId: string, name: string): Promise<FileRef | null> {
    const copy = copyOf(bookId);
    const file = copy && derivedFile(copy, name);
    return file && (await services.files.stat(file)) ? file : null;
  }

  async function derive(bookId: string, name: string, make: Make): Promise<FileRef> {
    const copy = copyOf(bookId);
    const book = open(shelf.get(bookId));
    if (!copy || !book) throw new StorageError('not_found', 'The book is not on this device.');
    const file = derivedFile(copy, name);
    const stayed = () => {
      const now = copyOf(bookId);
      return now !== undefined && keyOf(folderOf(now)) === keyOf(folderOf(copy));
    };
    try {
      if (!(await services.files.stat(file))) {
        const content = await make(book);
        await foldersOf(services).inTurn(folderOf(copy), async () => {
          if (!stayed()) return;
          await services.files.write(fileOf(copy, 'draft'), content);
          await services.files.rename(fileOf(copy, 'draft'), file);
        });
      }
    } catch (error) {
      if (stayed()) throw error;
    }
    return stayed() ? file : derive(bookId, name, make);
  }

  return {
    load: shelf.load,
    isLoaded: shelf.isLoaded,
    /** Also the old edition during an update. Undefined when the book is missing or corrupt. */
    ready: (bookId: string): ReadyBook | undefined => open(shelf.get(bookId)),

    allReady(): readonly ReadyBook[] {
      const books = shelf.all().flatMap((book) => open(book) ?? []);
      if (books.length !== listed.length || books.some((book, index) => book !== listed[index]))
        listed = books;
      return listed;
    },

    async rememberPage(bookId: string, page: number): Promise<void> {
      const book = shelf.get(bookId);
      if (book) await shelf.apply(book.source, { type: 'read', page, at: new Date().toISOString() });
    },

    /** A derived file if it is there. Makes nothing and waits for nothing. */
    findDerived,

    /** A file made once from the book and kept beside it. Follows a move or an update made meanwhile. */
    derive(bookId: string, name: string, make: Make): Promise<FileRef> {
      const key = `${name}/${bookId}`;
      const result = deriving.get(key) ?? derive(bookId, name, make).finally(() => deriving.delete(key));
      deriving.set(key, result);
      return result;
    },
  };
});
