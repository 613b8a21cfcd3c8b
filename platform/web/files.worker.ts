import { expose } from 'comlink';
import { TransferError, type RangeResult } from '@/lib/services/transfer';
import { chunksOf } from './chunks';
import { digest } from './digest';
import { runJob, type Watcher } from './job';
import { fileAt, openExclusive, writeAt, type SyncHandle } from './opfs';
import { streamRange, type Judge, type StreamRequest } from './streamRange';

/** An error loses its class between threads, so a transfer's fault comes back as a value. */
type RangeOutcome = RangeResult & { failure?: Pick<TransferError, 'fault' | 'message'> };

const streamOf = async (path: string) => (await (await fileAt(path)).getFile()).stream();

async function writeTo(path: string, work: (handle: SyncHandle) => Promise<void> | void) {
  const handle = await openExclusive(path);
  try {
    await work(handle);
  } finally {
    handle.close();
  }
}

const api = {
  append: (path: string, bytes: Uint8Array) =>
    writeTo(path, (handle) => writeAt(handle, bytes, handle.getSize())),

  copy: (from: string, to: string, watcher: Watcher) =>
    runJob(watcher, async ({ signal, advance }) => {
      const source = await streamOf(from);
      await writeTo(to, async (handle) => {
        handle.truncate(0);
        for await (const chunk of chunksOf(source)) {
          signal.throwIfAborted();
          writeAt(handle, chunk, handle.getSize());
          advance(chunk.length);
        }
        // The original may be deleted next.
        handle.flush();
      });
    }),

  sha256: (path: string, watcher: Watcher) =>
    runJob(watcher, async ({ signal, advance }) => {
      const chunks = chunksOf(await streamOf(path));
      return digest(async (space) => {
        signal.throwIfAborted();
        const { done, value } = await chunks.next();
        if (done) return;
        space.set(value);
        advance(value.length);
        return space.subarray(0, value.length);
      }).finally(() => chunks.return());
    }),

  fetchRange: (request: StreamRequest, judge: Judge, watcher: Watcher): Promise<RangeOutcome> =>
    runJob(watcher, (job) => streamRange(request, judge, job)).catch((error: Error) => {
      if (!(error instanceof TransferError)) throw error;
      return { failure: { fault: error.fault, message: error.message } };
    }),
};

export type FilesWorker = typeof api;
expose(api);
