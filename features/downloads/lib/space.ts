import type { CatalogBook } from '@/features/catalog';
import { perApp, StorageError, type StorageRoot } from '@/lib/services';
import { DownloadError } from './problems';

export const MAX_BOOK_BYTES = 2_000_000_000;

/** In tenths, which keep the sums exact. An archive needs room to be unpacked beside itself. */
const ROOM = { pdf: 11, rar: 22 };

/** The free space that a download needs from here on. */
export const spaceNeeded = (source: Pick<CatalogBook, 'format' | 'sizeBytes'>, bytesOnDisk: number): number =>
  Math.ceil((source.sizeBytes * ROOM[source.format]) / 10) - bytesOnDisk;

/** Shares each volume's free space among the running downloads. */
export const spaceOf = perApp(({ volumes }) => {
  const promised = new Map<string, { root: StorageRoot; stillNeeded: () => number }>();
  return {
    /** Promises the book what it still needs, in place of an earlier promise, or rejects with `no_space`. */
    async reserve(bookId: string, root: StorageRoot, stillNeeded: () => number): Promise<void> {
      const volume = (await volumes.list()).find((mounted) => mounted.root === root);
      if (!volume) throw new StorageError('unavailable');
      promised.delete(bookId);
      const neededBytes = stillNeeded();
      let free = volume.freeBytes;
      for (const other of promised.values()) if (other.root === root) free -= other.stillNeeded();
      if (neededBytes > free) {
        throw new DownloadError('no_space', { neededBytes, crowded: neededBytes <= volume.freeBytes });
      }
      promised.set(bookId, { root, stillNeeded });
    },
    promisedTo: (bookId: string): number | undefined => promised.get(bookId)?.stillNeeded(),
    release: (bookId: string): void => void promised.delete(bookId),
  };
});
