import type { CatalogBook } from '@/features/catalog';
import type { Progress } from './job';
import { blankBook, isPending, type DownloadState, type LocalBook } from './localBook';
import { hasUpdate } from './offers';
import type { Loss, Problem } from './problems';
import { retriesItself } from './retryPolicy';
import type { Setback } from './setbacks';

export type QueueState = 'queued' | 'waiting_connection' | 'waiting_wifi' | 'waiting_move';
export type DisplayState = DownloadState | QueueState | 'waiting_card' | 'checking' | 'missing';

/** `download`, `resume`, `retry` and `update` are one command under four names. */
export type BookAction = 'download' | 'resume' | 'retry' | 'update' | 'pause' | 'next' | 'cancel' | 'delete';

export interface BookView {
  /** The catalog's record, or the saved one of a book that has left the catalog. */
  book: CatalogBook;
  inCatalog: boolean;
  state: DisplayState;
  /** Why it is paused, failed, corrupt or missing. Null for the student's own pause. */
  problem: Problem | null;
  httpStatus: number | null;
  /** The free space asked for by `no_space`. */
  neededBytes: number | null;
  /** When it tries again by itself, in milliseconds since the epoch. */
  retryAt: number | null;
  bytesDone: number;
  bytesTotal: number;
  /** From 0 to 1: of the download, or of the unpacking while extracting. */
  fraction: number;
  bytesPerSecond: number;
  secondsLeft: number | null;
  /** An edition can be opened now, if only the old one during an update. */
  readable: boolean;
  hasUpdate: boolean;
  /** The main action first. A ready book with no update has only `delete`. */
  actions: BookAction[];
}

interface Circumstances {
  record: LocalBook | undefined;
  listed: CatalogBook | undefined;
  progress: Progress | undefined;
  setback: Setback | undefined;
  readable: boolean;
  /** Why an installed book is not readable. */
  loss: Loss;
  /** The volume of the record's `storageRoot` is there. */
  mounted: boolean;
  /** What every queued book waits for. Asked only of such a book, so that no other row tracks it. */
  queueState(): QueueState;
}

const WAITING: BookAction[] = ['pause', 'next', 'cancel'];
const ACTIONS: Record<DisplayState, BookAction[]> = {
  not_downloaded: ['download'],
  queued: WAITING,
  waiting_connection: WAITING,
  waiting_wifi: WAITING,
  waiting_move: WAITING,
  waiting_card: ['pause', 'cancel'],
  downloading: ['pause', 'cancel'],
  checking: ['cancel'],
  extracting: ['cancel'],
  paused: ['resume', 'cancel'],
  failed: ['retry', 'cancel'],
  corrupt: ['retry', 'delete'],
  missing: ['download', 'delete'],
  ready: ['delete'],
};

export const secondsLeft = (bytesLeft: number, bytesPerSecond: number): number | null =>
  bytesPerSecond > 0 ? Math.ceil(bytesLeft / bytesPerSecond) : null;

function standing(record: LocalBook, now: Circumstances): [DisplayState, Problem | null] {
  const { state, error } = record;
  if (state === 'not_downloaded' || (state === 'ready' && now.readable)) return [state, null];
  if (state === 'ready') return [now.loss === 'card_missing' ? 'missing' : 'corrupt', now.loss];
  if (state === 'corrupt') return now.mounted ? [state, error] : ['missing', 'card_missing'];
  if (state === 'paused' && !error) return [state, null];
  if (now.setback?.unsaved) return ['failed', now.setback.problem];
  if (!now.mounted) return ['waiting_card', 'card_missing'];
  const stopped = state === 'paused' || state === 'failed';
  // Once its time has come, a stopped book only waits for a slot.
  if (stopped && !(now.setback ? now.setback.awaits === 'nothing' : retriesItself(error)))
    return [state, error];
  return [now.progress?.phase ?? now.queueState(), null];
}

function actionsFor(state: DisplayState, outdated: boolean, record: LocalBook): BookAction[] {
  if (state === 'ready' && outdated) return ['update', 'delete'];
  // A corrupt update is thrown away without touching the old edition.
  if (state === 'corrupt' && isPending(record) && record.copies.length > 0) return ['retry', 'cancel'];
  return ACTIONS[state];
}

/** All that a row shows of a book. Undefined for one that is neither in the catalog nor on the device. */
export function describeBook(now: Circumstances): BookView | undefined {
  const { listed, progress, setback, readable } = now;
  const kept = now.record?.state === 'not_downloaded' ? undefined : now.record;
  const record = kept ?? (listed && blankBook(listed));
  if (!record) return undefined;

  const [state, problem] = standing(record, now);
  const outdated = hasUpdate(record, listed);
  const live = isPending(record) ? (progress ?? setback?.unsaved) : undefined;
  const bytesTotal = record.source.sizeBytes;
  const bytesDone = Math.min(live?.bytesDone ?? record.bytesDone, bytesTotal);
  const bytesPerSecond = state === 'downloading' ? (progress?.bytesPerSecond ?? 0) : 0;
  return {
    book: listed ?? record.source,
    inCatalog: listed !== undefined,
    state,
    problem,
    httpStatus: record.httpStatus,
    neededBytes: setback?.unsaved?.neededBytes ?? record.neededBytes,
    retryAt: problem ? (setback?.retryAt ?? null) : null,
    bytesDone,
    bytesTotal,
    fraction: state === 'extracting' ? (progress?.unpacked ?? 0) : bytesDone / bytesTotal,
    bytesPerSecond,
    secondsLeft: secondsLeft(bytesTotal - bytesDone, bytesPerSecond),
    readable,
    hasUpdate: outdated,
    actions: actionsFor(state, outdated, record),
  };
}
