import { setImmediate as drainPromises } from 'node:timers/promises';

const EPOCH = Date.UTC(2026, 8, 1);

/** Starts virtual time afresh, with seeded jitter. */
export function resetClock(): void {
  jest.useFakeTimers({ now: EPOCH, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  Math.random = seeded(1);
}

export function seeded(seed: number): () => number {
  let state = (seed % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Lets virtual time pass, ending early once `done` holds. `done` is asked after every timer. */
export async function pass(ms: number, done = () => false): Promise<void> {
  let over = false;
  const end = setTimeout(() => (over = true), ms);
  for (await drainPromises(); !done() && !over; await drainPromises()) jest.advanceTimersToNextTimer();
  clearTimeout(end);
}

export async function until(condition: () => boolean, withinMs = 600_000): Promise<void> {
  await pass(withinMs, condition);
  if (!condition()) throw new Error(`Not within ${withinMs} ms: ${condition}`);
}

/** Awaits work that needs time to pass. */
export async function finish<T>(work: Promise<T>): Promise<T> {
  let settled = false;
  work.finally(() => (settled = true)).catch(() => {});
  await until(() => settled);
  return work;
}

/** Ends a killed app's timers. */
export async function dropTimers(): Promise<void> {
  await drainPromises();
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** Ends early when the signal aborts. */
export function sleep(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) return resolve();
    const wake = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal?.addEventListener('abort', wake);
  });
}
