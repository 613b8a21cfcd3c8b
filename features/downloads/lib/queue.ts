import { observablePrimitive, observe } from '@legendapp/state';
import { perApp } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { createTracked, createTrackedMap } from '@/lib/tracked';
import { attempt } from './attempt';
import type { QueueState } from './bookView';
import { Job, type Progress } from './job';
import type { LocalBook } from './localBook';
import { isConnectionProblem, OFFLINE_PROBE_MS, RECONNECT_MS } from './retryPolicy';
import { MAX_TRANSFERS, pickNext } from './schedule';
import { createSetbacks } from './setbacks';
import { shelfOf } from './shelf';
import { createSteady } from './steady';
import { createSummariser, type QueueSummary } from './summary';

/** Runs the books that the records ask for, two transfers at a time and one job for each book. */
export const queueOf = perApp((services) => {
  const { network } = services;
  const shelf = shelfOf(services);
  const settings = settingsOf(services);
  const running = new Map<string, { job: Job; ended: Promise<void> }>();
  const progress = createTrackedMap<Progress>();
  const setbacks = createSetbacks(wake);
  const tapped = new Set<string>();
  const online$ = observablePrimitive(true);
  const metered$ = observablePrimitive(false);
  const holds$ = observablePrimitive(0);
  const summarise = createSummariser(progress.untracked, setbacks.untracked);
  const steadySummary = createSteady<QueueSummary>();
  const summary = createTracked(summarise([]));
  let started = false;
  let awake = false;

  const needsWifi = () => settings.get().wifiOnly && metered$.get();
  const transferring = () => [...running.values()].filter(({ job }) => job.phase === 'downloading');

  /** Changes that come together share one pass. */
  function wake(): void {
    if (awake) return;
    awake = true;
    void Promise.resolve().then(() => {
      awake = false;
      if (started) reconcile();
      summary.set(steadySummary('', summarise(shelf.all())));
    });
  }

  function reconcile(): void {
    if (needsWifi()) for (const { job } of transferring()) job.interrupt('requeue');
    const transfers = transferring().length;
    const open = transfers < MAX_TRANSFERS && holds$.peek() === 0 && !needsWifi();
    const idle = (open ? shelf.all() : [])
      .filter((book) => !running.has(book.bookId) && shelf.isMounted(book.storageRoot))
      .map((book) => ({
        book,
        setback: setbacks.untracked.get(book.bookId),
        tapped: tapped.has(book.bookId),
      }));
    for (const bookId of tapped) if (!running.has(bookId)) tapped.delete(bookId);
    for (const { book } of pickNext(idle, { jobs: running.size, transfers })) run(book);
  }

  function run(book: LocalBook): void {
    const job = new Job(book.bytesDone, (latest) => {
      progress.set(book.bookId, latest);
      wake();
    });
    const ended = attempt(services, setbacks, job, book).finally(() => {
      running.delete(book.bookId);
      job.end();
    });
    running.set(book.bookId, { job, ended });
  }

  function followConnection(): void {
    const { online, metered } = network.current();
    online$.set(online);
    metered$.set(metered);
    if (online) {
      setbacks.renew(({ problem, awaits }) => isConnectionProblem(problem) || awaits === 'tap', RECONNECT_MS);
      return;
    }
    setbacks.renew(({ problem }) => isConnectionProblem(problem), OFFLINE_PROBE_MS);
    for (const { job } of transferring()) if (!job.inBackground) job.interrupt('offline');
  }

  async function followCard(): Promise<void> {
    if (await shelf.probe('external')) return setbacks.renew(({ problem }) => problem === 'card_missing', 0);
    for (const [bookId, { job }] of running) {
      if (shelf.get(bookId)?.storageRoot === 'external') job.interrupt('requeue');
    }
  }

  return {
    setbacks,
    progress,
    summary: summary.get,

    state(): QueueState {
      if (holds$.get() > 0) return 'waiting_move';
      if (needsWifi()) return 'waiting_wifi';
      return online$.get() ? 'queued' : 'waiting_connection';
    },

    start(): void {
      started = true;
      network.subscribe(followConnection);
      followConnection();
      services.volumes.subscribe(() => void followCard());
      observe(() => [shelf.all(), shelf.isMounted('external'), needsWifi()], wake);
    },

    interrupt: (bookId: string): void => running.get(bookId)?.job.interrupt('command'),
    ended: async (bookId: string): Promise<void> => running.get(bookId)?.ended,

    /** Tries the book at once if a slot is free, whatever the connection seems to be. */
    hurry(bookId: string): void {
      tapped.add(bookId);
      wake();
    },

    /** Stops every job for as long as `task` takes. The books then carry on where they were. */
    async whileHeld<T>(task: () => Promise<T>): Promise<T> {
      holds$.set((holds) => holds + 1);
      try {
        for (const { job } of running.values()) job.interrupt('requeue');
        await Promise.all([...running.values()].map(({ ended }) => ended));
        return await task();
      } finally {
        holds$.set((holds) => holds - 1);
        wake();
      }
    },
  };
});
