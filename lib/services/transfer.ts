import type { FileRef } from './files';

export const OPENING_BYTES = 1024;

/** What is known of a reply before any of its body touches the partial file. */
export interface ReplyHead {
  /**
   * Null for a body that was cut or aborted on a system that reports a head only at the end. Of its
   * headers, at most Content-Length is known. The request rejects whatever the verdict.
   */
  status: number | null;
  /** The address that answered, after redirects, where the system reports it. */
  url: string;
  /** Names in lower case. A browser hides those that the host does not expose. */
  headers: Record<string, string>;
  /** The body's first `OPENING_BYTES`, or all of a shorter body. */
  opening: Uint8Array;
}

/** What the adapter does with a reply's body. */
export type Verdict =
  /** Adds the body, less its first `skip` bytes, to the end of the partial file. */
  | { action: 'append'; skip: number }
  /** Makes the body the whole partial file. */
  | { action: 'replace' }
  | { action: 'discard' };

export interface RangeRequest {
  url: string;
  /** Sent as given: Range is chosen by the caller. */
  headers: Record<string, string>;
  partial: FileRef;
  /** The partial file never grows past this; a body that would do so rejects as `overlong`. */
  maxSize: number;
  /** Hands the request to the system, which carries on while the app is suspended. */
  background: boolean;
  signal: AbortSignal;
  /** Called once for a reply, before its body touches the partial file. */
  judge(head: ReplyHead): Verdict;
  /** Body bytes received so far for this request. */
  onProgress(received: number): void;
}

export interface RangeResult {
  /** Digest of a partial file that has reached `maxSize`, when the adapter could work it out as bytes arrived. */
  sha256?: string;
}

export class TransferError extends Error {
  override readonly name = 'TransferError';
  constructor(
    /** A browser withholds an error page that has no CORS header (`hidden`), and a `compressed` range. */
    readonly fault: 'network' | 'hidden' | 'compressed' | 'overlong' | 'aborted',
    detail: string = fault,
  ) {
    super(detail);
  }
}

export interface Transfer {
  /**
   * True when bytes reach the partial file as they arrive, so a cut loses nothing. Otherwise a reply
   * is judged only once it has ended, and callers should ask for bounded ranges.
   */
  readonly streams: boolean;
  /**
   * Makes one request. Settles only when nothing writes to the partial file any more, also when
   * aborted. Rejects with a `TransferError` or a `StorageError`.
   */
  fetchRange(request: RangeRequest): Promise<RangeResult>;
}
