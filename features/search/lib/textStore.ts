import * as v from 'valibot';
import type { booksOf, ReadyBook } from '@/features/downloads';
import { fold } from '@/lib/folding';
import type { Services } from '@/lib/services';
import { createTurns } from '@/lib/turns';

/** A kill loses one part at most, and no book is ever read into memory in one piece. */
const PART_PAGES = 64;
/** The reader and a download's checks get the engine between batches. */
const BATCH_PAGES = 8;
/** Raise it when `fold` or the size of a part changes. */
const VERSION = 1;

/** The folded form is stored too: folding a shelf of books takes seconds on a cheap phone. */
const StoredPart = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ text: v.string(), folded: v.string() })),
);
export type Pages = v.InferOutput<typeof StoredPart>;

/** A run of a book's pages whose text is kept in one file. */
export interface Part {
  key: string;
  book: ReadyBook;
  firstPage: number;
}

export function partsOf(book: ReadyBook): Part[] {
  return Array.from({ length: Math.ceil(book.pageCount / PART_PAGES) }, (_, index) => ({
    key: `${book.sha256}:${index}:${book.bookId}`,
    book,
    firstPage: index * PART_PAGES + 1,
  }));
}

const lengthOf = (book: ReadyBook, firstPage: number) => Math.min(PART_PAGES, book.pageCount - firstPage + 1);
const nameOf = ({ firstPage }: Part) => `text${VERSION}-${firstPage}.json`;

type Books = Pick<ReturnType<typeof booksOf>, 'derive' | 'findDerived'>;

/** The text of books, taken from each PDF once and kept beside it. */
export function createTextStore({ files, pdf }: Pick<Services, 'files' | 'pdf'>, books: Books) {
  const inTurn = createTurns();
  const find = (part: Part) => books.findDerived(part.book.bookId, nameOf(part));

  async function extract(book: ReadyBook, firstPage: number): Promise<string> {
    const length = lengthOf(book, firstPage);
    const pages: Pages = [];
    for (let done = 0; done < length; done += BATCH_PAGES) {
      const texts = await pdf.texts(book.pdf, firstPage + done, Math.min(BATCH_PAGES, length - done));
      pages.push(...texts.map((text) => ({ text, folded: fold(text).trim() })));
    }
    return JSON.stringify(pages);
  }

  return {
    has: async (part: Part) => (await find(part)) !== null,

    /** Stores a part unless it is there. One at a time, so that the engine stays on one book. */
    make: (part: Part) =>
      inTurn('engine', () =>
        books.derive(part.book.bookId, nameOf(part), (book) => extract(book, part.firstPage)),
      ),

    /** Null when the part has yet to be made. A damaged one is deleted, so that it is made again. */
    async read(part: Part): Promise<Pages | null> {
      const file = await find(part);
      if (!file) return null;
      const stored = v.safeParse(StoredPart, await files.readText(file).catch(() => null));
      if (stored.success && stored.output.length === lengthOf(part.book, part.firstPage))
        return stored.output;
      await files.remove(file);
      return null;
    },
  };
}

export type TextStore = ReturnType<typeof createTextStore>;
