import type { LocalBook } from './localBook';
import { isConnectionProblem, retriesItself } from './retryPolicy';
import type { Setback } from './setbacks';

export const MAX_TRANSFERS = 2;
/** After this many failed connections a book lets the others go first: its own host may be down. */
const PATIENCE = 3;

interface Candidate {
  book: Pick<LocalBook, 'state' | 'error' | 'order'>;
  setback: Setback | undefined;
  /** The student has just asked for it. */
  tapped: boolean;
}

/** Whether the book will run with no tap, now or later. */
export function goesOnAlone({ book, setback }: Omit<Candidate, 'tapped'>): boolean {
  if (setback?.unsaved) return false;
  if (book.state !== 'paused' && book.state !== 'failed') {
    return book.state === 'queued' || book.state === 'downloading' || book.state === 'extracting';
  }
  return book.error !== null && (setback ? setback.awaits !== 'tap' : retriesItself(book.error));
}

function rank({ book, setback, tapped }: Candidate): number {
  // Left running by the last launch, or beginning again.
  if (book.state === 'downloading') return -2;
  if (tapped) return -1;
  const { offline = 0, stalled = 0 } = setback?.streak.tries ?? {};
  return offline + stalled < PATIENCE ? 0 : offline + stalled;
}

/** The idle books to start now, given how many jobs are running and how many of those are transferring. */
export function pickNext<T extends Candidate>(
  idle: readonly T[],
  running: { jobs: number; transfers: number },
): T[] {
  const free = MAX_TRANSFERS - running.transfers;
  const wanted = idle.filter(goesOnAlone);
  // A book that waits for a connection keeps its slot, or being offline would run down the whole queue.
  const resting = wanted.filter(
    ({ setback }) => setback?.awaits === 'time' && isConnectionProblem(setback.problem),
  ).length;
  return wanted
    .filter(
      ({ setback }) => setback?.awaits !== 'time' && (setback?.awaits !== 'others' || running.jobs === 0),
    )
    .sort((a, b) => rank(a) - rank(b) || a.book.order - b.book.order)
    .filter((candidate, index) => index < (rank(candidate) < 0 ? free : free - resting));
}
