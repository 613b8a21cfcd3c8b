import { observablePrimitive } from '@legendapp/state';
import type { CatalogBook } from '@/features/catalog';
import { Table } from '@/lib/persistence';
import { perApp, type FileRef, type StorageRoot } from '@/lib/services';
import { createTrackedMap } from '@/lib/tracked';
import { createTurns } from '@/lib/turns';
import { createChanges } from './changes';
import { foldersOf } from './folders';
import {
  blankBook,
  downloadFolders,
  goodCopies,
  heldFolders,
  LocalBookSchema,
  type Copy,
  type LocalBook,
} from './localBook';
import { folderOf, isAmong, keyOf } from './paths';
import { DownloadError, type Loss } from './problems';
import { transition, type BookEvent } from './transition';

/** The books' records, and which of their files are within reach. Its getters are tracked. */
export const shelfOf = perApp((services) => {
  const table = new Table(services.keyValue, 'book', LocalBookSchema);
  const folders = foldersOf(services);
  const cardIn$ = observablePrimitive(false);
  /** Copies that cannot be used though the record says so: another card is in, or the record is unwritable. */
  const lost = createTrackedMap<Loss>();
  const clearing = createTurns();
  const changes = createChanges();
  /** The table's own list would wake its watchers at every write. */
  let records: readonly LocalBook[] | null = null;
  let watchingCard: Promise<unknown> | null = null;

  const isMounted = (root: StorageRoot) => root === 'internal' || cardIn$.get();
  const lossOf = (copy: Copy) => lost.get(keyOf(folderOf(copy)));

  function publish(): void {
    if (records === table.all()) return;
    records = table.all();
    changes.announce();
  }

  async function probe(root: StorageRoot): Promise<boolean> {
    if (root === 'internal') return true;
    const mounted = await services.volumes.locate(root).then(
      () => true,
      () => false,
    );
    cardIn$.set(mounted);
    return mounted;
  }

  function watchCard(): Promise<unknown> {
    services.volumes.subscribe(() => void probe('external'));
    return probe('external');
  }

  /** Deletes what the record no longer holds in a folder. What cannot go now goes at the next scan. */
  function clear(source: CatalogBook, folder: FileRef): Promise<void> {
    const task = async () => {
      const book = table.get(source.id) ?? blankBook(source);
      const trashed = isAmong(book.trash, folder);
      if (trashed || !isAmong(heldFolders(book), folder)) await folders.remove(folder);
      else if (!isAmong(downloadFolders(book), folder)) await folders.tidy(folder);
      if (trashed) await apply(source, { type: 'purged', folder });
    };
    return clearing(source.id, () => folders.inTurn(folder, task)).catch(() => undefined);
  }

  /** Stores an event's effect on the book, then deletes the files that the record let go of. */
  async function apply(source: CatalogBook, event: BookEvent): Promise<LocalBook> {
    let before = blankBook(source);
    let after = before;
    const change = (stored: LocalBook | undefined) => {
      before = stored ?? before;
      after = transition(before, event);
      return after === before ? stored : after;
    };
    await table.update(source.id, change).catch((cause: unknown) => {
      throw Object.assign(new DownloadError('not_saved'), { cause });
    });
    const trashed = after.trash.filter((folder) => !isAmong(before.trash, folder));
    const abandoned = downloadFolders(before).filter((folder) => !isAmong(downloadFolders(after), folder));
    for (const folder of [...trashed, ...abandoned]) void clear(source, folder);
    publish();
    return after;
  }

  return {
    apply,
    clear,
    isMounted,
    /** Asks the system whether the volume is mounted. */
    probe,
    /** The card is looked for first, so that its books never flash as missing. */
    load: (): Promise<void> => (watchingCard ??= watchCard()).then(() => table.load()).then(publish),
    isLoaded: changes.tracking(() => records !== null),
    get: (bookId: string): LocalBook | undefined => table.get(bookId),
    all: changes.tracking(() => records ?? []),
    inBulk: changes.inBulk,
    /** Resolves once the deletions under way for the book have ended. */
    cleared: (bookId: string): Promise<void> => clearing(bookId, async () => undefined),
    lossOf,
    setLoss: (folder: FileRef, loss: Loss | undefined): void => lost.set(keyOf(folder), loss),
    /** The copies that can be opened now, internal first. */
    readable: (book: LocalBook | undefined): Copy[] =>
      goodCopies(book).filter((copy) => isMounted(copy.root) && !lossOf(copy)),
  };
});
