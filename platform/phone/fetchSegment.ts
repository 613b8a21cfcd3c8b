import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { TransferError, type RangeRequest, type ReplyHead } from '@/lib/services';
import { disk } from './disk';
import { toStrictUrl, toUri } from './uris';

/** An error page can be longer than a small book, and must still reach the judge. */
const SLACK_BYTES = 1_000_000;
const CANCEL_WAIT_MS = 2000;

type Head = Pick<ReplyHead, 'status' | 'headers'>;

interface Arrival {
  /** What is known of the body in the segment file. Absent when that file must not be used. */
  head?: Head;
  failure?: Error;
}

const inLowerCase = (headers: Record<string, string>) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

/**
 * Downloads one reply into a file of its own. The library writes any body, error pages included, and its
 * own resuming appends a whole file to half of one, so it never sees the partial file.
 */
export function fetchSegment(request: RangeRequest, segment: string): Promise<Arrival> {
  const { url, headers, maxSize, background, signal } = request;
  if (signal.aborted) return Promise.resolve({ failure: new TransferError('aborted') });

  return new Promise((resolve) => {
    let cutHead: Head | undefined;
    let stopped: TransferError | undefined;
    let deadline: ReturnType<typeof setTimeout> | undefined;

    const options = {
      // iOS would invite gzip for a range too, and offsets would no longer match the host's.
      headers: 'Range' in headers ? { ...headers, 'Accept-Encoding': 'identity' } : headers,
      sessionType: background ? FileSystemSessionType.BACKGROUND : FileSystemSessionType.FOREGROUND,
    };
    const task = createDownloadResumable(toStrictUrl(url), toUri(segment), options, (progress) => {
      const { totalBytesWritten: received, totalBytesExpectedToWrite: length } = progress;
      cutHead = { status: null, headers: length < 0 ? {} : { 'content-length': String(length) } };
      if (received > maxSize + SLACK_BYTES) stop('overlong');
      else request.onProgress(received);
    });

    /** Also the only way to drop the task's listener. If it fails, the deadline ends the wait. */
    const cancel = () => void task.cancelAsync().catch(() => {});
    const abort = () => stop('aborted');

    function stop(fault: TransferError['fault']) {
      stopped ??= new TransferError(fault);
      deadline ??= setTimeout(() => finish({ failure: stopped }), CANCEL_WAIT_MS);
      cancel();
    }

    function finish(arrival: Arrival) {
      clearTimeout(deadline);
      signal.removeEventListener('abort', abort);
      if (!stopped) cancel();
      resolve(arrival);
    }

    function fail(error: Error) {
      const cause = disk.faultOf(error) === 'full' ? error : new TransferError('network', error.message);
      finish({ head: cutHead, failure: stopped ?? cause });
    }

    signal.addEventListener('abort', abort);
    task.downloadAsync().then((reply) => {
      if (reply)
        finish({ head: { status: reply.status, headers: inLowerCase(reply.headers) }, failure: stopped });
      else fail(new Error('Cancelled'));
    }, fail);
  });
}
