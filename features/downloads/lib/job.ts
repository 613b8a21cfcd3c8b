const TICK_MS = 250;
const SPEED_TICKS = 16;

type Phase = 'downloading' | 'checking' | 'extracting';

export interface Progress {
  phase: Phase;
  bytesDone: number;
  bytesPerSecond: number;
  /** How much of an archive is unpacked, from 0 to 1. */
  unpacked: number;
}

/** `command`: the student's command changes the record. `requeue`: the book goes back to wait its turn. */
type Interruption = 'command' | 'requeue' | 'offline';

/** One run of one book: its live progress, published a few times a second, and the way to stop it. */
export class Job {
  phase: Phase = 'downloading';
  bytesReceived = 0;
  unpacked = 0;
  /** The system is making the current request, and waits out a lost connection itself. */
  inBackground = false;
  interruption: Interruption | null = null;

  private readonly controller = new AbortController();
  private readonly ticker = setInterval(() => this.tick(), TICK_MS);
  private readonly samples = [{ at: Date.now(), bytes: 0 }];

  constructor(
    public bytesDone: number,
    private readonly publish: (progress: Progress | undefined) => void,
  ) {
    this.tick();
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  interrupt(why: Interruption): void {
    if (this.interruption !== 'command') this.interruption = why;
    this.controller.abort();
  }

  throwIfInterrupted(): void {
    if (this.interruption) throw new Error(`Interrupted: ${this.interruption}`);
  }

  enter(phase: Phase): void {
    this.phase = phase;
    this.tick();
  }

  end(): void {
    clearInterval(this.ticker);
    this.publish(undefined);
  }

  private tick(): void {
    const { phase, bytesDone, unpacked, samples } = this;
    const latest = { at: Date.now(), bytes: this.bytesReceived };
    if (samples.push(latest) > SPEED_TICKS) samples.shift();
    const [oldest = latest] = samples;
    const seconds = (latest.at - oldest.at) / 1000;
    const moving = phase === 'downloading' && seconds > 0;
    const bytesPerSecond = moving ? Math.round((latest.bytes - oldest.bytes) / seconds) : 0;
    this.publish({ phase, bytesDone, bytesPerSecond, unpacked });
  }
}
