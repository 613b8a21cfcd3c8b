import { proxy } from 'comlink';
import {
  TransferError,
  type RangeRequest,
  type ReplyHead,
  type Transfer,
  type Volumes,
} from '@/lib/services';
import { failureOn, pathOf } from '../locate';
import type { FilesWorker } from './files.worker';
import { watchJob } from './job';
import { faultOf } from './opfs';
import type { WorkerCaller } from './startWorker';

export function createTransfer(volumes: Volumes, inWorker: WorkerCaller<FilesWorker>): Transfer {
  let persistence: Promise<boolean> | undefined;

  async function stream(request: RangeRequest) {
    const { url, headers, maxSize, partial } = request;
    const path = await pathOf(volumes, partial);
    const judge = proxy((head: ReplyHead) => request.judge(head));
    const { failure, ...result } = await watchJob(request, (watcher) =>
      inWorker((worker) => worker.fetchRange({ url, headers, maxSize, path }, judge, watcher)),
    ).catch(failureOn(volumes, partial, faultOf));
    if (failure) throw new TransferError(failure.fault, failure.message);
    return result;
  }

  return {
    streams: true,
    fetchRange(request) {
      // Without this a browser that is short of space may evict the books.
      persistence ??= navigator.storage.persist();
      return stream(request).catch((error) => {
        throw request.signal.aborted ? new TransferError('aborted') : error;
      });
    },
  };
}
