import { expose, proxy, transfer } from 'comlink';
import { createSHA256 } from 'hash-wasm';

const api = {
  async begin() {
    const hash = await createSHA256();
    return proxy({
      /** Hands the chunk's buffer back, to be filled again. */
      update(chunk: Uint8Array<ArrayBuffer>) {
        hash.update(chunk);
        return transfer(chunk.buffer, [chunk.buffer]);
      },
      finish: () => hash.digest(),
    });
  },
};

export type HashWorker = typeof api;
expose(api);
