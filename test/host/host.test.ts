import { get } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { parseCatalog } from '@/features/catalog/lib/parseCatalog';
import { cachedFile } from './cache';
import { CATALOG, faults, noise, sha256Of, startHost, type Host } from '.';

const FILE = noise(1000);
const TAIL = FILE.subarray(400);
const FROM_400 = { range: 'bytes=400-' };

let host: Host;
let url: string;

beforeEach(async () => {
  host = await startHost();
  url = host.publish({ id: 'book', file: FILE }).fileUrl;
});
afterEach(() => host.close());

/** The reply as it crossed the wire: not decoded, not redirected, and kept even when it was cut. */
const ask = (headers = {}, address = url) =>
  new Promise<any>((resolve, reject) => {
    get(address, { headers }, (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk));
      response.on('close', () => {
        const { statusCode: status, complete } = response;
        resolve({ ...response.headers, status, complete, body: Buffer.concat(chunks) });
      });
    }).on('error', reject);
  });

test('the app reads the catalog, and each address in it leads to its file', async () => {
  const large = noise(1_200_000, 'large');
  host.publish({ id: 'كتاب 1/2', file: cachedFile('host-test.bin', () => [large]) });
  const { body } = await ask({}, host.catalogUrl);
  const { books } = parseCatalog({ url: host.catalogUrl, body: String(body) });

  expect(books).toEqual(host.books());
  for (const book of books) expect(sha256Of((await ask({}, book.fileUrl)).body)).toBe(book.sha256);
  expect(books[1].sha256).toBe(sha256Of(large));
});

test('ranges, If-Range and CORS follow HTTP', async () => {
  const part = await ask({ range: 'bytes=10-19' });
  expect(part).toMatchObject({
    status: 206,
    'content-range': 'bytes 10-19/1000',
    body: FILE.subarray(10, 20),
  });
  expect(part['access-control-allow-origin']).toBe('*');
  expect(await ask({ range: 'bytes=400-5000', 'if-range': part.etag })).toMatchObject({ body: TAIL });
  expect(await ask({ range: 'bytes=-600' })).toMatchObject({ status: 206, body: TAIL });
  expect(await ask({ ...FROM_400, 'if-range': '"old"' })).toMatchObject({ status: 200, body: FILE });
  expect(await ask({ range: 'bytes=1000-' })).toMatchObject({ status: 416, 'content-range': 'bytes */1000' });
  expect(await ask({}, `${host.url}/books/other.pdf`)).toMatchObject({ status: 404 });
});

const OTHER = noise(1200, 'other');

test.each([
  ['ignoreRange', faults.ignoreRange(), { status: 200, body: FILE }],
  [
    'shiftedRange',
    faults.shiftedRange(-100),
    { 'content-range': 'bytes 300-999/1000', body: FILE.subarray(300) },
  ],
  ['unsatisfiable', faults.unsatisfiable(), { status: 416 }],
  ['replaced', faults.replaced(OTHER), { etag: `"${sha256Of(OTHER)}"`, body: OTHER.subarray(400) }],
  ['damaged', faults.damaged(400), { body: Buffer.from([~TAIL[0], ...TAIL.subarray(1)]) }],
  ['shortBody', faults.shortBody(), { complete: true, body: TAIL.subarray(0, 300) }],
  ['emptyBody', faults.emptyBody(), { status: 206, complete: true, body: Buffer.alloc(0) }],
  ['overlongBody', faults.overlongBody(2), { body: Buffer.concat([TAIL, Buffer.from('!!')]) }],
  ['cut', faults.cut(50), { complete: false, 'content-length': '600', body: TAIL.subarray(0, 50) }],
  ['noContentLength', faults.noContentLength(), { 'transfer-encoding': 'chunked', body: TAIL }],
  ['hiddenHeaders', faults.hiddenHeaders(), { 'access-control-expose-headers': '' }],
  ['redirectLoop', faults.redirectLoop(), { status: 302, location: '/books/book.pdf' }],
  ['httpError', faults.httpError(503, 7), { status: 503, 'retry-after': '7' }],
  ['loginPage', faults.loginPage(), { status: 200, 'content-type': 'text/html' }],
])('%s can strike once', async (_name, fault, expected) => {
  host.failOnce(fault);
  expect(await ask(FROM_400)).toMatchObject(expected);
  expect(await ask(FROM_400)).toMatchObject({ status: 206, complete: true, body: TAIL });
});

test('lasting faults combine, spare the catalog and end when told', async () => {
  host.fail(faults.gzip());
  const stopRedirecting = host.fail(faults.redirect(), 'book');
  const { location } = await ask();
  expect(gunzipSync((await ask({}, new URL(location, url).href)).body)).toEqual(FILE);
  expect(await ask({}, host.catalogUrl)).not.toHaveProperty('content-encoding');

  stopRedirecting();
  expect(await ask()).toMatchObject({ status: 200, 'content-encoding': 'gzip' });
});

test('single faults wait for their own target, and strike in order', async () => {
  host.failOnce(faults.text('[{"id":'), CATALOG);
  host.failOnce(faults.httpError(500), CATALOG);
  expect(await ask()).toMatchObject({ body: FILE });
  expect(String((await ask({}, host.catalogUrl)).body)).toBe('[{"id":');
  expect(await ask({}, host.catalogUrl)).toMatchObject({ status: 500 });
});

test.each([
  ['release', TAIL],
  ['cut', TAIL.subarray(0, 300)],
])('a gate holds a reply at its byte until %s', async (ending, body) => {
  const gate = host.hold('book', 700);
  const reply = ask(FROM_400);
  await gate.reached;
  expect(host.requestsFor('book')).toMatchObject([{ ...FROM_400, status: 206, bytesSent: 300, open: true }]);

  gate[ending]();
  expect(await reply).toMatchObject({ body });
  expect(host.bytesSent('book')).toBe(body.length);
});

test('going offline cuts running replies and refuses new ones', async () => {
  const gate = host.hold('book', 100);
  const running = ask();
  await gate.reached;
  host.setOffline(true);
  expect(await running).toMatchObject({ complete: false });
  await expect(ask()).rejects.toMatchObject({ code: 'ECONNRESET' });

  host.setOffline(false);
  expect(await ask(FROM_400)).toMatchObject({ body: TAIL });
});

test('a throttled reply takes at least its time', async () => {
  host.throttle(5000);
  const start = performance.now();
  expect(await ask()).toMatchObject({ body: FILE });
  expect(performance.now() - start).toBeGreaterThan(150);
});
