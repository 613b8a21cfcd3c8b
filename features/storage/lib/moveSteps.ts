import {
  checkCopy,
  downloadPlace,
  folderOf,
  foldersOf,
  isPending,
  shelfOf,
  type Copy,
  type LocalBook,
} from '@/features/downloads';
import type { Services, StorageRoot, WorkOptions } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import type { Step } from './activity';
import { copyBook, copyPartial } from './copyFiles';
import { MoveError, otherRoot, type MovePlan } from './movePlan';

/** The stages of one move. Each is safe to repeat, which is how a killed move is finished. */
export function createMove(services: Services, plan: MovePlan) {
  const shelf = shelfOf(services);
  const folders = foldersOf(services);
  const { to } = plan;
  const from = otherRoot(to);
  const isLocation = plan.kind === 'location';
  const bookIds = isLocation ? shelf.all().map(({ bookId }) => bookId) : plan.bookIds;
  const copyOn = (root: StorageRoot, bookId: string) =>
    shelf.readable(shelf.get(bookId)).find((copy) => copy.root === root);
  const originals = bookIds.flatMap((bookId) => copyOn(from, bookId) ?? []);
  const moving = new Set(plan.kind === 'move' ? bookIds : []);
  /** An unfinished download that changes volume. An update goes where its book goes. */
  const isLeaving = (book: LocalBook | undefined) =>
    book?.storageRoot === from && isPending(book) && (isLocation || moving.has(book.bookId));
  const downloads = shelf.all().filter(isLeaving).map(downloadPlace);

  async function ensureCopy(original: Copy, options: WorkOptions): Promise<void> {
    const bookId = original.source.id;
    const present = copyOn(to, bookId);
    if (present && (await checkCopy(services, present, { ...options, rehash: true }))) return;
    try {
      // This also gives a book that was unpacked a moment ago its hash.
      const checked = (await checkCopy(services, original)) && copyOn(from, bookId);
      if (!checked) throw new MoveError('damaged_book');
      await copyBook(services, checked, to, options);
    } catch (error) {
      const deletedMeanwhile = shelf.get(bookId)?.copies.length === 0;
      if (deletedMeanwhile) return;
      const damaged = error instanceof MoveError && !(await checkCopy(services, original, { rehash: true }));
      throw damaged ? new MoveError('damaged_book') : error;
    }
  }

  /** Gives up the copy on the other volume, but only while the one on `root` is seen to be sound. */
  async function keepOnly(root: StorageRoot, bookId: string): Promise<boolean> {
    const kept = copyOn(root, bookId);
    if (!kept || !(await checkCopy(services, kept))) return false;
    await shelf.apply(kept.source, { type: 'drop_copy', copy: { ...kept, root: otherRoot(root) } });
    await shelf.cleared(bookId);
    return true;
  }

  async function rehome(book: LocalBook): Promise<void> {
    const sizeOn = (root: StorageRoot) => folders.partialSize({ source: book.source, root });
    // Progress on a card that is out stays there, and carries on when the card is back.
    const begun = shelf.isMounted(from) ? await sizeOn(from) : book.bytesDone;
    if (begun > 0 && (await sizeOn(to)) !== begun) return;
    await shelf.apply(book.source, { type: 'rehome', root: to });
    await shelf.cleared(book.bookId);
  }

  return {
    /** The copying, which deletes nothing, and the space that it takes. */
    async prepare(): Promise<{ steps: Step[]; neededBytes: number }> {
      const steps: Step[] = [];
      let neededBytes = 0;
      for (const original of originals) {
        const { source, size } = original;
        steps.push({ title: source.title, bytes: size, run: (options) => ensureCopy(original, options) });
        if (!copyOn(to, source.id)) neededBytes += await folders.sizeOf(folderOf(original));
      }
      for (const place of shelf.isMounted(from) ? downloads : []) {
        const bytes = await folders.partialSize(place);
        const run = (options: WorkOptions) =>
          copyPartial(services, place, to, options).catch((error: unknown) => {
            if (isLeaving(shelf.get(place.source.id))) throw error;
          });
        if (bytes > 0) steps.push({ title: place.source.title, bytes, run });
        neededBytes += bytes;
      }
      return { steps, neededBytes };
    },

    /** Deletes the originals, now that every copy is verified and recorded. */
    async commit(): Promise<void> {
      if (plan.kind === 'copy') return;
      for (const { source } of originals) {
        const moved = await keepOnly(to, source.id);
        if (!moved && copyOn(from, source.id)) throw new MoveError('bad_copy');
      }
      if (isLocation) await settingsOf(services).change({ storageRoot: to });
      for (const book of shelf.all().filter(isLeaving)) await rehome(book);
    },

    /** Takes back the copies that this move made. One whose original is away or damaged stays. */
    async undo(): Promise<void> {
      const alreadyThere = new Set(plan.alreadyThere);
      for (const { source } of originals) {
        if (!alreadyThere.has(source.id) && shelf.get(source.id)?.copies.length === 2) {
          await keepOnly(from, source.id);
        }
      }
    },

    /** Deletes the copied partial files that no record came to name. */
    async tidy(): Promise<void> {
      for (const { source } of downloads) await shelf.clear(source, folderOf({ source, root: to }));
    },
  };
}
