import { runtimeUrl } from '@/lib/runtimeFiles';
import type { FileStore, Services, Volumes } from '@/lib/services';
import { death, type EngineHost } from '@/modules/engine';
import { createEngineServices } from './engineServices';
import { pathOf } from './locate';

/** A worker made from a kept copy has no address to resolve a path against. */
const absolute = (url: string) => new URL(url, location.origin).href;

const host: EngineHost = {
  spawn(onMessage) {
    const wasm = { pdfium: absolute(runtimeUrl('pdfium.wasm')), unrar: absolute(runtimeUrl('unrar.wasm')) };
    // A worker knows its name before its first message.
    const name = JSON.stringify({ id: crypto.randomUUID(), wasm });
    const worker = new Worker(runtimeUrl('engine.worker.js'), { name });
    worker.onmessage = ({ data }) => onMessage(data);
    worker.onerror = ({ message }) => onMessage(death(message ?? 'The engine did not load'));
    return {
      post: (message) => worker.postMessage(message),
      async stop() {
        worker.terminate();
        // A busy worker runs on for a moment. It holds this lock until it is gone.
        await navigator.locks.request(name, () => {});
      },
    };
  },
};

export const createEngine = (volumes: Volumes, files: FileStore) =>
  ({
    ...createEngineServices(host, files, (file) => pathOf(volumes, file)),
    overlays: [],
  }) satisfies Partial<Services>;
