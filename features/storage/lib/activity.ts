import type { WorkOptions } from '@/lib/services';
import { createTracked } from '@/lib/tracked';

const TICK_MS = 200;

export interface WorkProgress {
  /** The book being worked on. */
  title: string | null;
  booksDone: number;
  booksTotal: number;
  bytesDone: number;
  bytesTotal: number;
}

export interface Step {
  title: string;
  bytes: number;
  run(options: WorkOptions): Promise<unknown>;
}

export const totalBytes = (items: readonly { bytes: number }[]): number =>
  items.reduce((sum, { bytes }) => sum + bytes, 0);

const BEGINNING: WorkProgress = { title: null, booksDone: 0, booksTotal: 0, bytesDone: 0, bytesTotal: 0 };

/** Long work over books that outlives its screen: one run at a time, with tracked progress and a cancel. */
export function createActivity<Result>() {
  const progress = createTracked<WorkProgress | null>(null);
  let controller = new AbortController();
  let current: Promise<Result> | null = null;

  function throwIfCancelled(): void {
    if (controller.signal.aborted) throw new Error('Cancelled.');
  }

  return {
    /** Null when nothing is running. */
    progress: progress.get,
    cancel: (): void => controller.abort(),
    isCancelled: (): boolean => controller.signal.aborted,

    /** A call made while the work is running joins it. */
    begin(work: () => Promise<Result>): Promise<Result> {
      if (current) return current;
      controller = new AbortController();
      progress.set(BEGINNING);
      return (current = work().finally(() => {
        current = null;
        progress.set(null);
      }));
    },

    async runSteps(steps: readonly Step[]): Promise<void> {
      const totals = { booksTotal: steps.length, bytesTotal: totalBytes(steps) };
      let bytesBefore = 0;
      for (const [booksDone, { title, bytes, run }] of steps.entries()) {
        throwIfCancelled();
        let shownAt = 0;
        const onProgress = (done: number) => {
          if (Math.abs(Date.now() - shownAt) < TICK_MS) return;
          shownAt = Date.now();
          progress.set({ ...totals, title, booksDone, bytesDone: Math.round(bytesBefore + done) });
        };
        onProgress(0);
        await run({ signal: controller.signal, onProgress });
        bytesBefore += bytes;
      }
      throwIfCancelled();
      progress.set({ ...totals, title: null, booksDone: steps.length, bytesDone: bytesBefore });
    },
  };
}
