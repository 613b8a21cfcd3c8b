import type { ReadyBook } from '@/features/downloads';
import { partsOf, type TextStore } from './textStore';

const keyOf = ({ sha256, pdf, bookId }: ReadyBook) => `${sha256}:${pdf.root}:${bookId}`;

/** How long the books must stay as they are before work starts, so that launch and page turns go first. */
export const QUIET_MS = 2000;

/** Makes a function that indexes books in the background, and returns the way to stop. */
export function createIndexer(store: TextStore) {
  /** Books that are done, or that failed and wait for a search or the next launch. */
  let settled = new Set<string>();

  async function indexBook(book: ReadyBook, signal: AbortSignal): Promise<void> {
    const parts = partsOf(book);
    // Parts are made in order, so one look at the last tells a finished book.
    const last = parts.at(-1);
    if (last && (await store.has(last))) return;
    for (const part of parts) if (!signal.aborted) await store.make(part);
  }

  async function indexAll(books: readonly ReadyBook[], signal: AbortSignal): Promise<void> {
    for (const book of books) {
      if (settled.has(keyOf(book))) continue;
      await indexBook(book, signal).catch(console.warn);
      if (signal.aborted) return;
      settled.add(keyOf(book));
    }
  }

  return (books: readonly ReadyBook[]): (() => void) => {
    // A deleted book loses its text, and may be downloaded again.
    settled = new Set(books.map(keyOf).filter((key) => settled.has(key)));
    const run = new AbortController();
    const timer = setTimeout(() => void indexAll(books, run.signal), QUIET_MS);
    return () => {
      clearTimeout(timer);
      run.abort();
    };
  };
}
