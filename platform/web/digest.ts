import { releaseProxy, transfer } from 'comlink';
import { CHUNK_BYTES } from './chunks';
import type { HashWorker } from './hash.worker';
import { startWorker } from './startWorker';

/** Enough queued work that the hasher never waits while this thread writes. */
const BUFFERS = 4;

const inHasher = startWorker<HashWorker>('hash');

/** SHA-256, on another core, of the chunks that `fill` gives until it gives none. */
export async function digest(
  fill: (space: Uint8Array<ArrayBuffer>) => Promise<Uint8Array<ArrayBuffer> | undefined>,
): Promise<string> {
  const hash = await inHasher((hasher) => hasher.begin());
  const lent: Promise<ArrayBuffer>[] = [];
  try {
    for (;;) {
      const spare = lent.length === BUFFERS ? await lent.shift() : undefined;
      const chunk = await fill(new Uint8Array(spare ?? new ArrayBuffer(CHUNK_BYTES)));
      if (!chunk?.length) return await hash.finish();
      lent.push(hash.update(transfer(chunk, [chunk.buffer])));
    }
  } finally {
    hash[releaseProxy]();
  }
}
