import parseRange from 'range-parser';
import { contentOf, sliced, type Content } from './content';

/** A request, with the file it names. */
export interface Ask {
  url: URL;
  content: Content;
  type: string;
  etag: string;
  range?: string;
  ifRange?: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Content;
  /** The Content-Length to declare, when it is not the body's. Null declares none. */
  length?: number | null;
  /** Where the body starts in the file that was asked for. Absent when it is no part of that file. */
  offset?: number;
  /** `cut` drops the connection after the body; `silent` sends nothing at all. */
  delivery?: 'cut' | 'silent';
}

export function textReply(status: number, text: string, headers: Reply['headers'] = {}): Reply {
  return {
    status,
    headers: { 'content-type': 'text/html; charset=utf-8', ...headers },
    body: contentOf(Buffer.from(text)),
  };
}

/** What a well-behaved file server answers. */
export function fileReply({ content, type, etag, range, ifRange = etag }: Ask): Reply {
  const headers = { 'content-type': type, 'accept-ranges': 'bytes', etag };
  if (!range || ifRange !== etag) return { status: 200, headers, body: content, offset: 0 };
  const ranges = parseRange(content.size, range);
  const [first] = Array.isArray(ranges) ? ranges : [];
  if (!first) return textReply(416, '', { 'content-range': `bytes */${content.size}` });
  const { start, end } = first;
  return {
    status: 206,
    headers: { ...headers, 'content-range': `bytes ${start}-${end}/${content.size}` },
    body: sliced(content, start, end + 1),
    offset: start,
  };
}
