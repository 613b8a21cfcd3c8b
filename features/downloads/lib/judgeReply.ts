import type { CatalogBook } from '@/features/catalog';
import type { ReplyHead, Verdict } from '@/lib/services';
import { isSecureUrl } from '@/lib/urls';
import { DownloadError } from './problems';
import type { ByteRange } from './ranges';

type Wanted = Pick<CatalogBook, 'fileUrl' | 'sizeBytes' | 'format'>;

const SIGNATURES = { pdf: '%PDF-', rar: 'Rar!\x1a\x07' };
const GZIP_SIGNATURE = '\x1f\x8b\x08';
const WEB_PAGE = /^(\xef\xbb\xbf)?\s*<(!doctype|!--|html|head|body|meta|script|title|h1|\?xml)/i;
const CONTENT_RANGE = /^bytes[ =](\d+)-(\d+)\/(\d+|\*)$/i;

function retryAfterMs(header = '', now: number): number {
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return wait > 0 ? wait : 0;
}

function statusError(status: number, { headers }: ReplyHead, now: number): DownloadError {
  const detail = { httpStatus: status };
  if (status === 408 || status === 429 || status >= 500) {
    return new DownloadError('server_busy', {
      ...detail,
      retryAfterMs: retryAfterMs(headers['retry-after'], now),
    });
  }
  if (status === 416) return new DownloadError('bad_range', detail);
  if (status === 404 || status === 410) return new DownloadError('not_found', detail);
  return new DownloadError(status >= 400 ? 'refused' : 'bad_reply', detail);
}

/** A 200: the body claims to be the whole file. */
function judgeWhole(head: ReplyHead, opening: string, asked: ByteRange, wanted: Wanted) {
  const length = head.headers['content-encoding'] ? undefined : head.headers['content-length'];
  const rightLength = Number(length) === wanted.sizeBytes;
  const resuming = asked.start > 0;
  const likeBook = Object.values(SIGNATURES).some((signature) => opening.includes(signature));
  if (WEB_PAGE.test(opening) && (resuming || !rightLength)) return new DownloadError('web_page');
  if (!likeBook && (resuming || !rightLength)) {
    return new DownloadError(opening.startsWith(GZIP_SIGNATURE) ? 'bad_range' : 'bad_reply');
  }
  // A browser may hide Content-Encoding, so an odd length is refused only where it would cost progress.
  if (resuming && length !== undefined && !rightLength) return new DownloadError('bad_range');
  return { action: 'replace' } as const;
}

/** A 206. A browser hides Content-Range unless the host exposes it; then only the length can be checked. */
function judgePart({ headers }: ReplyHead, opening: string, asked: ByteRange, wanted: Wanted) {
  const { 'content-range': range, 'content-length': length, 'content-type': type = '' } = headers;
  const [, first, last, total] = CONTENT_RANGE.exec(range ?? '') ?? [];
  // A book can hold markup too, so the middle of one is a page only when the host calls it that.
  if (WEB_PAGE.test(opening) && (asked.start === 0 || type.includes('html'))) {
    return new DownloadError('web_page');
  }
  // Offsets into a compressed reply say nothing about the file.
  if (/gzip|deflate|br|zstd/.test(headers['content-encoding'] ?? '')) return new DownloadError('bad_range');
  if (range === undefined) {
    const fromTheTop = asked.start > 0 && opening.startsWith(SIGNATURES[wanted.format]);
    const fits = length === undefined ? !fromTheTop : Number(length) === asked.length;
    return fits ? ({ action: 'append', skip: 0 } as const) : new DownloadError('bad_range');
  }
  if (total && total !== '*' && Number(total) !== wanted.sizeBytes) return new DownloadError('file_changed');
  const skip = asked.start - Number(first);
  // What overruns the end of the file is cut off; anywhere else it would land in the middle.
  const end = Number(last) + 1;
  const overruns = end < wanted.sizeBytes && Number(first) + Number(length) > end;
  return skip >= 0 && !overruns ? ({ action: 'append', skip } as const) : new DownloadError('bad_range');
}

/** A body that was cut before its status was reported. Only its promised length says what it is. */
function judgeCut({ headers }: ReplyHead, opening: string, asked: ByteRange, wanted: Wanted): Verdict {
  const length = WEB_PAGE.test(opening) ? NaN : Number(headers['content-length']);
  if (length === asked.length) return asked.start > 0 ? { action: 'append', skip: 0 } : { action: 'replace' };
  return length === wanted.sizeBytes ? { action: 'append', skip: asked.start } : { action: 'discard' };
}

/** What to do with a reply's body, or why it must not touch the partial file. The hash has the last word. */
export function judgeReply(
  head: ReplyHead,
  asked: ByteRange,
  wanted: Wanted,
  now: number,
): Verdict | DownloadError {
  const opening = String.fromCharCode(...head.opening);
  if (head.status === null) return judgeCut(head, opening, asked, wanted);
  if (head.url && !isSecureUrl(head.url, wanted.fileUrl)) return new DownloadError('insecure_redirect');
  if (head.status !== 200 && head.status !== 206) return statusError(head.status, head, now);
  if (head.opening.length === 0) return new DownloadError('bad_reply');
  const isPart = head.status === 206 && 'Range' in asked.headers;
  return (isPart ? judgePart : judgeWhole)(head, opening, asked, wanted);
}
