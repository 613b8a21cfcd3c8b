import { DownloadError } from './problems';
import { NO_STREAK, planRetry } from './retryPolicy';

const failure = (problem, { detail, ...attempt } = {}) => ({
  ...{ error: new DownloadError(problem, detail), bytesDone: 0, bytesReceived: 0, size: 100, online: true },
  ...attempt,
});

/** The wait after each failure, in seconds. */
function waits(attempts, random = 0) {
  let streak = NO_STREAK;
  return attempts.map((attempt) => {
    const plan = planRetry(streak, attempt, random);
    streak = plan.streak;
    return plan.delayMs && plan.delayMs / 1000;
  });
}

const times = (count: number, attempt) => Array(count).fill(attempt);
const BUSY = failure('server_busy');

test('backs off with jitter, and then gives up', () => {
  expect(waits(times(6, BUSY))).toEqual([2, 4, 8, 16, 30, null]);
  expect(waits(times(2, BUSY), 1)).toEqual([2.4, 4.8]);
});

test('starts afresh after progress, but not after the same bytes again', () => {
  expect(waits([BUSY, BUSY, ...times(2, failure('server_busy', { bytesDone: 1 }))])).toEqual([2, 4, 2, 4]);
});

test('gives each problem its own tries', () => {
  expect(waits([...times(5, BUSY), failure('file_changed')]).at(-1)).toBe(2);
});

test('honours Retry-After for up to an hour', () => {
  const told = (retryAfterMs) => failure('server_busy', { detail: { retryAfterMs } });
  expect(waits([told(1), told(90_000), told(1e12)])).toEqual([2, 90, 3600]);
});

test('never gives up while offline', () => {
  expect(new Set(waits(times(200, failure('offline', { online: false }))))).toEqual(new Set([30]));
});

test('blames the connection for a lasting failure only while the device is offline', () => {
  const first = planRetry(NO_STREAK, failure('offline'), 0);
  const again = (online) => planRetry(first.streak, failure('offline', { online }), 0).problem;
  expect([first.problem, again(true), again(false)]).toEqual(['offline', 'stalled', 'offline']);
});

test('stops paying for cut replies that add nothing', () => {
  expect(waits(times(5, failure('offline', { bytesReceived: 50 })))).toEqual([5, 5, 8, 16, null]);
});
