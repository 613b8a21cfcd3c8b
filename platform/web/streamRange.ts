import {
  OPENING_BYTES,
  TransferError,
  type RangeRequest,
  type RangeResult,
  type ReplyHead,
  type Verdict,
} from '@/lib/services/transfer';
import { chunksOf } from './chunks';
import { fetchReply } from './fetchReply';
import type { Job } from './job';
import { openPartial, type PartialFile } from './partialFile';

export type StreamRequest = Pick<RangeRequest, 'url' | 'headers' | 'maxSize'> & { path: string };
export type Judge = (head: ReplyHead) => Verdict | Promise<Verdict>;

/** A browser drops unread bytes when a connection breaks, so this many are read ahead of the verdict. */
const READ_AHEAD_BYTES = 4 * 1024 * 1024;

async function* bodyOf(response: Response) {
  try {
    if (response.body) yield* chunksOf(response.body);
  } catch (error) {
    throw new TransferError('network', String(error));
  }
}

const headOf = ({ status, url, headers }: Response, early: Uint8Array[]): ReplyHead => ({
  status,
  url,
  headers: Object.fromEntries(headers),
  opening: Uint8Array.from(early.flatMap((chunk) => [...chunk.subarray(0, OPENING_BYTES)])).slice(
    0,
    OPENING_BYTES,
  ),
});

/** Streams one reply into a partial file. The request ends with the job. */
export async function streamRange(request: StreamRequest, judge: Judge, job: Job): Promise<RangeResult> {
  const { path, maxSize } = request;
  const unwanted = new AbortController();
  const signal = AbortSignal.any([job.signal, unwanted.signal]);
  const response = await fetchReply({ ...request, signal });

  const early: Uint8Array[] = [];
  let earlyBytes = 0;
  let admission: Promise<void> | undefined;
  let file: PartialFile | undefined;

  async function admit() {
    try {
      const verdict = await judge(headOf(response, early));
      if (verdict.action === 'discard') return unwanted.abort();
      file = await openPartial(path, verdict, maxSize, signal);
      early.splice(0).forEach(file.write);
    } catch (error) {
      unwanted.abort();
      throw error;
    }
  }

  async function readBody() {
    for await (const chunk of bodyOf(response)) {
      if (unwanted.signal.aborted) return;
      job.advance(chunk.length);
      if (file) {
        file.write(chunk);
        continue;
      }
      early.push(chunk.slice());
      earlyBytes += chunk.length;
      if (earlyBytes >= OPENING_BYTES) admission ??= admit();
      if (earlyBytes >= READ_AHEAD_BYTES) await admission;
    }
    await (admission ??= admit());
  }

  try {
    await readBody()
      .catch((error) => (unwanted.signal.aborted ? undefined : Promise.reject(error)))
      .finally(() => admission);
    return file ? { sha256: await file.finish() } : {};
  } finally {
    file?.close();
  }
}
