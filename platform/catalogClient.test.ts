import { CATALOG, faults, startHost } from '@/test/host';
import { createCatalogClient } from './catalogClient';

let host;
beforeEach(async () => (host = await startHost()));
afterEach(async () => {
  jest.restoreAllMocks();
  await host.close();
});

const fetchCatalog = () => createCatalogClient(host.catalogUrl).fetch();

test('the reply arrives as text, with the address that answered', async () => {
  const body = 'كتاب '.repeat(50_000);
  host.failOnce(faults.text(body), CATALOG);
  expect(await fetchCatalog()).toEqual({ url: host.catalogUrl, body });
});

test("a phone's HTTP cache is told not to answer", async () => {
  await fetchCatalog();
  expect(host.catalogRequests()).toMatchObject([{ headers: { 'cache-control': 'no-cache' } }]);
});

test('an error status is unreachable', async () => {
  host.failOnce(faults.httpError(503), CATALOG);
  await expect(fetchCatalog()).rejects.toThrow('unreachable');
});

test('a silent host is given 15 seconds', async () => {
  host.failOnce(faults.silence(), CATALOG);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const fetching = fetchCatalog();
  const [giveUp] = timers.mock.calls.find(([, delay]) => delay === 15_000);
  giveUp();
  await expect(fetching).rejects.toThrow('unreachable');
});

test('a reply with no stated length is cut off at 20 MB', async () => {
  const endless = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(1_000_000)) });
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: true, url: host.catalogUrl, headers: new Headers(), body: endless });
  await expect(fetchCatalog()).rejects.toThrow('too_large');
});

test('plain HTTP off this device is refused before any request', async () => {
  const request = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('no network in tests'));
  await expect(createCatalogClient('http://books.example/catalog.json').fetch()).rejects.toThrow('insecure');
  expect(request).not.toHaveBeenCalled();
});
