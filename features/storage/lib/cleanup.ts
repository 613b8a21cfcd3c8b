import {
  checkCopy,
  downloadPlace,
  downloadsOf,
  folderOf,
  foldersOf,
  goodCopies,
  isPending,
  shelfOf,
  upkeepOf,
  type LocalBook,
  type Problem,
} from '@/features/downloads';
import { perApp } from '@/lib/services';
import { createActivity, type Step } from './activity';

export interface CorruptBook {
  bookId: string;
  title: string;
  problem: Problem;
  /** What removing it frees. */
  bytes: number;
}

export interface CleanupReport {
  corrupt: CorruptBook[];
  checked: number;
  /** Books that could not be read or recorded, so nothing is known of them. */
  unchecked: number;
}

/** "Clean up corrupt files". It leaves alone what lies on a card that is out, and all notes and ink. */
export const cleanupOf = perApp((services) => {
  const shelf = shelfOf(services);
  const downloads = downloadsOf(services);
  const activity = createActivity<CleanupReport | null>();

  const isCorrupt = (book: LocalBook) => downloads.view(book.bookId)?.state === 'corrupt';

  async function check(): Promise<CleanupReport> {
    await shelf.load();
    const copies = shelf
      .all()
      .flatMap(goodCopies)
      .filter(({ root }) => shelf.isMounted(root));
    const unchecked = new Set<string>();
    const steps = copies.map((copy): Step => ({
      title: copy.source.title,
      bytes: copy.size,
      run: (options) =>
        checkCopy(services, copy, { ...options, rehash: true }).catch(() => unchecked.add(copy.source.id)),
    }));
    await activity.runSteps(steps);

    const corrupt: CorruptBook[] = [];
    for (const book of shelf.all().filter(isCorrupt)) {
      const bytes = await foldersOf(services).sizeOf(folderOf(downloadPlace(book)));
      const problem = downloads.view(book.bookId)?.problem;
      if (problem) corrupt.push({ bookId: book.bookId, title: book.source.title, problem, bytes });
    }
    const books = new Set(copies.map(({ source }) => source.id));
    return { corrupt, checked: books.size - unchecked.size, unchecked: unchecked.size };
  }

  return {
    /** Tracked. Null when no check is running. */
    progress: activity.progress,
    cancel: activity.cancel,

    /** Rehashes every book within reach and lists the corrupt ones. Null when cancelled. */
    check: (): Promise<CleanupReport | null> =>
      activity.begin(() =>
        upkeepOf(services)(check).catch((error: unknown) => {
          if (activity.isCancelled()) return null;
          throw error;
        }),
      ),

    /** Deletes the files of those books that are still corrupt. A corrupt update leaves its old edition. */
    async remove(bookIds: readonly string[]): Promise<void> {
      for (const bookId of bookIds) {
        const book = shelf.get(bookId);
        if (book && isCorrupt(book)) await (isPending(book) ? downloads.cancel : downloads.remove)(bookId);
      }
    },
  };
});
