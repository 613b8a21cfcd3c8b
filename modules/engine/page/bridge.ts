import type { FromWorker, ToWorker } from '../protocol';

/** What the app and the page say to each other, as JSON. The page starts a worker on its first message. */
export interface ToPage {
  worker: number;
  message: ToWorker | { type: 'stop' };
}

export type FromPage = 'ready' | { worker: number; message: FromWorker | { type: 'bytes'; base64: string } };

/** Keeps the argument lists of `fromCharCode` within every engine's limit. */
const SLICE_BYTES = 8192;

export function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + SLICE_BYTES));
  }
  return btoa(binary);
}

export function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}
