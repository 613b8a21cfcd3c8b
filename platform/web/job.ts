import { proxy, releaseProxy, type Remote } from 'comlink';
import type { WorkOptions } from '@/lib/services/files';

const REPORT_MS = 100;

/** `WorkOptions` in a form that a worker can call. */
export interface Watcher {
  whenAborted(): Promise<void>;
  report(bytesDone: number): void;
}

export interface Job {
  signal: AbortSignal;
  advance(bytes: number): void;
}

/** The page's side of a long job. */
export async function watchJob<T>(options: WorkOptions, run: (watcher: Watcher) => Promise<T>): Promise<T> {
  const { signal, onProgress } = options;
  signal?.throwIfAborted();
  const over = new AbortController();
  const aborted = new Promise<void>((resolve) =>
    signal?.addEventListener('abort', () => resolve(), { signal: over.signal }),
  );
  const watcher: Watcher = { whenAborted: () => aborted, report: (bytes) => void onProgress?.(bytes) };
  return run(proxy(watcher)).finally(() => over.abort());
}

/** The worker's side. Progress is batched, and the last of it arrives before the result. */
export async function runJob<T>(watcher: Watcher, work: (job: Job) => Promise<T>): Promise<T> {
  const page = watcher as Remote<Watcher>;
  const stop = new AbortController();
  void page.whenAborted().then(() => stop.abort());

  let done = 0;
  let reported = 0;
  const report = async () => {
    if (done > reported) await page.report((reported = done));
  };
  const timer = setInterval(report, REPORT_MS);
  try {
    return await work({ signal: stop.signal, advance: (bytes) => (done += bytes) });
  } finally {
    stop.abort();
    clearInterval(timer);
    await report();
    page[releaseProxy]();
  }
}
