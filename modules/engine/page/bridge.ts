import type { FromWorker, ToWorker } from '../protocol';

/** What the app and the page say to each other, as JSON. The page starts a worker on its first message. */
export interface ToPage {
  worker: number;
  message: ToWorker | { type: 'stop' };
}

export type FromPage = 'ready' | { worker: number; message: FromWorker | { type: 'bytes'; base64: string } };

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const DIGITS = Uint8Array.from(ALPHABET, (digit) => digit.charCodeAt(0));
const PADDING = '='.charCodeAt(0);

/** Twice as fast as `btoa`, whose input would have to be built as a string first. */
export function toBase64(bytes: Uint8Array): string {
  const digits = new Uint8Array(Math.ceil(bytes.length / 3) * 4);
  for (let from = 0, to = 0; from < bytes.length; from += 3) {
    const group = ((bytes[from] ?? 0) << 16) | ((bytes[from + 1] ?? 0) << 8) | (bytes[from + 2] ?? 0);
    digits[to++] = DIGITS[group >> 18] ?? 0;
    digits[to++] = DIGITS[(group >> 12) & 63] ?? 0;
    digits[to++] = DIGITS[(group >> 6) & 63] ?? 0;
    digits[to++] = DIGITS[group & 63] ?? 0;
  }
  return new TextDecoder().decode(digits.fill(PADDING, Math.ceil((bytes.length * 4) / 3)));
}

/** For pictures only. Extracted books go to storage undecoded, since Hermes is slow at this loop. */
export function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}
