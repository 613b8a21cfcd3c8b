import type { IncomingHttpHeaders, IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import type { CatalogBook } from '@/features/catalog';
import { contentOf, sha256Of } from './content';
import { CATALOG, createFaultPlan } from './faultPlan';
import { createLink } from './link';
import { listen, type Binding } from './listen';
import { textReply, type Reply } from './reply';
import { createShelf, type NewBook } from './shelf';

export interface LoggedRequest {
  path: string;
  bookId: string | null;
  range: string | undefined;
  headers: IncomingHttpHeaders;
  /** Null when the host was offline. */
  status: number | null;
  /** Of the body, so far. */
  bytesSent: number;
  /** True until the reply ends or its connection closes. */
  open: boolean;
}

const CATALOG_PATH = '/catalog.json';
const TYPES = { pdf: 'application/pdf', rar: 'application/vnd.rar' };
const COMMON_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-expose-headers': '*',
  'access-control-max-age': '600',
  'cache-control': 'no-store',
};

/** Starts a stand-in for the ministry's catalog and file host, with no books on it. */
export async function startHost(binding?: Binding) {
  const shelf = createShelf();
  const link = createLink();
  const faults = createFaultPlan();
  const routes = new Map<string, RequestListener>();
  const requests: LoggedRequest[] = [];

  function answer(url: URL, headers: IncomingHttpHeaders): Reply {
    const asked = { url, range: headers.range, ifRange: headers['if-range']?.toString() };
    if (url.pathname === CATALOG_PATH) {
      const content = contentOf(Buffer.from(JSON.stringify(shelf.records())));
      return faults.answer(CATALOG, {
        ...asked,
        content,
        type: 'application/json',
        etag: `"${sha256Of(content)}"`,
      });
    }
    const book = shelf.at(url.pathname);
    if (!book) return textReply(404, 'Not found');
    const { content, record } = book;
    return faults.answer(record.id, {
      ...asked,
      content,
      type: TYPES[record.format],
      etag: `"${record.sha256}"`,
    });
  }

  function serve(url: URL, { headers }: IncomingMessage, response: ServerResponse): void {
    const reply = link.isOffline() ? null : answer(url, headers);
    const entry: LoggedRequest = {
      path: url.pathname + url.search,
      bookId: shelf.at(url.pathname)?.record.id ?? null,
      range: headers.range,
      headers,
      status: reply?.status ?? null,
      bytesSent: 0,
      open: true,
    };
    requests.push(entry);
    response.once('close', () => (entry.open = false));
    if (reply) link.send(response, reply, entry).catch((error: Error) => response.destroy(error));
    else response.destroy();
  }

  const server = await listen((request, response) => {
    for (const [name, value] of Object.entries(COMMON_HEADERS)) response.setHeader(name, value);
    if (!request.url?.startsWith('/')) return response.writeHead(400).end();
    if (request.method === 'OPTIONS') return response.writeHead(204).end();
    const url = new URL(`http://localhost${request.url}`);
    const route = routes.get(url.pathname);
    return route ? route(request, response) : serve(url, request, response);
  }, binding);

  /** The catalog's addresses are relative, so that they hold on the LAN too. Callers get them whole. */
  const resolved = (record: CatalogBook) => ({
    ...record,
    fileUrl: new URL(record.fileUrl, server.url).href,
  });
  const requestsFor = (bookId: string) => requests.filter((request) => request.bookId === bookId);

  return {
    ...server,
    ...link.controls,
    ...faults.controls,
    catalogUrl: server.url + CATALOG_PATH,
    /** Adds a book, or replaces the one with its id. */
    publish: (book: NewBook) => resolved(shelf.publish(book)),
    newEdition: (bookId: string, changes?: Partial<NewBook>) => resolved(shelf.revise(bookId, changes)),
    checkpoint: shelf.checkpoint,
    withdraw: shelf.withdraw,
    books: () => shelf.records().map(resolved),
    /** Oldest first, without CORS preflights. */
    requests,
    requestsFor,
    catalogRequests: () => requests.filter(({ path }) => path.startsWith(CATALOG_PATH)),
    bytesSent: (bookId: string) => requestsFor(bookId).reduce((sum, { bytesSent }) => sum + bytesSent, 0),
    /** Answers a path outside the log, the faults and the link. */
    route: (path: string, handle: RequestListener): void => void routes.set(path, handle),
  };
}

export type Host = Awaited<ReturnType<typeof startHost>>;
