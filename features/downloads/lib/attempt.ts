import { catalogOf } from '@/features/catalog';
import { BadFileError, StorageError, TransferError, type Services } from '@/lib/services';
import { foldersOf } from './folders';
import type { Job } from './job';
import { downloadPlace, type LocalBook } from './localBook';
import { runPipeline } from './pipeline';
import { DownloadError, type Problem } from './problems';
import { NO_STREAK, planRetry } from './retryPolicy';
import type { Setbacks } from './setbacks';
import { shelfOf } from './shelf';
import { spaceNeeded, spaceOf } from './space';

const WITHHELD: Partial<Record<TransferError['fault'], Problem>> = {
  hidden: 'bad_reply',
  compressed: 'bad_range',
};

/** Only a file's own flaw makes a book corrupt. A dead engine says nothing about the file. */
function explain(error: unknown, neededBytes: number): DownloadError {
  if (error instanceof DownloadError) return error;
  if (error instanceof BadFileError) return new DownloadError(error.flaw);
  if (error instanceof TransferError) return new DownloadError(WITHHELD[error.fault] ?? 'offline');
  if (!(error instanceof StorageError)) return new DownloadError('engine_error');
  if (error.fault === 'full') return new DownloadError('no_space', { neededBytes });
  return new DownloadError(error.fault === 'unavailable' ? 'card_missing' : 'storage_error');
}

async function diagnose(services: Services, job: Job, book: LocalBook, error: unknown) {
  if (!(await shelfOf(services).probe(book.storageRoot))) return new DownloadError('card_missing');
  if (job.interruption === 'offline') return new DownloadError('offline');
  const promised = spaceOf(services).promisedTo(book.bookId);
  return explain(error, promised || spaceNeeded(book.source, job.bytesDone));
}

/** Records how far a stopped book got and why, and plans its next try. */
async function settle(services: Services, setbacks: Setbacks, job: Job, book: LocalBook, cause: unknown) {
  const shelf = shelfOf(services);
  const { bookId, source } = book;
  const size = source.sizeBytes;
  const onDisk = await foldersOf(services)
    .partialSize(downloadPlace(book))
    .catch(() => job.bytesDone);
  const bytesDone = (job.bytesDone = Math.min(onDisk, size));
  const error = await diagnose(services, job, book, cause);
  const { detail } = error;
  try {
    if (job.interruption === 'command' || job.interruption === 'requeue') {
      if (job.interruption === 'requeue') await shelf.apply(source, { type: 'requeue' });
      await shelf.apply(source, { type: 'progress', bytesDone });
      return;
    }
    const { online } = services.network.current();
    const attempt = { error, bytesDone, bytesReceived: job.bytesReceived, size, online };
    const { delayMs, ...plan } = planRetry(setbacks.get(bookId)?.streak ?? NO_STREAK, attempt, Math.random());
    if (delayMs !== null) setbacks.retryIn(bookId, plan, delayMs);
    else setbacks.set(bookId, { ...plan, awaits: detail.crowded ? 'others' : 'tap', retryAt: null });
    await shelf.apply(source, { type: 'stop', problem: plan.problem, detail, bytesDone });
  } catch {
    setbacks.markUnsaved(bookId, { bytesDone, neededBytes: detail.neededBytes });
  }
}

/** Runs a book once, as the catalog now describes it. Never rejects. */
export async function attempt(services: Services, setbacks: Setbacks, job: Job, queued: LocalBook) {
  const { bookId } = queued;
  const source = catalogOf(services).find(bookId) ?? queued.source;
  const book = await shelfOf(services)
    .apply(source, { type: 'start', source })
    .catch(() => setbacks.markUnsaved(bookId));
  if (book?.state !== 'downloading') return;
  if (source.sha256 !== queued.source.sha256) setbacks.set(bookId, undefined);
  job.bytesDone = book.bytesDone;
  try {
    await runPipeline(services, job, book, setbacks.get(bookId)?.streak ?? NO_STREAK);
    setbacks.set(bookId, undefined);
  } catch (error) {
    await settle(services, setbacks, job, book, error);
  } finally {
    spaceOf(services).release(bookId);
  }
}
