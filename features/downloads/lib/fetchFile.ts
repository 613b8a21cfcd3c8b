import { TransferError, type Services, type Verdict } from '@/lib/services';
import { foldersOf } from './folders';
import type { Job } from './job';
import { judgeReply } from './judgeReply';
import { fileOf, type Place } from './paths';
import { DownloadError } from './problems';
import { chooseRange, type ByteRange } from './ranges';
import type { Streak } from './retryPolicy';

const STALL_MS = 30_000;
/** The range in flight may finish, but not use up the half minute that the system grants. */
const HAND_OVER_MS = 10_000;
/** After this many botched ranges, the whole file is asked for instead. */
const RANGE_TRIES = 2;

interface Fetched {
  sha256?: string;
  /** All of it came in this run, from one version of the file, so fetching it again would change nothing. */
  clean: boolean;
}

interface Reply {
  sha256?: string;
  /** ETag or Last-Modified, where the host shows one. */
  version?: string;
  /** The body began the partial file. */
  first: boolean;
  ending: 'complete' | 'overlong' | 'handed_over';
}

/** One request, given up after a long silence, or when the app is about to be suspended. */
async function request(services: Services, job: Job, place: Place, asked: ByteRange): Promise<Reply> {
  const { source } = place;
  const reply: Reply = { first: false, ending: 'complete' };
  const controller = new AbortController();
  const abort = () => controller.abort();
  let failure: unknown;
  let bodyStart = asked.start;
  let counted = 0;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let handOver: typeof silence;

  function expectBytes(): void {
    clearTimeout(silence);
    if (job.inBackground) return;
    silence = setTimeout(() => {
      failure ??= new DownloadError('stalled');
      abort();
    }, STALL_MS);
  }

  const unsubscribe = services.background.subscribe(() => {
    clearTimeout(handOver);
    if (job.inBackground || !services.background.isSuspending()) return;
    handOver = setTimeout(() => {
      reply.ending = 'handed_over';
      abort();
    }, HAND_OVER_MS);
  });
  job.signal.addEventListener('abort', abort);
  expectBytes();
  try {
    const result = await services.transfer.fetchRange({
      url: source.fileUrl,
      headers: asked.headers,
      partial: fileOf(place, 'partial'),
      maxSize: source.sizeBytes,
      background: job.inBackground,
      signal: controller.signal,
      judge(head): Verdict {
        const verdict = judgeReply(head, asked, source, Date.now());
        if (verdict instanceof DownloadError) {
          failure ??= verdict;
          return { action: 'discard' };
        }
        bodyStart = verdict.action === 'append' ? asked.start - verdict.skip : 0;
        reply.first = verdict.action === 'replace' || asked.start === 0;
        reply.version = head.headers.etag ?? head.headers['last-modified'];
        return verdict;
      },
      onProgress(received) {
        if (received > counted) expectBytes();
        job.bytesReceived += received - counted;
        job.bytesDone = Math.min(bodyStart + received, source.sizeBytes);
        counted = received;
      },
    });
    reply.sha256 = result.sha256;
  } catch (error) {
    const fault = error instanceof TransferError ? error.fault : null;
    if (fault === 'overlong') reply.ending = 'overlong';
    else if (fault !== 'aborted' || reply.ending !== 'handed_over') failure ??= error;
  } finally {
    clearTimeout(silence);
    clearTimeout(handOver);
    unsubscribe();
    job.signal.removeEventListener('abort', abort);
  }
  if (failure) throw failure;
  return reply;
}

/** Brings the partial file from `job.bytesDone` to its full size. Offsets always come from the disk. */
export async function fetchFile(
  services: Services,
  job: Job,
  place: Place,
  streak: Streak,
): Promise<Fetched> {
  const size = place.source.sizeBytes;
  const shaky = job.bytesDone > 0 || streak.wastedBytes > 0;
  const nothingToLose = services.transfer.streams && job.bytesDone === 0;
  let distrustRanges = (streak.tries.bad_range ?? 0) >= (nothingToLose ? 1 : RANGE_TRIES);
  let best = distrustRanges ? 0 : job.bytesDone;
  let bytesPerSecond = 0;
  let fetched: Fetched = { clean: false };
  let version: string | undefined;

  while (job.bytesDone < size) {
    job.throwIfInterrupted();
    job.inBackground = services.background.isSuspending();
    const openEnded = services.transfer.streams || job.inBackground;
    const reach = distrustRanges ? 'whole' : openEnded ? 'rest' : 'piece';
    const asked = chooseRange({ offset: job.bytesDone, size, reach, bytesPerSecond, shaky });
    const startedAt = Date.now();
    const reply = await request(services, job, place, asked);
    job.bytesDone = await foldersOf(services).partialSize(place);

    const continued = fetched.clean && reply.version !== undefined && reply.version === version;
    fetched = { sha256: reply.sha256, clean: reply.ending === 'complete' && (reply.first || continued) };
    version = reply.version;
    if (reply.ending === 'handed_over') continue;
    if (job.bytesDone <= best)
      throw new DownloadError(reply.ending === 'overlong' ? 'file_changed' : 'bad_reply');
    bytesPerSecond = ((job.bytesDone - best) * 1000) / Math.max(1, Date.now() - startedAt);
    best = job.bytesDone;
    distrustRanges = false;
  }
  return fetched;
}
