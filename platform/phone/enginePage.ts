import { observable } from '@legendapp/state';
import { StorageError } from '@/lib/services';
import {
  death,
  fromBase64,
  type EngineHost,
  type FromPage,
  type FromWorker,
  type ToPage,
} from '@/modules/engine';

const IDLE_MS = 120_000;

export interface PageFile {
  uri: string;
  /** Holds the page and the books. iOS lets the page read nothing else. */
  rootUri: string;
}

/** One life of the page, from when a worker needs it until its last worker stops or it dies. */
interface Life {
  id: number;
  workers: Map<number, (message: FromWorker) => void>;
  /** Messages that wait for the page to load. */
  outbox: string[];
  post?: (text: string) => void;
}

export type EnginePage = ReturnType<typeof createEnginePage>;

/** The app's end of the bridge to the page that runs the engine's workers. */
export function createEnginePage(install: () => Promise<PageFile>) {
  const shown$ = observable<(PageFile & { id: number }) | null>(null);
  let current: Life | undefined;
  let lastId = 0;

  function begin(): Life {
    const id = ++lastId;
    install().then(
      (file) => current?.id === id && shown$.set({ ...file, id }),
      (error) => end(id, error),
    );
    return { id, workers: new Map(), outbox: [] };
  }

  function end(id: number | undefined, cause: unknown): void {
    if (!current || current.id !== id) return;
    const listeners = [...current.workers.values()];
    current.post = undefined;
    current = undefined;
    shown$.set(null);
    const isFull = cause instanceof StorageError && cause.fault === 'full';
    for (const listener of listeners) listener(death(String(cause), isFull ? 'disk_full' : 'engine'));
  }

  function hear(id: number, text: string, post: (text: string) => void): void {
    if (current?.id !== id) return;
    const said: FromPage = JSON.parse(text);
    if (said !== 'ready') {
      const { worker, message } = said;
      const listener = current.workers.get(worker);
      listener?.(message.type === 'bytes' ? { type: 'result', value: fromBase64(message.base64) } : message);
    } else if (current.post) {
      end(id, 'The engine page was reloaded');
    } else {
      current.post = post;
      for (const waiting of current.outbox.splice(0)) post(waiting);
    }
  }

  const host: EngineHost = {
    idleMs: IDLE_MS,
    onHang: () => end(current?.id, 'The engine page hung'),
    spawn(onMessage) {
      const life = (current ??= begin());
      const worker = ++lastId;
      life.workers.set(worker, onMessage);
      const post = (message: ToPage['message']) => {
        const text = JSON.stringify({ worker, message } satisfies ToPage);
        if (life.post) life.post(text);
        else life.outbox.push(text);
      };
      return {
        post,
        async stop() {
          life.workers.delete(worker);
          if (life.workers.size > 0) post({ type: 'stop' });
          else end(life.id, 'No worker is left');
        },
      };
    },
  };

  return { host, shown$, hear, end };
}
