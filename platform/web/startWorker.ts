import { wrap, type Remote } from 'comlink';

export type WorkerCaller<Api> = <T>(call: (api: Remote<Api>) => Promise<T>) => Promise<T>;

/** Starts a worker now, while its script can be fetched. If it fails, its calls reject and the next starts another. */
export function startWorker<Api>(name: string): WorkerCaller<Api> {
  const waiting = new Set<(error: Error) => void>();
  let api: Remote<Api> | null = spawn();

  function spawn() {
    const worker = new Worker(`/runtime/${name}.worker.js`);
    worker.onerror = () => {
      worker.terminate();
      api = null;
      waiting.forEach((reject) => reject(new Error(`The ${name} worker stopped`)));
    };
    return wrap<Api>(worker);
  }

  return (call) =>
    new Promise((resolve, reject) => {
      waiting.add(reject);
      void call((api ??= spawn()))
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
}
