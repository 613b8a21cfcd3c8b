import type { CatalogBook } from '@/features/catalog';
import { STORAGE_ROOTS, type FileRef, type StorageRoot } from '@/lib/services';
import {
  DOWNLOAD_STATES,
  downloadPlace,
  goodCopies,
  isPending,
  NO_PROBLEM,
  type Copy,
  type DownloadState,
  type LocalBook,
} from './localBook';
import { fileOf, folderOf, isAmong, type Place } from './paths';
import { stateAfter, type Corruption, type Problem, type ProblemDetail } from './problems';

export type BookEvent =
  // The student's commands.
  | { type: 'request'; source: CatalogBook; root: StorageRoot; order: number }
  | { type: 'promote'; order: number }
  | { type: 'pause' }
  | { type: 'cancel' }
  | { type: 'delete' }
  | { type: 'read'; page: number; at: string }
  // The course of a download.
  | { type: 'start'; source: CatalogBook }
  | { type: 'progress'; bytesDone: number }
  | { type: 'extract' }
  | { type: 'requeue' }
  | { type: 'restart' }
  | { type: 'stop'; problem: Problem; detail?: ProblemDetail; bytesDone: number }
  | { type: 'install'; copy: Copy; at: string }
  // What scans and moves find and do.
  | { type: 'adopt'; copy: Copy }
  | { type: 'adopt_partial'; root: StorageRoot; bytesDone: number }
  | { type: 'keep_copy'; copy: Copy }
  | { type: 'drop_copy'; copy: Place }
  | { type: 'damage'; copy: Place; problem: Corruption }
  | { type: 'rehome'; root: StorageRoot }
  | { type: 'purged'; folder: FileRef };

const RUNNING = ['downloading', 'extracting'] as const;

/** The states in which an event counts. Events not listed count in every state. */
const COUNTS_IN: Partial<Record<BookEvent['type'], readonly DownloadState[]>> = {
  request: ['not_downloaded', 'paused', 'ready', 'failed', 'corrupt'],
  pause: ['queued', 'downloading', 'paused', 'failed'],
  start: ['queued', 'paused', 'failed', ...RUNNING],
  progress: ['queued', 'downloading', 'paused', 'failed'],
  extract: ['downloading'],
  requeue: RUNNING,
  restart: ['downloading'],
  stop: RUNNING,
  install: ['queued', 'paused', ...RUNNING],
  adopt_partial: ['not_downloaded'],
};

const sameFile = (a: { source: CatalogBook }, b: { source: CatalogBook }) =>
  a.source.sha256 === b.source.sha256;

const without = (copies: readonly Copy[], place: Place) =>
  copies.filter((copy) => copy.root !== place.root || !sameFile(copy, place));

/** Adds a copy, giving up any of another edition. */
function withCopy(book: LocalBook, added: Copy): LocalBook {
  const kept = goodCopies(book).filter((copy) => sameFile(copy, added));
  const copies = STORAGE_ROOTS.flatMap((root) => [added, ...kept].find((copy) => copy.root === root) ?? []);
  return { ...book, damaged: false, copies: copies.map((copy) => ({ ...copy, source: added.source })) };
}

/** The book with no download under way. */
function atRest(book: LocalBook): LocalBook {
  const rested = { ...book, ...NO_PROBLEM, restarts: 0, damaged: false };
  const [first] = book.copies;
  if (!first) return { ...rested, state: 'not_downloaded', bytesDone: 0, downloadedAt: null };
  const { source, root } = first;
  return { ...rested, state: 'ready', source, storageRoot: root, bytesDone: source.sizeBytes };
}

/** Points the download at a place. Progress counts only for the very same file on the same volume. */
function aimedAt(book: LocalBook, place: Place, state: DownloadState): LocalBook {
  const { source, root } = place;
  const present = book.copies.find((copy) => copy.root === root && sameFile(copy, place));
  if (present) return atRest(withCopy(book, { ...present, source }));
  const continues = isPending(book) && book.storageRoot === root && sameFile(book, place);
  return {
    ...book,
    ...NO_PROBLEM,
    state,
    source,
    storageRoot: root,
    bytesDone: continues ? book.bytesDone : 0,
  };
}

