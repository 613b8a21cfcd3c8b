import type { FromWorker } from '../protocol';

const PULSE_MS = 100;

let bytesWritten = 0;
let lastPulse = 0;

export function send(message: FromWorker, transfer: Transferable[] = []): void {
  postMessage(message, { transfer });
}

/** Shows the host that the call is getting on, and counts the bytes it has just written. */
export function pulse(newBytes = 0): void {
  const isFirstOutput = newBytes > 0 && bytesWritten === 0;
  bytesWritten += newBytes;
  if (!isFirstOutput && performance.now() - lastPulse < PULSE_MS) return;
  lastPulse = performance.now();
  send({ type: 'alive', bytesWritten });
}

/** Reports the call's final count, and starts the next call's from zero. */
export function closeCount(): void {
  if (bytesWritten > 0) send({ type: 'alive', bytesWritten });
  bytesWritten = 0;
}
