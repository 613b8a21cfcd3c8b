import { observablePrimitive } from '@legendapp/state';
import { MB } from '@/lib/i18n';
import type { Capture, RecordingMode, Scene, Services } from '@/lib/services';
import { LIMIT_SEC, type FinishedTake, type Take, type Takes } from './takes';

export const MIN_FREE_BYTES = 100 * MB;
const CHECK_EVERY_MS = 500;

export type StopReason = 'asked' | 'limit' | 'low_space' | 'interrupted' | 'left_book';

/** A stop reason as the outcome means that the recording was saved to notes unasked. */
export type Outcome = Exclude<StopReason, 'asked'> | 'offered' | 'no_space' | 'cancelled' | 'empty';

type Phase = 'idle' | 'starting' | 'recording' | 'stopping';

export interface Lesson extends Pick<Take, 'id' | 'book' | 'page' | 'title'> {
  mode: RecordingMode;
  scene: Scene;
  /** The lesson's page with its ink as it is now; null while another page is open. */
  picture(): Promise<Uint8Array | null>;
}

export interface Clock {
  /** Milliseconds that only ever go forward. */
  now(): number;
  wait(ms: number): Promise<void>;
}

/** Records one lesson at a time and decides when it must stop. Its getters are tracked by Legend State. */
export function createStudio(
  { recorder, volumes }: Pick<Services, 'recorder' | 'volumes'>,
  takes: Takes,
  clock: Clock,
) {
  const phase$ = observablePrimitive<Phase>('idle');
  const elapsedSec$ = observablePrimitive(0);
  let requested: StopReason | undefined;
  // Timers halt when the app leaves the screen, so a request must not wait for the next check.
  let wake = () => {};

  async function isLowOnSpace(): Promise<boolean> {
    const mounted = await volumes.list();
    return mounted.some(({ root, freeBytes }) => root === 'internal' && freeBytes < MIN_FREE_BYTES);
  }

  async function reasonToStop(capture: Capture): Promise<StopReason | undefined> {
    if (elapsedSec$.peek() >= LIMIT_SEC) return 'limit';
    if (await isLowOnSpace()) return 'low_space';
    return capture.isInterrupted() ? 'interrupted' : requested;
  }

  async function watch(capture: Capture): Promise<StopReason> {
    const startedAt = clock.now();
    for (;;) {
      await Promise.race([clock.wait(CHECK_EVERY_MS), new Promise<void>((resolve) => (wake = resolve))]);
      elapsedSec$.set(Math.min(LIMIT_SEC, (clock.now() - startedAt) / 1000));
      const reason = requested ?? (await reasonToStop(capture));
      if (reason) return reason;
    }
  }

  /** A lesson is worth keeping without its picture. */
  async function takePicture(take: Take, lesson: Lesson): Promise<void> {
    await lesson
      .picture()
      .then((png) => png && takes.setPicture(take, png))
      .catch(console.warn);
  }

  async function handOver(take: FinishedTake, reason: StopReason): Promise<Outcome> {
    if (reason !== 'asked' && (await takes.keep(take).then(() => true, console.warn))) return reason;
    takes.offer(take);
    return 'offered';
  }

  async function run(lesson: Lesson): Promise<Outcome> {
    if (await isLowOnSpace()) return 'no_space';
    const { id, book, page, title, mode, scene } = lesson;
    const format = { hasVideo: mode === 'video', extension: recorder.extensionOf(mode) };
    const take: Take = { id, book, page, title, ...format, startedAt: Date.now(), durationSec: null };
    const file = await takes.open(take);
    let capture: Capture | null = null;
    try {
      await takePicture(take, lesson);
      if (!requested) capture = await recorder.start(mode, file, scene);
    } finally {
      if (!capture) await takes.discard(take);
    }
    if (!capture) return 'cancelled';

    phase$.set('recording');
    const reason = requested ?? (await watch(capture).catch((): StopReason => 'interrupted'));
    phase$.set('stopping');
    // Even a recorder that fails here may have left something to play.
    await capture.stop().catch(console.warn);
    // A voice note shows the ink drawn while speaking, but nothing renders once the app is off screen.
    if (mode === 'voice' && reason !== 'interrupted') await takePicture(take, lesson);
    const finished = await takes.finish(take, elapsedSec$.peek());
    return finished ? handOver(finished, reason) : 'empty';
  }

  return {
    /** Settles when the recording is over. Rejects when it could not start. */
    async record(lesson: Lesson): Promise<Outcome> {
      if (phase$.peek() !== 'idle') return 'cancelled';
      requested = undefined;
      elapsedSec$.set(0);
      phase$.set('starting');
      return run(lesson).finally(() => phase$.set('idle'));
    },
    stop(reason: StopReason): void {
      requested ??= reason;
      wake();
    },
    phase: (): Phase => phase$.get(),
    elapsedSec: (): number => Math.floor(elapsedSec$.get()),
  };
}
