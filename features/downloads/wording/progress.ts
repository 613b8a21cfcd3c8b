import { formatBytes, joinFacts } from '@/lib/i18n';
import type { ProgressNotice } from '@/lib/services';
import type { QueueState, QueueSummary } from '../lib';
import { bookText } from '../strings/book';
import { listText } from '../strings/list';

/** Rounds down, so that 100 means finished. */
export const percentOf = (done: number, total: number): number => Math.floor((100 * done) / total) || 0;

/** A size that no line break parts from its unit. */
export const wholeSize = (bytes: number): string => formatBytes(bytes).replace(' ', '\u00A0');

function duration(seconds: number): string {
  if (seconds < 60) return bookText('seconds', { amount: seconds });
  const minutes = Math.round(seconds / 60);
  return minutes < 90
    ? bookText('minutes', { amount: minutes })
    : bookText('hours', { amount: Math.round(minutes / 60) });
}

export const timeLeft = (seconds: number | null): string | null =>
  seconds ? bookText('timeLeft', { time: duration(seconds) }) : null;

export const nextTry = (seconds: number): string =>
  seconds > 0 ? bookText('retryIn', { time: duration(seconds) }) : bookText('retrySoon');

type Flow = Pick<QueueSummary, 'bytesDone' | 'bytesTotal' | 'bytesPerSecond'>;

/** Such as "4.8 MB of 12 MB · 1.2 MB/s". */
export function amountAndSpeed({ bytesDone, bytesTotal, bytesPerSecond }: Flow): string {
  return joinFacts(
    bookText('amount', { done: formatBytes(bytesDone), total: formatBytes(bytesTotal) }),
    bytesPerSecond > 0 && bookText('speed', { size: formatBytes(bytesPerSecond) }),
  );
}

/** What an unfinished queue is doing, or waiting for. */
export function queueHeadline({ active, running, paused }: QueueSummary, state: QueueState): string {
  if (active === 0) return listText('paused', { count: paused });
  return state === 'queued' || running > 0 ? listText('downloading', { count: active }) : bookText(state);
}

/** The system notification. Null once nothing is left to fetch: off screen, what remains only waits. */
export function noticeOf(summary: QueueSummary, state: QueueState): ProgressNotice | null {
  if (summary.active === summary.arrived) return null;
  const percent = percentOf(summary.bytesDone, summary.bytesTotal);
  const amount = listText('percentOf', { percent, total: formatBytes(summary.bytesTotal) });
  return {
    title: queueHeadline(summary, state),
    detail: joinFacts(amount, timeLeft(summary.secondsLeft)),
    progress: percent / 100,
  };
}
