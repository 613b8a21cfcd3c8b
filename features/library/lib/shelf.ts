import type { CatalogBook } from '@/features/catalog';
import type { ReadyBook } from '@/features/downloads';
import { fold } from '@/lib/folding';

export interface ShelfBook extends Pick<ReadyBook, 'bookId' | 'title' | 'subject' | 'edition'> {
  /** Null while the book's card is out. */
  ready: ReadyBook | null;
}

/** In the catalog's order, so that a book keeps its place. Books that have left the catalog come last. */
export function arrangeShelf(
  ready: readonly ReadyBook[],
  missing: readonly CatalogBook[],
  catalog: readonly CatalogBook[],
): ShelfBook[] {
  const places = new Map(catalog.map(({ id }, place) => [id, place]));
  const placeOf = ({ bookId }: ShelfBook) => places.get(bookId) ?? catalog.length;
  return [
    ...ready.map((book) => ({ ...book, ready: book })),
    ...missing.map((book) => ({ ...book, bookId: book.id, ready: null })),
  ].sort((a, b) => placeOf(a) - placeOf(b));
}

/** The books whose title and subject hold each word of the query. */
export function filterShelf(shelf: readonly ShelfBook[], query: string): readonly ShelfBook[] {
  const words = fold(query).match(/\S+/g);
  if (!words) return shelf;
  return shelf.filter(({ title, subject }) => {
    const known = fold(`${title} ${subject}`);
    return words.every((word) => known.includes(word));
  });
}

export function lastRead(books: readonly ReadyBook[]): ReadyBook | null {
  return books.reduce<ReadyBook | null>(
    (latest, book) => ((book.lastReadAt ?? '') > (latest?.lastReadAt ?? '') ? book : latest),
    null,
  );
}
