import { sha256Of, startHost, type Host } from '@/test/host';
import { addPanelRoutes } from './panelRoutes';

let host: Host;

beforeEach(async () => {
  host = await startHost();
  host.publish({ id: 'book' });
  addPanelRoutes(host);
});
afterEach(() => host.close());

const post = (body: string) => fetch(`${host.url}/switches`, { method: 'POST', body });
const flip = async (switches: object) => (await post(JSON.stringify(switches))).json();

async function fetchBook() {
  const [book] = host.books();
  const response = await fetch(book.fileUrl, { headers: { range: 'bytes=0-' } }).catch(() => null);
  const intact = response !== null && sha256Of(Buffer.from(await response.arrayBuffer())) === book.sha256;
  return { status: response?.status, intact, edition: book.edition };
}

test.each([
  [{ offline: true }, { status: undefined }],
  [{ ignoreRanges: true }, { status: 200, intact: true }],
  [{ httpError: '503' }, { status: 503 }],
  [{ damagedFile: true }, { status: 206, intact: false }],
  [{ newEdition: true }, { edition: '2025', intact: true }],
])('%j lasts until it is switched off', async (switches, expected) => {
  expect(await flip(switches)).toEqual({ catalogChanged: 'newEdition' in switches });
  expect(await flip(switches)).toEqual({ catalogChanged: false });
  expect(await fetchBook()).toMatchObject(expected);
  await flip({});
  expect(await fetchBook()).toEqual({ status: 206, intact: true, edition: '2024' });
});

test.each(['{"offline":', '{"offline":true,"httpError":"teapot"}'])('%s is refused whole', async (body) => {
  expect((await post(body)).status).toBe(400);
  expect(await fetchBook()).toMatchObject({ intact: true });
});
