import {
  EngineError,
  isMishap,
  type ArgsOf,
  type CallName,
  type Chunk,
  type FromWorker,
  type ResultOf,
  type ToWorker,
} from './protocol';

interface EngineWorker {
  post(message: ToWorker): void;
  /** Resolves when the worker can write no more. */
  stop(): Promise<void>;
}

export interface EngineHost {
  spawn(onMessage: (message: FromWorker) => void): EngineWorker;
  /** True while the system may be holding workers still, so that their silence means nothing. */
  isAsleep?(): boolean;
  /** What holds the workers may itself be what hung. */
  onHang?(): void;
  /** A worker that has had no call for this long is stopped, to give its memory back. */
  idleMs?: number;
}

interface CallOptions {
  signal?: AbortSignal;
  /** Whether an abort also ends a call that has started, at the cost of its worker. */
  interrupt?: boolean;
  onProgress?(bytesWritten: number): void;
  store?(chunk: Chunk): Promise<void>;
}

interface Job extends CallOptions {
  message: ToWorker;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/** Silence is counted in ticks, not read off the clock, which runs on while the app is suspended. */
const TICK_MS = 5000;
const HUNG_TICKS = 12;

const abortError = () => Object.assign(new Error('The work was aborted'), { name: 'AbortError' });

/** Runs calls one at a time on one worker, which starts when needed and is replaced when it dies or hangs. */
export class Lane {
  private readonly waiting = new Set<Job>();
  private running?: Job;
  private worker?: EngineWorker;
  private storing: Promise<void> = Promise.resolve();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly host: EngineHost) {}

  call<Name extends CallName>(name: Name, args: ArgsOf<Name>, options: CallOptions = {}) {
    const { signal } = options;
    if (signal?.aborted) return Promise.reject(abortError());
    let job: Job;
    const abort = () => {
      if (this.waiting.delete(job)) job.reject(abortError());
      else if (job === this.running && job.interrupt) void this.discardWorker(abortError());
    };
    signal?.addEventListener('abort', abort);
    return new Promise<ResultOf<Name>>((resolve, reject) => {
      job = { ...options, message: { type: 'call', name, args }, resolve, reject };
      this.waiting.add(job);
      if (!this.running) this.startNext();
    }).finally(() => signal?.removeEventListener('abort', abort));
  }

  /** Has a running worker close a PDF that it keeps open. */
  forget(key: string): void {
    this.worker?.post({ type: 'forget', key });
  }

  private startNext(): void {
    clearTimeout(this.timer);
    [this.running] = this.waiting;
    if (this.running) {
      this.waiting.delete(this.running);
      this.watch();
      this.worker ??= this.spawn();
      this.worker.post(this.running.message);
    } else if (this.worker && this.host.idleMs) {
      this.timer = setTimeout(() => void this.discardWorker(), this.host.idleMs);
    }
  }

  private spawn(): EngineWorker {
    const worker = this.host.spawn((message) => {
      if (worker === this.worker) this.receive(message, worker);
    });
    return worker;
  }

  private watch(silentTicks = 0): void {
    clearTimeout(this.timer);
    if (silentTicks < HUNG_TICKS) {
      this.timer = setTimeout(() => this.watch(this.host.isAsleep?.() ? 0 : silentTicks + 1), TICK_MS);
      return;
    }
    void this.discardWorker(new EngineError('engine', 'The engine hung'));
    this.host.onHang?.();
  }

  private receive(message: FromWorker, worker: EngineWorker): void {
    if (message.type === 'failure' && isMishap(message.reason)) {
      return void this.discardWorker(new EngineError(message.reason, message.message));
    }
    const job = this.running;
    if (!job) return;
    this.watch();
    switch (message.type) {
      case 'alive':
        return job.onProgress?.(message.bytesWritten);
      case 'chunk':
        return this.store(message.chunk, job, worker);
      case 'result':
        job.resolve(message.value);
        return this.startNext();
      case 'failure':
        return void this.failRunning(new EngineError(message.reason, message.message));
    }
  }

  private store(chunk: Chunk, job: Job, worker: EngineWorker): void {
    this.storing = this.storing
      .then(async () => {
        if (worker === this.worker) await job.store?.(chunk);
        if (worker === this.worker) worker.post({ type: 'stored', ticket: chunk.ticket });
      })
      .catch((error) => void this.discardWorker(error));
  }

  private async discardWorker(error?: unknown): Promise<void> {
    const { worker } = this;
    if (!worker) return;
    this.worker = undefined;
    await this.failRunning(error, worker.stop());
  }

  /** Rejects only once nothing more will be written, since the caller cleans up next. */
  private async failRunning(error: unknown, stopped?: Promise<void>): Promise<void> {
    const job = this.running;
    clearTimeout(this.timer);
    await Promise.all([stopped, this.storing]);
    if (!job || job !== this.running) return;
    job.reject(error);
    this.startNext();
  }
}
