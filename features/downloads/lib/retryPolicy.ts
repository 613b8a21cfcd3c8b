import type { DownloadError, Problem } from './problems';

const BACKOFF_SECONDS = [2, 4, 8, 16];
const LONGEST_BACKOFF_MS = 30_000;
const JITTER = 0.2;
const LONGEST_RETRY_AFTER_MS = 60 * 60 * 1000;
/** Lets a connection settle, and leaves time to see the pause and tap Resume. */
export const RECONNECT_MS = 5000;
/** The system may be wrong about being offline, so a waiting book looks for itself now and then. */
export const OFFLINE_PROBE_MS = 30_000;

/** How often each problem is tried again with no progress in between. The others wait for a tap. */
const RETRIES: Partial<Record<Problem, number>> = {
  offline: 60,
  stalled: 30,
  card_missing: 5,
  server_busy: 5,
  web_page: 5,
  bad_range: 5,
  bad_reply: 5,
  engine_error: 5,
  file_changed: 2,
  insecure_redirect: 2,
  storage_error: 2,
};

export const retriesItself = (problem: Problem | null): boolean => problem !== null && problem in RETRIES;

export const isConnectionProblem = (problem: Problem | null): boolean =>
  problem === 'offline' || problem === 'stalled';

/** A book's failures since it last made progress. */
export interface Streak {
  tries: Partial<Record<Problem, number>>;
  /** The largest the partial file has been. Fetching the same bytes again is not progress. */
  bestBytes: number;
  wastedBytes: number;
}

interface Attempt {
  error: DownloadError;
  bytesDone: number;
  bytesReceived: number;
  size: number;
  online: boolean;
}

interface RetryPlan {
  problem: Problem;
  streak: Streak;
  /** Null when the book waits for a tap or a new connection. */
  delayMs: number | null;
}

export const NO_STREAK: Streak = { tries: {}, bestBytes: 0, wastedBytes: 0 };

/** `random` is from 0 to 1. */
export function planRetry(earlier: Streak, attempt: Attempt, random: number): RetryPlan {
  const { problem, detail } = attempt.error;
  const carried =
    attempt.bytesDone > earlier.bestBytes
      ? { ...NO_STREAK, bestBytes: attempt.bytesDone }
      : { ...earlier, wastedBytes: earlier.wastedBytes + attempt.bytesReceived };
  const cut = isConnectionProblem(problem);
  if (cut && !attempt.online) return { problem, streak: carried, delayMs: OFFLINE_PROBE_MS };

  const tries = (carried.tries[problem] ?? 0) + 1;
  const streak = { ...carried, tries: { ...carried.tries, [problem]: tries } };
  const burnsData = cut && tries > BACKOFF_SECONDS.length && streak.wastedBytes > attempt.size;
  if (burnsData) return { problem: 'bad_reply', streak, delayMs: null };
  // With the device connected, a host that stays out of reach is not a lost connection.
  const named = cut && tries > 1 ? 'stalled' : problem;
  if (tries > (RETRIES[problem] ?? 0)) return { problem: named, streak, delayMs: null };

  const seconds = BACKOFF_SECONDS[tries - 1];
  const backoff = (seconds ? seconds * 1000 : LONGEST_BACKOFF_MS) * (1 + JITTER * random);
  const least = cut ? RECONNECT_MS : Math.min(detail.retryAfterMs ?? 0, LONGEST_RETRY_AFTER_MS);
  return { problem: named, streak, delayMs: Math.round(Math.max(backoff, least)) };
}
