import { catalogOf } from '@/features/catalog';
import { delay } from '@/lib/delay';
import type { Services, StorageRoot } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { createTurns } from '@/lib/turns';
import { foldersOf } from './folders';
import { heldFolders, isPending, type LocalBook } from './localBook';
import { isAmong } from './paths';
import { queueOf } from './queue';
import { goesOnAlone, MAX_TRANSFERS } from './schedule';
import { shelfOf } from './shelf';
import { transition } from './transition';

/** A long batch lets the screen draw this often. */
const SLICE_MS = 3;

/** What the student can ask for. Each command rejects when a record cannot be written. */
export function createCommands(services: Services) {
  const shelf = shelfOf(services);
  const queue = queueOf(services);
  const folders = foldersOf(services);
  const turns = createTurns();

  /** Commands take effect in the order they were given, however many books each names. */
  function forEachOf<T>(list: () => readonly T[], act: (item: T, index: number) => Promise<unknown>) {
    const actOnAll = async () => {
      let restedAt = Date.now();
      for (const [index, item] of list().entries()) {
        if (Date.now() - restedAt >= SLICE_MS) {
          await delay(0);
          restedAt = Date.now();
        }
        await act(item, index);
      }
    };
    return turns('', () => shelf.load().then(() => shelf.inBulk(actOnAll)));
  }

  const recordOf = (bookId: string) => () => [shelf.get(bookId) ?? []].flat();
  const inQueueOrder = () =>
    shelf
      .all()
      .filter(isPending)
      .sort((a, b) => a.order - b.order);

  /** A download stays with its partial file, and an update with its book. */
  function rootFor(book: LocalBook | undefined): StorageRoot {
    if (book && isPending(book)) {
      const begun = book.bytesDone > 0 && shelf.isMounted(book.storageRoot);
      if (begun || book.state === 'paused') return book.storageRoot;
    }
    const root = shelf.readable(book)[0]?.root ?? settingsOf(services).get().storageRoot;
    return shelf.isMounted(root) ? root : 'internal';
  }

  async function request(bookId: string, order: number, tryAtOnce: boolean): Promise<void> {
    const book = shelf.get(bookId);
    const source = catalogOf(services).find(bookId) ?? book?.source;
    if (!source) return;
    const root = rootFor(book);
    const lost = book?.copies.find((copy) => copy.root === root && shelf.lossOf(copy));
    if (lost) await shelf.apply(source, { type: 'damage', copy: lost, problem: 'file_missing' });
    await shelf.apply(source, { type: 'request', source, root, order });
    if (tryAtOnce) queue.hurry(bookId);
    queue.setbacks.set(bookId, undefined);
  }

  function download(bookIds: readonly string[]): Promise<void> {
    let last: number | undefined;
    return forEachOf(
      () => bookIds,
      (bookId, index) => {
        last ??= inQueueOrder().at(-1)?.order ?? 0;
        return request(bookId, last + index + 1, index < MAX_TRANSFERS);
      },
    );
  }

  async function stop({ bookId, source }: LocalBook, type: 'pause' | 'cancel' | 'delete'): Promise<void> {
    try {
      const { state } = await shelf.apply(source, { type });
      // Unpacking uses no data, so a pause lets it finish.
      if (state === 'extracting') return;
      queue.setbacks.set(bookId, undefined);
      queue.interrupt(bookId);
    } catch (error) {
      queue.setbacks.markUnsaved(bookId);
      queue.interrupt(bookId);
      throw error;
    }
  }

  /** A disk too full to take the record must still let the student make room, so then the files go first. */
  async function giveUp(book: LocalBook, type: 'cancel' | 'delete'): Promise<void> {
    await stop(book, type).catch(async () => {
      await queue.ended(book.bookId);
      const latest = shelf.get(book.bookId) ?? book;
      const kept = heldFolders(transition(latest, { type }));
      for (const folder of heldFolders(latest)) {
        if (isAmong(kept, folder) || !shelf.isMounted(folder.root)) continue;
        shelf.setLoss(folder, 'file_missing');
        await folders.inTurn(folder, () => folders.remove(folder));
      }
      await stop(book, type);
    });
  }

  const discard = (type: 'cancel' | 'delete') => async (bookId: string) => {
    await forEachOf(recordOf(bookId), (book) => giveUp(book, type));
    await shelf.cleared(bookId);
  };

  return {
    /** Downloads, resumes, retries or updates each book, whichever it needs. Others are left as they are. */
    download,

    /** Puts a waiting book at the head of the queue. */
    downloadNext: (bookId: string): Promise<void> =>
      forEachOf(recordOf(bookId), ({ source }) =>
        shelf.apply(source, { type: 'promote', order: (inQueueOrder()[0]?.order ?? 0) - 1 }),
      ),

    pause: (bookId: string): Promise<void> => forEachOf(recordOf(bookId), (book) => stop(book, 'pause')),

    pauseAll(): Promise<void> {
      const isActive = (book: LocalBook) => goesOnAlone({ book, setback: queue.setbacks.get(book.bookId) });
      const isRunning = (book: LocalBook) => Number(queue.progress.untracked.has(book.bookId));
      // The running books go last, or their slots would pass to the ones behind them.
      const list = () =>
        shelf
          .all()
          .filter(isActive)
          .sort((a, b) => isRunning(a) - isRunning(b));
      return forEachOf(list, (book) => stop(book, 'pause'));
    },

    /** In queue order, for "Resume all". */
    pausedIds: (): string[] => inQueueOrder().flatMap((book) => (book.state === 'paused' ? book.bookId : [])),

    /** Gives up a download and its partial file. An installed edition stays. */
    cancel: discard('cancel'),
    /** Deletes the book's files from every volume. Its last page, notes and ink stay. */
    remove: discard('delete'),
  };
}
