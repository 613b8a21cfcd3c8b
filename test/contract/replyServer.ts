import { gzipSync } from 'node:zlib';
import { listen } from '../host/listen';
import { sample } from './support';

/** How to answer. It travels in the address, so that a case needs no other channel to the server. */
export interface Script {
  size: number;
  ignoreRange?: boolean;
  errorStatus?: number;
  redirect?: boolean;
  noLength?: boolean;
  /** Compresses the body when the request allows it. */
  gzip?: boolean | 'always';
  noCors?: boolean;
  /** Sends this much of the body, then holds the connection until `/cut` is requested. */
  stopAfter?: number;
  dropConnection?: boolean;
}

/** Serves `sample` bytes from another origin, and answers no preflight. */
export function startReplyServer() {
  const held = [];

  return listen((request, response) => {
    const url = new URL(request.url, 'http://localhost');
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    if (request.method === 'OPTIONS') return response.writeHead(405).end();
    if (url.pathname === '/cut') {
      held.splice(0).forEach((reply) => reply.destroy());
      return response.end();
    }

    const script: Script = JSON.parse(url.searchParams.get('script'));
    if (script.dropConnection) return response.destroy();
    if (script.noCors) response.removeHeader('Access-Control-Allow-Origin');
    if (script.errorStatus)
      return response.writeHead(script.errorStatus, { 'Retry-After': 7 }).end('<html>Busy');
    if (script.redirect && url.pathname !== '/moved') {
      return response.writeHead(302, { Location: `/moved${url.search}` }).end();
    }

    const range = script.ignoreRange ? null : request.headers.range?.match(/(\d+)-(\d*)/);
    const start = Number(range?.[1] ?? 0);
    const end = range?.[2] ? Number(range[2]) + 1 : script.size;
    const gzip =
      script.gzip === 'always' || (script.gzip && request.headers['accept-encoding']?.includes('gzip'));
    const body = gzip ? gzipSync(sample(start, end)) : sample(start, end);
    response.writeHead(range ? 206 : 200, {
      'Cache-Control': 'max-age=3600',
      'Content-Type': 'application/pdf',
      'X-Path': url.pathname,
      ...(range && { 'Content-Range': `bytes ${start}-${end - 1}/${script.size}` }),
      ...(gzip && { 'Content-Encoding': 'gzip' }),
      ...(!script.noLength && { 'Content-Length': body.length }),
    });
    response.write(body.subarray(0, script.stopAfter));
    if (script.stopAfter === undefined) response.end();
    else held.push(response);
  });
}
