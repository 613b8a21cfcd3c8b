import { STATUS_CODES } from 'node:http';
import { gzipSync } from 'node:zlib';
import { bytesOf, contentOf, joined, sha256Of, sliced, type Source } from './content';
import { textReply, type Ask, type Reply } from './reply';

/** Stands between a request and the right answer to it. */
export type Fault = (ask: Ask, answer: (ask: Ask) => Reply) => Reply;

const mishearing =
  (change: (ask: Ask) => Partial<Ask>): Fault =>
  (ask, answer) =>
    answer({ ...ask, ...change(ask) });

const altering =
  (change: (reply: Reply) => Partial<Reply>): Fault =>
  (ask, answer) => {
    const reply = answer(ask);
    return { ...reply, ...change(reply) };
  };

const half = (size: number) => Math.floor(size / 2);
const page = (title: string) => `<!DOCTYPE html><html><title>${title}</title><h1>${title}</h1></html>`;

/** Answers 200 with the whole file. */
export const ignoreRange = () => mishearing(() => ({ range: undefined }));

/** Starts earlier or later than asked, and says so in Content-Range. */
export const shiftedRange = (by: number) =>
  mishearing(({ range = 'bytes=0-' }) => ({
    range: range.replace(/\d+/, (start) => String(Math.max(0, Number(start) + by))),
  }));

/** Answers 416 whatever was asked. */
export const unsatisfiable = () =>
  mishearing(({ content }) => ({ range: `bytes=${content.size}-`, ifRange: undefined }));

/** Serves another file, under its own ETag, while the catalog still describes the first. */
export function replaced(file: Source): Fault {
  const other = { content: contentOf(file), etag: `"${sha256Of(file)}"` };
  return mishearing(() => other);
}

/** Flips one byte of the file, by default the middle one. */
export const damaged = (offset?: number) =>
  mishearing(({ content }) => {
    const at = offset ?? half(content.size);
    const flipped = bytesOf(sliced(content, at, at + 1)).map((byte) => ~byte);
    return { content: joined([sliced(content, 0, at), flipped, sliced(content, at + 1)]) };
  });

/** Ends cleanly after part of the body, by default half. Content-Range still promises all of it. */
export const shortBody = (bytes?: number) =>
  altering(({ body }) => ({ body: sliced(body, 0, bytes ?? half(body.size)) }));

export const emptyBody = () => shortBody(0);

export const overlongBody = (extraBytes = 4096) =>
  altering(({ body }) => ({ body: joined([body, Buffer.alloc(extraBytes, '!')]) }));

/** Drops the connection after part of the body, by default half. */
export const cut = (bytes?: number) =>
  altering(({ body }) => ({
    body: sliced(body, 0, bytes ?? half(body.size)),
    length: body.size,
    delivery: 'cut',
  }));

/** Takes the request and never answers. */
export const silence = () => altering(() => ({ delivery: 'silent' }));

export const noContentLength = () => altering(() => ({ length: null }));

/** Compresses the body, whatever the request accepts. */
export const gzip = () =>
  altering(({ body, headers }) => ({
    body: contentOf(gzipSync(bytesOf(body))),
    headers: { ...headers, 'content-encoding': 'gzip' },
    offset: undefined,
  }));

/** Keeps Content-Range, ETag and Retry-After from a browser, as a host with bare CORS does. */
export const hiddenHeaders = () =>
  altering(({ headers }) => ({ headers: { ...headers, 'access-control-expose-headers': '' } }));

/** Redirects to `location`, by default a second address of the same file on this host. */
export const redirect =
  (location = '?mirror'): Fault =>
  (ask, answer) =>
    ask.url.search === location ? answer(ask) : textReply(302, '', { location });

export const redirectLoop = (): Fault => (ask) => textReply(302, '', { location: ask.url.pathname });

/** An error page. `retryAfter` is in seconds, or an HTTP date. */
export const httpError =
  (status: number, retryAfter?: number | string): Fault =>
  () =>
    textReply(
      status,
      page(`${status} ${STATUS_CODES[status]}`),
      retryAfter === undefined ? {} : { 'retry-after': String(retryAfter) },
    );

/** Answers 200 with this text, such as a catalog written by hand. */
export const text =
  (body: string, type = 'application/json'): Fault =>
  () =>
    textReply(200, body, { 'content-type': type });

export const loginPage = () => text(page('Sign in to this Wi-Fi network'), 'text/html');
