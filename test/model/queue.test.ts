import { observe } from '@legendapp/state';
import { deviceWith, faults, finish, HOUR, MINUTE, pass, sleep } from './support';

describe('the queue', () => {
  test('runs two at once, in order, and "download next" goes first', async () => {
    const device = await deviceWith(['a', 'b', 'c', 'd']);
    await device.downloads.download(['a', 'b', 'c', 'd']);
    await device.downloads.downloadNext('d');
    await device.settings.change({ gradeId: '9' });
    await pass(1000);
    expect(device.states('a', 'b', 'c', 'd')).toEqual(['downloading', 'downloading', 'queued', 'queued']);

    await device.launch();
    await device.reach('c', 'ready');
    expect(device.ministry.requests.map(({ id }) => id).join('')).toBe('ababdc');
    expect(device.ministry.bytesSent()).toBe(4 * 400_000);
  });

  test('takes a PDF past extracting, and an archive through it', async () => {
    const device = await deviceWith(['pdf', { id: 'rar', format: 'rar' }]);
    const seen = { pdf: new Set(), rar: new Set() };
    for (const id in seen) observe(() => void seen[id].add(device.shelf.get(id)?.state));
    await device.install('pdf', 'rar');
    expect([...seen.pdf]).toEqual([undefined, 'queued', 'downloading', 'ready']);
    expect([...seen.rar]).toEqual([undefined, 'queued', 'downloading', 'extracting', 'ready']);
    expect(device.shelf.get('rar')).toMatchObject({ archivePath: null, edition: '2024', error: null });
    expect(device.strays()).toEqual([]);
  });

  test('gives the slot of a book that waits for the engine to the next one', async () => {
    const device = await deviceWith(['a', 'b', 'c']);
    device.services.pdf.countPages = () => new Promise(() => {});
    await device.downloads.download(['a', 'b', 'c']);
    await device.reach('c', 'checking');
    expect(device.states('a', 'b')).toEqual(['checking', 'checking']);
  });

  test('makes no request after a relaunch for a paused or a cancelled book', async () => {
    const device = await deviceWith(['a', 'b']);
    await device.downloads.download(['a', 'b']);
    await device.reachBytes('a', 160_000);
    await finish(Promise.all([device.downloads.pause('a'), device.downloads.cancel('b')]));
    await device.launch();
    device.connect({ online: false });
    device.connect();
    await pass(HOUR);
    expect(device.link.tries).toBe(2);
    expect(device.view('a')).toMatchObject({ state: 'paused', problem: null, bytesDone: 160_000 });
    expect(device.view('b').state).toBe('not_downloaded');
    expect(device.drives.paths()).toHaveLength(1);
  });

  test('starts one writer for double taps and quick pauses', async () => {
    const device = await deviceWith(['a']);
    device.latency = () => 3;
    for (let tap = 0; tap < 20; tap++) {
      void device.downloads.pause('a');
      void device.downloads.download(['a']);
      void device.downloads.download(['a']);
      await pass(tap * 17);
    }
    await device.reach('a', 'ready');
    expect(device.breaches).toEqual([]);
    expect(device.ministry.bytesSent()).toBe(400_000);
  });

  test('pauses and resumes although stopping the transfer is slow and then throws', async () => {
    const device = await deviceWith(['a']);
    const { transfer } = device.services;
    const { fetchRange } = transfer;
    transfer.fetchRange = (request) =>
      fetchRange(request).catch(() => sleep(2000).then(() => Promise.reject(new Error('No such task'))));
    await device.downloads.download(['a']);
    await device.reachBytes('a', 160_000);
    await device.downloads.pause('a');
    expect(device.view('a').state).toBe('paused');
    await device.install('a');
    expect(device.ministry.requests.map(({ range }) => range)).toEqual(['bytes=0-', 'bytes=160000-']);
  });

  test('pauses and resumes all, and overall progress never falls', async () => {
    const device = await deviceWith([{ id: 'a', size: 20_000 }, 'b', 'c', 'd']);
    await device.downloads.download(['a', 'b', 'c', 'd']);
    await pass(2000);
    const before = device.downloads.summary();
    expect(before).toMatchObject({ active: 3, running: 2, finished: 1, bytesTotal: 1_220_000 });
    expect(device.view('b').bytesPerSecond).toBeGreaterThan(80_000);
    expect(device.view('b').secondsLeft).toBe(3);

    await device.downloads.pauseAll();
    await pass(MINUTE);
    expect(device.downloads.summary()).toMatchObject({ active: 0, paused: 3, secondsLeft: null });
    expect(device.downloads.summary().bytesDone).toBeGreaterThanOrEqual(before.bytesDone);
    expect(device.ministry.requestsFor('d')).toEqual([]);

    await device.downloads.download(device.downloads.pausedIds());
    await device.reach('d', 'ready');
    expect(device.ministry.bytesSent()).toBe(1_220_000);
  });

  test('writes nothing and wakes no other row as bytes arrive, with 500 books queued', async () => {
    const ids = Array.from({ length: 500 }, (_, index) => `${index}`);
    const device = await deviceWith(ids.map((id) => ({ id, size: id.length === 1 ? 400_000 : 50 })));
    const setItem = jest.spyOn(device.services.keyValue, 'setItem');
    await finish(device.downloads.download(device.downloads.planBatch(ids).bookIds));
    const redraws = { 0: 0, 499: 0 };
    for (const id in redraws) observe(() => device.view(id) && void redraws[id]++);
    await pass(3000);
    expect(redraws).toEqual({ 0: 13, 499: 1 });
    expect(setItem).toHaveBeenCalledTimes(502);
  });

  test('waits for Wi-Fi when told to, also in the middle of a book', async () => {
    const device = await deviceWith(['a']);
    await device.settings.change({ wifiOnly: true });
    await device.downloads.download(['a']);
    await device.reachBytes('a', 100_000);
    device.connect({ metered: true });
    await pass(HOUR);
    expect(device.view('a').state).toBe('waiting_wifi');
    expect(device.link.tries).toBe(1);
    device.connect();
    await device.reach('a', 'ready');
    expect(device.ministry.bytesSent()).toBe(400_000);
  });

  test('asks before a batch of over 50 MB on mobile data', async () => {
    const device = await deviceWith(['a', { id: 'b', sizeBytes: 50_000_000 }]);
    const plan = () => device.downloads.planBatch(['a', 'b']);
    expect(plan()).toEqual({ bookIds: ['a', 'b'], bytes: 50_400_000, needsConsent: false });
    device.connect({ metered: true });
    expect(plan().needsConsent).toBe(true);
    await device.install('a');
    expect(plan()).toEqual({ bookIds: ['b'], bytes: 50_000_000, needsConsent: false });
  });

  test('hands the rest of the file to the system before a suspension, and lets it wait', async () => {
    const device = await deviceWith(['a'], { system: 'ios' });
    await device.downloads.download(['a']);
    await pass(500);
    device.setSuspending(true);
    await pass(1500);
    device.connect({ online: false });
    await pass(2 * MINUTE);
    device.setSuspending(false);
    device.connect();
    await device.reach('a', 'ready');
    expect(device.ministry.requests.map(({ range, background }) => [range, background])).toEqual([
      ['bytes=0-131071', false],
      ['bytes=131072-', true],
    ]);
  });

  test('hands over a range that is stuck, before the system stops the app', async () => {
    const device = await deviceWith(['a'], { system: 'ios' });
    device.ministry.failOnce(faults.silence());
    await device.downloads.download(['a']);
    await pass(500);
    device.setSuspending(true);
    await pass(15_000);
    expect(device.ministry.requests[1]).toMatchObject({ range: 'bytes=0-', background: true });
    expect(device.hasRight('a')).toBe(true);
  });
});
