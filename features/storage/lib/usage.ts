import { isPending, shelfOf } from '@/features/downloads';
import type { Services, StorageRoot } from '@/lib/services';

export interface StoredBook {
  bookId: string;
  title: string;
  subject: string;
  gradeId: string;
  bytes: number;
  /** The mounted volumes that hold a sound copy. */
  roots: StorageRoot[];
}

/** The books that can be copied or moved. Tracked. */
export function storedBooks(services: Services): StoredBook[] {
  const shelf = shelfOf(services);
  return shelf.all().flatMap((book) => {
    const copies = shelf.readable(book);
    const [first] = copies;
    if (!first) return [];
    const { id: bookId, title, subject, gradeId } = first.source;
    return { bookId, title, subject, gradeId, bytes: first.size, roots: copies.map(({ root }) => root) };
  });
}

/** What books and unfinished downloads take on a volume, by their records. Tracked. */
export function bytesOfBooks(services: Services, root: StorageRoot): number {
  let bytes = 0;
  for (const book of shelfOf(services).all()) {
    bytes += book.copies.find((copy) => copy.root === root)?.size ?? 0;
    if (isPending(book) && book.storageRoot === root) bytes += book.bytesDone;
  }
  return bytes;
}