function afterDamage(book: LocalBook, place: Place, problem: Corruption): LocalBook {
  const copies = without(book.copies, place);
  if (book.damaged || copies.length === book.copies.length) return book;
  if (copies.length > 0 || isPending(book)) return { ...book, copies };
  return { ...book, state: 'corrupt', error: problem, damaged: true };
}

function apply(book: LocalBook, event: BookEvent): LocalBook {
  switch (event.type) {
    case 'request': {
      const from = book.damaged ? atRest({ ...book, copies: [] }) : book;
      const fresh = book.state === 'paused' ? {} : { restarts: 0 };
      return aimedAt(
        { ...from, ...fresh, order: isPending(from) ? from.order : event.order },
        event,
        'queued',
      );
    }
    case 'promote':
      return { ...book, order: event.order };
    case 'pause':
      return { ...book, ...NO_PROBLEM, state: 'paused' };
    case 'cancel':
      return isPending(book) ? atRest(book) : book;
    case 'delete':
      return atRest({ ...book, copies: [] });
    case 'read':
      return { ...book, lastPage: event.page, lastReadAt: event.at };
    case 'start':
      // A pause with no error is the student's own, and only the student ends it.
      if (book.state === 'paused' && !book.error) return book;
      return aimedAt(book, { source: event.source, root: book.storageRoot }, 'downloading');
    case 'progress':
      return event.bytesDone === book.bytesDone ? book : { ...book, bytesDone: event.bytesDone };
    case 'extract':
      return book.source.format === 'rar'
        ? { ...book, state: 'extracting', bytesDone: book.source.sizeBytes }
        : book;
    case 'requeue':
      return { ...book, state: 'queued' };
    case 'restart':
      return { ...book, bytesDone: 0, restarts: book.restarts + 1 };
    case 'stop': {
      const { problem, bytesDone, detail: { httpStatus = null, neededBytes = null } = {} } = event;
      return { ...book, state: stateAfter(problem), error: problem, bytesDone, httpStatus, neededBytes };
    }
    case 'install':
      return sameFile(book, event.copy)
        ? atRest({ ...withCopy(book, event.copy), downloadedAt: event.at })
        : book;
    case 'adopt':
      if (!canAdopt(book, event.copy)) return book;
      return isPending(book) ? withCopy(book, event.copy) : atRest(withCopy(book, event.copy));
    case 'adopt_partial':
      return { ...book, state: 'paused', storageRoot: event.root, bytesDone: event.bytesDone };
    case 'keep_copy': {
      const twin = goodCopies(book).find((copy) => sameFile(copy, event.copy));
      return twin ? withCopy(book, { ...event.copy, source: twin.source }) : book;
    }
    case 'drop_copy':
      return book.copies.length > 1 ? { ...book, copies: without(book.copies, event.copy) } : book;
    case 'damage':
      return afterDamage(book, event.copy, event.problem);
    case 'rehome':
      return isPending(book) ? { ...book, storageRoot: event.root } : book;
    case 'purged':
      return { ...book, trash: book.trash.filter((folder) => !isAmong([event.folder], folder)) };
  }
}

/** Whether a copy that no record names may join this book: not a deleted one, nor another edition. */
export const canAdopt = (book: LocalBook, found: Place): boolean =>
  !isAmong(book.trash, folderOf(found)) && goodCopies(book).every((copy) => sameFile(copy, found));

/** Every change to a book's record. Returns the same record when the event does not count. */
export function transition(before: LocalBook, event: BookEvent): LocalBook {
  const counts = (COUNTS_IN[event.type] ?? DOWNLOAD_STATES).includes(before.state);
  const changed = counts ? apply(before, event) : before;
  if (changed === before) return before;

  const book = changed.state === 'ready' ? atRest(changed) : changed;
  const [first] = book.copies;
  const kept = book.copies.map(folderOf);
  const hasArchive = isPending(book) && book.source.format === 'rar' && book.bytesDone > 0;
  return {
    ...book,
    edition: (first ?? book).source.edition,
    pdfPath: first ? fileOf(first, 'pdf').path : null,
    archivePath: hasArchive ? fileOf(downloadPlace(book), 'partial').path : null,
    // A copy is given up in the same write that lists it for deletion, so no kill leaves it behind.
    trash: [...book.trash, ...before.copies.map(folderOf)].filter((folder) => !isAmong(kept, folder)),
  };
}
