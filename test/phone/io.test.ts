import { resetPhone, setCardMounted, setConnection, storage, tasks } from './doubles/io';
import { rmSync } from 'node:fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { trimBackup } from '@/platform/phone/backup';
import { suites } from '../contract/io';
import { startReplyServer } from '../contract/replyServer';
import { external, failureOf, internal, LARGE, type Rig } from '../contract/support';
import { expectPartial, request, stalled } from '../contract/transfer';
import { createRig } from './rig';

let server;
let rig: Rig;

beforeAll(async () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  server = await startReplyServer();
  rig = createRig(server.url);
});
afterAll(() => server.close());
beforeEach(resetPhone);

describe.each(Object.entries(suites))('the %s contract', (_, suite) => {
  test.each(Object.entries(suite))('%s', (_, run) => run(rig));
});

describe('on a phone', () => {
  test('only a background request uses the background session, and none leaves its listener', async () => {
    for (const background of [false, true]) await request(rig, { size: 9 }, { background, maxSize: 18 });

    expect(tasks.slice(-2)).toMatchObject([
      { options: { sessionType: 1 }, listening: false },
      { options: { sessionType: 0 }, listening: false },
    ]);
  });

  test('an address leaves iOS nothing to escape, which would escape its spaces twice', async () => {
    await request(rig, { size: 9 }, { url: `${rig.server}/Math%20[1|2].pdf?script={%22size%22:9}` });

    expect(tasks.at(-1).url).toBe(`${rig.server}/Math%20%5B1%7C2%5D.pdf?script=%7B%22size%22:9%7D`);
  });

  test('a cut body is judged by its declared length, where the system keeps it', async () => {
    const judge = jest.fn(() => ({ action: 'discard' }));
    const { failure } = await stalled(rig, { judge });

    await rig.load(`${rig.server}/cut`);

    expect(await failure).toBe('TransferError network');
    const heads = rig.keepsCutBodies ? [{ status: null, headers: { 'content-length': `${LARGE}` } }] : [];
    expect(judge.mock.calls.flat()).toMatchObject(heads);
  });

  test('a download that refuses to be cancelled holds nothing up', async () => {
    const stop = new AbortController();
    const { failure } = await stalled(rig, { signal: stop.signal });
    tasks.at(-1).stubborn = true;

    stop.abort();

    expect(await failure).toBe('TransferError aborted');
    await request(rig, { size: 9000 });
    await expectPartial(rig, 9000);
  });

  test('a card pulled midway is not taken for a network fault', async () => {
    const { failure } = await stalled(rig);

    setCardMounted(false);
    rmSync(storage.card, { recursive: true });
    await rig.load(`${rig.server}/cut`);

    expect(await failure).toBe('StorageError unavailable');
  });

  test('a disk that holds a segment but not its copy is full, and keeps what fitted', async () => {
    await request(rig, { size: 500 });
    storage.freeBytes = 8500 + 100;

    const failure = await failureOf(request(rig, { size: 9000 }, { headers: { Range: 'bytes=500-' } }));

    expect(failure).toBe('StorageError full');
    await expectPartial(rig, 600);
  });

  test('a slow copy reports progress and can be abandoned', async () => {
    await rig.files.write(internal('book'), 'whole book');
    const { appendFile } = BlobUtil.fs;
    jest
      .spyOn(BlobUtil.fs, 'appendFile')
      .mockImplementationOnce((to) => appendFile(to, 'whole', 'utf8').then(() => new Promise(() => {})));
    const stop = new AbortController();
    const onProgress = jest.fn(() => stop.abort());

    const copy = rig.files.copy(internal('book'), external('book'), { signal: stop.signal, onProgress });

    expect(await failureOf(copy)).toBe('StorageError io');
    expect(onProgress.mock.calls).toEqual([[5]]);
  });

  test('iCloud is told to skip books and the engine, and not notes', async () => {
    await trimBackup(rig.volumes);

    const skipped = Platform.OS === 'ios' ? ['books', 'engine'] : [];
    expect([...storage.notBackedUp]).toEqual(skipped.map((name) => `${storage.documents}/${name}`));
  });

  test('mobile data is metered, and no address is probed to learn that', () => {
    setConnection('cellular');

    expect(rig.network.current()).toEqual({ online: true, metered: true });
    expect(fetch).not.toHaveBeenCalled();
  });
});
