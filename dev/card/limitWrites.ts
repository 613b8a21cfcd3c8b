import {
  StorageError,
  TransferError,
  type Bytes,
  type FileRef,
  type Services,
  type WorkOptions,
} from '@/lib/services';
import { switches } from '../switches';
import type { Card } from './card';

type Writers = Pick<Services, 'files' | 'transfer' | 'extractor'>;

const onCard = (file: FileRef) => file.root === 'external';
const full = () => new StorageError('full');

function sizeOf(content: string | Bytes): number {
  if (typeof content === 'string') return new TextEncoder().encode(content).length;
  return 'base64' in content ? content.base64.length * 0.75 : content.length;
}

/** Runs a long write, and stops it once it outgrows the card or the card is taken out. */
async function watched<T>(
  card: Card,
  { signal, onProgress }: WorkOptions,
  write: (options: Required<WorkOptions>) => Promise<T>,
): Promise<T> {
  const stop = new AbortController();
  const abort = () => stop.abort();
  let refusal: unknown;
  const refuse = (error: unknown) => {
    refusal ??= error;
    abort();
  };

  let written = 0;
  let limit = await card.room();
  const unsubscribe = card.volumes.subscribe(() =>
    card.room().then((room) => (limit = written + room), refuse),
  );
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await write({
      signal: stop.signal,
      onProgress(bytes) {
        written = bytes;
        if (written > limit) refuse(full());
        else onProgress?.(bytes);
      },
    });
  } catch (error) {
    throw refusal ?? error;
  } finally {
    unsubscribe();
    signal?.removeEventListener('abort', abort);
  }
}

/** The services that write, made to refuse what does not fit on the card. Its folder has no limit itself. */
export function limitWrites(card: Card, { files, transfer, extractor }: Writers): Writers {
  async function admit(file: FileRef, content: string | Bytes): Promise<void> {
    if (onCard(file) && sizeOf(content) > (await card.room())) throw full();
  }

  /** A fast write can pass the limit between two reports of progress, so what it made is taken back. */
  async function making<T>(
    output: FileRef,
    options: WorkOptions,
    make: (options: WorkOptions) => Promise<T>,
  ) {
    if (!onCard(output)) return make(options);
    return watched(card, options, make).finally(async () => {
      if ((await card.room()) >= 0) return;
      await files.remove(output);
      throw full();
    });
  }

  return {
    files: {
      ...files,
      write: (file, content) => admit(file, content).then(() => files.write(file, content)),
      append: (file, bytes) => admit(file, bytes).then(() => files.append(file, bytes)),
      async copy(from, to, options = {}) {
        await making(to, options, (limited) => files.copy(from, to, limited));
        if (onCard(to) && switches.get().garbleCopies) await card.wipe(to);
      },
    },
    extractor: {
      ...extractor,
      extract: (archive, outDir, options = {}) =>
        making(outDir, options, (limited) => extractor.extract(archive, outDir, limited)),
    },
    transfer: {
      ...transfer,
      async fetchRange(request) {
        if (!onCard(request.partial)) return transfer.fetchRange(request);
        const held = (await files.stat(request.partial))?.size ?? 0;
        const maxSize = Math.min(request.maxSize, held + Math.max(0, await card.room()));
        try {
          return await watched(card, request, (limited) =>
            transfer.fetchRange({ ...request, ...limited, maxSize }),
          );
        } catch (error) {
          const overlong = error instanceof TransferError && error.fault === 'overlong';
          throw overlong && maxSize < request.maxSize ? full() : error;
        }
      },
    },
  };
}
