import type { FileStore, Services, Volumes } from '@/lib/services';
import { death, type EngineHost } from '@/modules/engine';
import { createEngineServices } from './engineServices';
import { pathOf } from './locate';

const host: EngineHost = {
  spawn(onMessage) {
    const name = `engine ${crypto.randomUUID()}`;
    const worker = new Worker('/runtime/engine.worker.js', { name });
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
