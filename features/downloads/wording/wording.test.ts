import { i18n } from '@/lib/i18n';
import { PROBLEMS } from '../lib/problems';
import { causeOf, explain } from './problem';
import { nextTry, noticeOf, percentOf, timeLeft } from './progress';

const BUSY = {
  active: 2,
  running: 2,
  arrived: 0,
  paused: 0,
  bytesDone: 12e6,
  bytesTotal: 48e6,
  secondsLeft: 40,
};

afterEach(() => i18n.changeLanguage('en'));

test.each(['en', 'ar'])('each problem has a cause of its own in %s', async (language) => {
  await i18n.changeLanguage(language);
  expect(new Set(PROBLEMS.map((problem) => causeOf(problem))).size).toBe(PROBLEMS.length);
  for (const problem of PROBLEMS) expect(explain(problem, {})).not.toMatch(/[_{]/);
});

test('the space asked for is enough', () => {
  expect(causeOf('no_space', { neededBytes: 22_000_001 })).toBe('Not enough space (need 23 MB)');
  expect(causeOf('no_space', { neededBytes: 3300 })).toBe('Not enough space (need 1 MB)');
});

test('100% means finished', () => {
  expect([percentOf(0, 0), percentOf(999, 1000), percentOf(1000, 1000)]).toEqual([0, 99, 100]);
});

test('times are as coarse as their estimate', () => {
  expect([null, 0, 59, 61, 7300].map(timeLeft)).toEqual([null, null, '59 s left', '1 min left', '2 h left']);
  expect([8, 0].map(nextTry)).toEqual(['Next try in 8 s', 'Next try soon']);
});

test('the notification says what the queue does or waits for, and ends with its work', () => {
  expect(noticeOf(BUSY, 'queued')).toEqual({
    title: 'Downloading 2 books',
    detail: '25% of 48 MB · 40 s left',
    progress: 0.25,
  });
  expect(noticeOf({ ...BUSY, running: 0 }, 'waiting_wifi').title).toBe('Waiting for Wi-Fi');
  expect(noticeOf({ ...BUSY, active: 0, running: 0, paused: 2 }, 'queued')).toBeNull();
  expect(noticeOf({ ...BUSY, arrived: 1 }, 'queued')).not.toBeNull();
  expect(noticeOf({ ...BUSY, arrived: 2 }, 'queued')).toBeNull();
});
