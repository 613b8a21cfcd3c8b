import sirv from 'sirv';
import type { Host } from '@/test/host';
import { listen } from '@/test/host/listen';
import { HOST_PREFIX } from './webBuild';

/** A page on the app's origin where the app does not run. */
export const BLANK_PATH = '/blank';

/** Serves a web export on an origin of its own, so that its storage is its own and the host is cross-origin. */
export async function startSite(build: string, host: Host) {
  let serveFiles = sirv(build, { single: true, etag: true });
  const server = await listen((request, response) => {
    if (request.url === BLANK_PATH) return response.writeHead(200, { 'content-type': 'text/html' }).end();
    if (!request.url.startsWith(HOST_PREFIX)) return serveFiles(request, response);
    response.writeHead(307, { location: host.url + request.url.slice(HOST_PREFIX.length) }).end();
  });
  return {
    ...server,
    /** Also serves this folder's files. */
    mount(folder: string) {
      const [first, rest] = [sirv(folder, { dev: true }), serveFiles];
      serveFiles = (request, response) => first(request, response, () => rest(request, response));
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
