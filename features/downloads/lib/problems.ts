import { FILE_FLAWS } from '@/lib/services';

/** Something that the download waits out. */
const PAUSES = ['offline', 'stalled', 'card_missing'] as const;

const FAILURES = [
  // 408, 429 or 5xx.
  'server_busy',
  // 404 or 410.
  'not_found',
  // Any other 4xx.
  'refused',
  // An error page or a Wi-Fi login page came instead of the book.
  'web_page',
  'insecure_redirect',
  // The reply does not continue the partial file.
  'bad_range',
  // The reply is empty, is not a book, or keeps ending before it adds anything.
  'bad_reply',
  // The host's file has another size than the catalog says.
  'file_changed',
  'too_large',
  'no_space',
  'storage_error',
  'engine_error',
  // The book's record could not be written.
  'not_saved',
] as const;

const CORRUPTIONS = [
  ...FILE_FLAWS,
  // The download is not the file that the catalog describes.
  'hash_mismatch',
  // The app was closed while it was extracting.
  'leftover_archive',
  // A ready book's file changed or went.
  'file_altered',
  'file_missing',
] as const;

export const PROBLEMS = [...PAUSES, ...FAILURES, ...CORRUPTIONS] as const;
export type Problem = (typeof PROBLEMS)[number];
export type Corruption = (typeof CORRUPTIONS)[number];
/** Why a recorded copy cannot be opened. */
export type Loss = Corruption | 'card_missing';

export function stateAfter(problem: Problem): 'paused' | 'failed' | 'corrupt' {
  if (PAUSES.some((pause) => pause === problem)) return 'paused';
  return FAILURES.some((failure) => failure === problem) ? 'failed' : 'corrupt';
}

export interface ProblemDetail {
  httpStatus?: number;
  retryAfterMs?: number;
  neededBytes?: number;
  /** The book would fit, but for the space promised to other downloads. */
  crowded?: boolean;
}

export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  constructor(
    readonly problem: Problem,
    readonly detail: ProblemDetail = {},
  ) {
    super(problem);
  }
}
