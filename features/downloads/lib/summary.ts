import { secondsLeft } from './bookView';
import type { Progress } from './job';
import { isPending, type LocalBook } from './localBook';
import { goesOnAlone } from './schedule';
import type { Setback } from './setbacks';

/** The unfinished books of every grade, and those that finished alongside them. */
export interface QueueSummary {
  /** Running, or going to with no tap. */
  active: number;
  /** Of the active books, those being downloaded, checked or extracted now. */
  running: number;
  /** Of the running books, those whose every byte has come. */
  arrived: number;
  /** Waiting for Resume. */
  paused: number;
  /** Failed or corrupt, and waiting for Retry. Not counted in the bytes. */
  failed: number;
  finished: number;
  bytesDone: number;
  bytesTotal: number;
  bytesPerSecond: number;
  secondsLeft: number | null;
}

/** Sums up the queue. Remembers the books of the batch, so that progress does not fall when one finishes. */
export function createSummariser(
  progress: ReadonlyMap<string, Progress>,
  setbacks: ReadonlyMap<string, Setback>,
) {
  const batch = new Set<string>();
  return (books: readonly LocalBook[]): QueueSummary => {
    const counts = { active: 0, running: 0, arrived: 0, paused: 0, failed: 0, finished: 0 };
    const bytes = { bytesDone: 0, bytesTotal: 0, bytesPerSecond: 0 };
    let bytesLeft = 0;
    for (const book of books) {
      const { bookId, state, source } = book;
      if (isPending(book)) batch.add(bookId);
      else if (state !== 'ready' || !batch.has(bookId)) continue;

      const active = goesOnAlone({ book, setback: setbacks.get(bookId) });
      const group = active
        ? 'active'
        : state === 'ready'
          ? 'finished'
          : state === 'paused'
            ? state
            : 'failed';
      counts[group]++;
      if (group === 'failed') continue;
      const live = active ? progress.get(bookId) : undefined;
      const bytesDone = Math.min(live?.bytesDone ?? book.bytesDone, source.sizeBytes);
      if (live) counts.running++;
      if (live && live.phase !== 'downloading') counts.arrived++;
      if (active) bytesLeft += source.sizeBytes - bytesDone;
      bytes.bytesDone += bytesDone;
      bytes.bytesTotal += source.sizeBytes;
      bytes.bytesPerSecond += live?.bytesPerSecond ?? 0;
    }
    if (counts.active + counts.paused === 0) batch.clear();
    return { ...counts, ...bytes, secondsLeft: secondsLeft(bytesLeft, bytes.bytesPerSecond) };
  };
}
