import { catalogOf } from '@/features/catalog';
import type { Services } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { fetchFile } from './fetchFile';
import { foldersOf } from './folders';
import { findInstalled, install } from './install';
import { checkCopy } from './integrity';
import type { Job } from './job';
import { downloadPlace, type Copy, type LocalBook } from './localBook';
import { fileOf, folderOf, inside, type Place } from './paths';
import { DownloadError, type Problem } from './problems';
import type { Streak } from './retryPolicy';
import { shelfOf } from './shelf';
import { MAX_BOOK_BYTES, spaceNeeded, spaceOf } from './space';

/** How often one download follows the catalog to another file before it waits for a tap. */
const MAX_RESTARTS = 3;
const SIGNS_OF_REPLACEMENT: readonly Problem[] = ['hash_mismatch', 'file_changed', 'bad_range'];
const RECENT_SYNC_MS = 10 * 60 * 1000;

/** Clears what a killed run left beside the partial file, and an oversized partial. Returns the bytes kept. */
async function keepOnlyPartial({ files }: Services, place: Place): Promise<number> {
  const work = fileOf(place, 'work');
  let kept = 0;
  for (const { name, size } of await files.list(work)) {
    const file = inside(work, name);
    if (file.path === fileOf(place, 'partial').path && size <= place.source.sizeBytes) kept = size;
    else await files.remove(file);
  }
  return kept;
}

/** Fetches and hashes the file. False means that a file pieced together was wrong, and is worth one more go. */
async function fetchChecked(services: Services, job: Job, book: LocalBook, streak: Streak): Promise<boolean> {
  const { source } = book;
  const place = downloadPlace(book);
  const partial = fileOf(place, 'partial');
  job.bytesDone = await keepOnlyPartial(services, place);
  if (job.bytesDone < source.sizeBytes) {
    await spaceOf(services).reserve(source.id, place.root, () => spaceNeeded(source, job.bytesDone));
  }
  services.pdf.warmUp();
  const fetched = await fetchFile(services, job, place, streak);
  job.throwIfInterrupted();
  job.enter('checking');
  const sha256 = fetched.sha256 ?? (await services.files.sha256(partial, { signal: job.signal }));
  if (sha256 === source.sha256) return true;
  await services.files.remove(partial);
  job.bytesDone = 0;
  if (fetched.clean || book.restarts > 0) throw new DownloadError('hash_mismatch');
  return false;
}

/** Whether a fresh catalog explains the problem: the host now has another file for this book. */
async function wasReplaced(services: Services, { source, restarts }: LocalBook, problem: Problem) {
  const sinceSync = Date.now() - Date.parse(settingsOf(services).get().lastCatalogSync ?? '');
  // A host that has lost all its files must not be asked for the catalog once for each.
  const mayHaveMoved = problem === 'not_found' && !(Math.abs(sinceSync) < RECENT_SYNC_MS);
  if (restarts >= MAX_RESTARTS || !(mayHaveMoved || SIGNS_OF_REPLACEMENT.includes(problem))) return false;
  const catalog = catalogOf(services);
  await catalog.sync();
  const latest = catalog.find(source.id) ?? source;
  return (['sha256', 'sizeBytes', 'fileUrl'] as const).some((field) => latest[field] !== source[field]);
}

async function record(services: Services, place: Place, copy: Copy): Promise<void> {
  const shelf = shelfOf(services);
  // The archive goes first: the manifest already vouches for the book, and a full disk gains room.
  await foldersOf(services).tidy(folderOf(place));
  shelf.setLoss(folderOf(place), undefined);
  await shelf.apply(place.source, { type: 'install', copy, at: new Date().toISOString() });
  // Takes an unpacked PDF's hash for later checks. Failing that, the next scan does.
  if (!copy.sha256) void checkCopy(services, copy).catch(() => undefined);
}

/** Takes a started book to ready, or leaves it to begin again. Rejects with whatever stopped it. */
export async function runPipeline(services: Services, job: Job, book: LocalBook, streak: Streak) {
  if (book.source.sizeBytes > MAX_BOOK_BYTES) throw new DownloadError('too_large');
  const shelf = shelfOf(services);
  const place = downloadPlace(book);
  // What the book gave up goes first: it frees space, and may lie in this very folder.
  await shelf.clear(book.source, folderOf(place));
  await foldersOf(services).inTurn(folderOf(place), async () => {
    job.throwIfInterrupted();
    const installed = await findInstalled(services, job, place);
    if (installed) return record(services, place, installed);

    const isRight = await fetchChecked(services, job, book, streak).catch(async (error: unknown) => {
      if (error instanceof DownloadError && (await wasReplaced(services, book, error.problem))) return false;
      throw error;
    });
    if (isRight) await record(services, place, await install(services, job, place));
    else await shelf.apply(book.source, { type: 'restart' });
  });
}
