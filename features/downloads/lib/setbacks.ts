import { createTrackedMap } from '@/lib/tracked';
import type { Problem } from './problems';
import { NO_STREAK, retriesItself, type Streak } from './retryPolicy';

/** Why a book is not running, and what it waits for. Kept in memory: a new launch tries again. */
export interface Setback {
  problem: Problem;
  streak: Streak;
  /** `others`: the end of the other downloads. `nothing`: its time has come. */
  awaits: 'time' | 'others' | 'tap' | 'nothing';
  retryAt: number | null;
  /** The record could not be written, so it does not tell of this. */
  unsaved?: { bytesDone?: number; neededBytes?: number };
}

export function createSetbacks(onChange: () => void) {
  const setbacks = createTrackedMap<Setback>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function set(bookId: string, setback: Setback | undefined): void {
    if (setbacks.untracked.get(bookId) === setback) return;
    clearTimeout(timers.get(bookId));
    timers.delete(bookId);
    setbacks.set(bookId, setback);
    onChange();
  }

  function retryIn(
    bookId: string,
    { problem, streak }: Pick<Setback, 'problem' | 'streak'>,
    ms: number,
  ): void {
    set(bookId, { problem, streak, awaits: 'time', retryAt: Date.now() + ms });
    const comeDue = () => set(bookId, { problem, streak, awaits: 'nothing', retryAt: null });
    timers.set(bookId, setTimeout(comeDue, ms));
  }

  return {
    get: setbacks.get,
    untracked: setbacks.untracked,
    set,
    retryIn,

    /** Holds a book whose record cannot be written until the student taps Retry. */
    markUnsaved(bookId: string, unsaved: NonNullable<Setback['unsaved']> = {}): void {
      const problem = unsaved.neededBytes ? 'no_space' : 'not_saved';
      set(bookId, { problem, streak: NO_STREAK, awaits: 'tap', retryAt: null, unsaved });
    },

    /** Gives a fresh run of tries to the chosen books whose problem can pass by itself. */
    renew(chosen: (setback: Setback) => boolean, ms: number): void {
      for (const [bookId, setback] of [...setbacks.untracked]) {
        if (setback.unsaved || !retriesItself(setback.problem) || !chosen(setback)) continue;
        retryIn(bookId, { problem: setback.problem, streak: { ...setback.streak, tries: {} } }, ms);
      }
    },
  };
}
export type Setbacks = ReturnType<typeof createSetbacks>;
