import { gunzipSync } from 'node:zlib';
import { OPENING_BYTES, TransferError, type RangeRequest, type Transfer } from '@/lib/services';
import { bytesOf, sha256Of } from '@/test/host/content';
import { sleep } from './clock';

/** The web streams into the partial file. Android keeps a cut body but not its head. iOS keeps neither. */
export const SYSTEMS = ['web', 'android', 'ios'] as const;

const ROUND_TRIP_MS = 50;
const SYSTEM_TIMEOUT_MS = 60_000;

/** The three real adapters' behaviour, over the device's link. */
export function memoryTransfer(device, files): Transfer {
  const { system, link, drives, ministry } = device;
  const streams = system === 'web';
  const read = ({ root, path }) => drives.read(`${root}/${path}`) ?? Buffer.alloc(0);

  /** Returns a function that adds the body's next bytes to the partial file, as the verdict says. */
  async function openPartial({ partial, maxSize }: RangeRequest, verdict) {
    if (verdict.action === 'replace') await files.remove(partial);
    let skip = verdict.skip ?? 0;
    return async (chunk: Buffer) => {
      const fresh = chunk.subarray(skip);
      skip = Math.max(0, skip - chunk.length);
      const fitting = fresh.subarray(0, Math.max(0, maxSize - read(partial).length));
      await files.append(partial, fitting);
      if (fitting.length < fresh.length) throw new TransferError('overlong');
    };
  }

  async function wait(ms: number, { signal, background }: RangeRequest) {
    await sleep(ms, signal);
    // A background session waits for the connection instead of failing.
    while (background && !link.up && !signal.aborted) await sleep(1000, signal);
    if (signal.aborted) throw new TransferError('aborted');
    if (!link.up) throw new TransferError('network');
  }

  async function exchange(request: RangeRequest) {
    await wait(ROUND_TRIP_MS, request);
    const { log, reply } = ministry.answer(request);
    if (reply.delivery === 'silent') await wait(SYSTEM_TIMEOUT_MS, request);
    if (reply.delivery === 'silent') throw new TransferError('network');

    const sent = bytesOf(reply.body);
    const decodes =
      reply.headers['content-encoding'] && !reply.delivery && (system !== 'android' || !log.range);
    const body = decodes ? gunzipSync(sent) : sent;
    const length = reply.length === null ? {} : { 'content-length': String(reply.length ?? sent.length) };
    const hidden = streams && reply.headers['access-control-expose-headers'] === '';
    const headers = {
      ...(hidden ? { 'content-type': reply.headers['content-type'] } : reply.headers),
      ...length,
    };
    const opening = body.subarray(0, OPENING_BYTES);
    const head = { status: reply.status, url: reply.url ?? request.url, headers, opening };

    async function receive(write: (chunk: Buffer) => Promise<void>) {
      for (let at = 0; at < body.length; at += link.chunkBytes) {
        const chunk = body.subarray(at, at + link.chunkBytes);
        await wait((chunk.length * 1000) / link.bytesPerSecond, request);
        request.onProgress((log.bytesSent += chunk.length));
        await write(chunk);
      }
      if (reply.delivery === 'cut') throw new TransferError('network');
    }
    return { head, cutHead: { ...head, status: null, headers: length }, isCut: reply.delivery, receive };
  }

  async function stream(request: RangeRequest) {
    const { head, isCut, receive } = await exchange(request);
    if (isCut && head.opening.length < OPENING_BYTES) throw new TransferError('network');
    // Chromium refuses a compressed answer to a Range request.
    if (request.headers.Range && head.headers['content-encoding']) throw new TransferError('compressed');
    if (head.headers['access-control-allow-origin'] === '') throw new TransferError('hidden');
    const verdict = request.judge(head);
    if (verdict.action === 'discard') return {};
    await receive(await openPartial(request, verdict));
    const partial = read(request.partial);
    return partial.length === request.maxSize ? { sha256: sha256Of(partial) } : {};
  }

  async function fetchSegment(request: RangeRequest) {
    const segment = { ...request.partial, path: `${request.partial.path}.${link.tries}.segment` };
    const { head, cutHead, receive } = await exchange(request);
    try {
      const failure = await receive((chunk) => files.append(segment, chunk)).catch((error) => error);
      if (!failure || (system === 'android' && read(segment).length >= OPENING_BYTES)) {
        const verdict = request.judge(failure ? cutHead : head);
        if (verdict.action !== 'discard') await (await openPartial(request, verdict))(read(segment));
      }
      if (failure) throw failure;
      return {};
    } finally {
      await files.remove(segment);
    }
  }

  const writers: string[] = [];
  return {
    streams,
    async fetchRange(request) {
      const { path } = request.partial;
      if (writers.includes(path)) device.breaches.push(`Two writers on ${path}`);
      if (writers.push(path) > 2) device.breaches.push('More than two transfers');
      link.tries++;
      return (streams ? stream : fetchSegment)(request).finally(() =>
        writers.splice(writers.indexOf(path), 1),
      );
    },
  };
}
