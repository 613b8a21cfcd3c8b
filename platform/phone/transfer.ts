import { FileMode } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import {
  OPENING_BYTES,
  TransferError,
  type RangeRequest,
  type Transfer,
  type Verdict,
  type Volumes,
} from '@/lib/services';
import { failureOn, pathOf } from '../locate';
import { appendFile, disk, makeParent, sizeOf, withHandle } from './disk';
import { fetchSegment } from './fetchSegment';

let segmentCount = 0;

/** Each segment has a new name, so that a download that would not stop can spoil no other. */
async function withSegment(partial: string, work: (segment: string) => Promise<void>): Promise<void> {
  const segment = `${partial}.${++segmentCount}.segment`;
  await work(segment).finally(() => disk.remove(segment));
}

/** Moves as much of a body into the partial file as the verdict and the size limit allow. */
async function admit(body: string, partial: string, verdict: Verdict, maxSize: number): Promise<void> {
  if (verdict.action === 'discard') return;
  const [kept, start] = verdict.action === 'append' ? [await sizeOf(partial), verdict.skip] : [0, 0];
  const length = await sizeOf(body);
  const end = Math.min(length, start + Math.max(0, maxSize - kept));
  const add = (file: string) => (kept > 0 ? appendFile(file, partial) : disk.rename(file, partial));

  if (start === 0 && end === length) await add(body);
  else if (start < end) {
    await withSegment(partial, (wanted) => BlobUtil.fs.slice(body, wanted, start, end).then(add));
  }
  if (end < length) throw new TransferError('overlong');
}

async function download(request: RangeRequest, partial: string): Promise<void> {
  await makeParent(partial);
  await withSegment(partial, async (segment) => {
    const { head, failure } = await fetchSegment(request, segment);
    // iOS hands over no part of a body that was cut.
    if (head && (!failure || (await sizeOf(segment)) >= OPENING_BYTES)) {
      const opening = withHandle(segment, FileMode.ReadOnly, (handle) => handle.readBytes(OPENING_BYTES));
      await admit(segment, partial, request.judge({ ...head, url: request.url, opening }), request.maxSize);
    }
    if (failure) throw failure;
  });
}

export const createTransfer = (volumes: Volumes): Transfer => ({
  streams: false,
  async fetchRange(request) {
    const partial = await pathOf(volumes, request.partial);
    await download(request, partial).catch(failureOn(volumes, request.partial, disk.faultOf));
    return {};
  },
});
