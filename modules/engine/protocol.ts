import type { Flaw } from './worker/flaw';
import type { Calls } from './worker/serve';

export type CallName = keyof Calls;
export type ArgsOf<Name extends CallName> = Parameters<Calls[Name]>;
export type ResultOf<Name extends CallName> = Awaited<ReturnType<Calls[Name]>>;

/** Output that a worker cannot store itself. It runs only a few chunks ahead of their `stored` replies. */
export interface Chunk {
  /** A file in the call's output folder. */
  name: string;
  isFirst: boolean;
  base64: string;
  ticket: string;
}

export type ToWorker =
  | { type: 'call'; name: CallName; args: unknown[] }
  | { type: 'forget'; key: string }
  | { type: 'stored'; ticket: string };

export type FromWorker =
  | { type: 'alive'; bytesWritten: number }
  | { type: 'chunk'; chunk: Chunk }
  | { type: 'result'; value: unknown }
  | { type: 'failure'; reason: FailureReason; message: string };

/** Failures that say nothing about the file. The worker that met one is not used again. */
type Mishap = 'disk_full' | 'engine';
export type FailureReason = Flaw | Mishap;

export const isMishap = (reason: FailureReason) => reason === 'disk_full' || reason === 'engine';

export class EngineError extends Error {
  override readonly name = 'EngineError';
  constructor(
    readonly reason: FailureReason,
    message: string,
  ) {
    super(message);
  }
}

/** What a host reports in place of a worker that has died. */
export const death = (message: string, reason: Mishap = 'engine'): FromWorker => ({
  type: 'failure',
  reason,
  message,
});
