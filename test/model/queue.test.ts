import { observe } from '@legendapp/state';
import { deviceWith, faults, finish, HOUR, MINUTE, pass, until } from './support';

const gapsBetween = (requests) => requests.slice(1).map(({ at }, index) => at - requests[index].at);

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
});

describe('a lost connection', () => {
  async function cutAt40Percent() {
    const device = await deviceWith(['a', 'b', 'c']);
    await device.downloads.download(['a', 'b', 'c']);
    await device.reachBytes('a', 160_000);
    device.connect({ online: false });
    await device.reach('a', 'paused');
    return device;
  }

  test('pauses, stays paused for a few seconds once it is back, and then resumes alone', async () => {
    const device = await cutAt40Percent();
    await pass(HOUR + 1000);
    expect(device.view('a')).toMatchObject({ state: 'paused', problem: 'offline', fraction: 0.4 });
    expect(device.view('c').state).toBe('waiting_connection');
    device.connect();
    await pass(4000);
    expect(device.view('a').actions[0]).toBe('resume');
    await pass(2000);
    expect(device.view('a').state).toBe('downloading');
    expect(device.ministry.requestsFor('a')[1].headers).toEqual({ Range: 'bytes=160000-' });
  });

  test('does not hold back a tap on Resume, though the system still says offline', async () => {
    const device = await cutAt40Percent();
    device.link.up = true;
    await device.downloads.download(['a']);
    await pass(100);
    expect(device.ministry.requestsFor('a')).toHaveLength(2);
    await device.reach('c', 'ready');
  });

  test('is noticed after 30 seconds without bytes', async () => {
    const device = await deviceWith(['a']);
    device.ministry.failOnce(faults.silence());
    await device.downloads.download(['a']);
    await pass(29_900);
    expect(device.view('a').state).toBe('downloading');
    await pass(200);
    expect(device.view('a')).toMatchObject({ state: 'paused', problem: 'stalled' });
  });

  test('to one host does not hold up the books of another for good', async () => {
    const device = await deviceWith(['a', 'b', 'c']);
    for (const id of ['a', 'b']) device.ministry.fail(faults.cut(0), id);
    await device.downloads.download(['a', 'b', 'c']);
    await pass(MINUTE);
    expect(device.states('a', 'b', 'c')).toEqual(['paused', 'paused', 'ready']);
  });
});

describe('an HTTP error', () => {
  test('of a busy host is retried after 2, 4, 8, 16 and 30 seconds while others go on', async () => {
    const device = await deviceWith(['a', 'b', 'c']);
    for (const id of ['a', 'b']) device.ministry.fail(faults.httpError(503), id);
    await device.downloads.download(['a', 'b', 'c']);
    await pass(1000);
    expect(device.view('a')).toMatchObject({ state: 'failed', httpStatus: 503, retryAt: expect.any(Number) });
    expect(device.view('c').state).toBe('downloading');
    await pass(HOUR);
    const ratios = gapsBetween(device.ministry.requestsFor('a')).map(
      (ms, at) => ms / [2, 4, 8, 16, 30][at] / 1000,
    );
    expect(ratios.map((ratio) => ratio >= 1 && ratio < 1.3)).toEqual(Array(5).fill(true));
  });

  test('honours Retry-After', async () => {
    const device = await deviceWith(['a']);
    device.ministry.failOnce(faults.httpError(429, 90));
    await device.install('a');
    expect(gapsBetween(device.ministry.requests)).toEqual([90_050]);
  });

  test('does not use up the retries while there is progress in between', async () => {
    const device = await deviceWith(['a']);
    for (let round = 0; round < 8; round++) {
      device.ministry.failOnce(faults.httpError(502));
      device.ministry.failOnce(faults.cut(20_000));
    }
    await device.install('a');
    expect(device.ministry.bytesSent()).toBe(400_000);
  });

  test.each([
    [404, 'not_found'],
    [403, 'refused'],
  ])('%d waits for Retry, also over a relaunch', async (httpStatus, problem) => {
    const device = await deviceWith(['a']);
    device.ministry.failOnce(faults.httpError(httpStatus));
    await device.downloads.download(['a']);
    await pass(HOUR);
    await device.launch();
    await pass(HOUR);
    expect(device.view('a')).toMatchObject({ state: 'failed', problem, httpStatus, retryAt: null });
    expect([device.link.tries, device.catalogFetches]).toEqual([1, 1]);
    await device.install('a');
  });
});

describe('space', () => {
  test.each([
    ['pdf', 400_000, 440_000],
    ['rar', 399_993, 880_000],
  ])('for a %s is checked before any request', async (format, size, neededBytes) => {
    const device = await deviceWith([{ id: 'a', format, size }]);
    await device.settings.change({ storageRoot: 'external' });
    device.drives.leaveFree('external', neededBytes - 1);
    await device.downloads.download(['a']);
    await pass(HOUR);
    expect(device.view('a')).toMatchObject({ state: 'failed', problem: 'no_space', neededBytes });
    expect(device.link.tries).toBe(0);
    device.drives.leaveFree('external', neededBytes);
    await device.install('a');
  });

  test('counts what the other download needs, and is checked again when that one ends', async () => {
    const device = await deviceWith([{ id: 'a', format: 'rar' }, 'b']);
    device.drives.leaveFree('internal', 1_000_000);
    await device.downloads.download(['a', 'b']);
    await pass(1000);
    expect(device.view('b')).toMatchObject({ state: 'failed', problem: 'no_space' });
    await device.reach('b', 'ready');
  });

  test('is checked against the sizes that an archive declares', async () => {
    const device = await deviceWith([{ id: 'a', format: 'rar', size: 3000, facts: { declared: 64e6 } }]);
    device.drives.leaveFree('internal', 1e6);
    await device.downloads.download(['a']);
    await device.reach('a', 'failed');
    expect(device.view('a')).toMatchObject({ problem: 'no_space', neededBytes: 64e6 });
    device.drives.leaveFree('internal', 64e6);
    await device.install('a');
    expect(device.link.tries).toBe(1);
  });

  test('that runs out midway keeps the partial file and says what is needed, though no record fits', async () => {
    const device = await deviceWith(['a']);
    await device.downloads.download(['a']);
    await device.reachBytes('a', 160_000);
    device.drives.leaveFree('internal', 10_000);
    await pass(HOUR);
    expect(device.view('a')).toMatchObject({ problem: 'no_space', bytesDone: 170_000, neededBytes: 270_000 });
    device.drives.leaveFree('internal', 270_000);
    await device.install('a');
    expect(device.ministry.requests.map(({ range }) => range)).toEqual(['bytes=0-', 'bytes=170000-']);
  });

  test('can be freed on a disk too full to take a record', async () => {
    const device = await deviceWith(['a']);
    await device.install('a');
    device.drives.leaveFree('internal', 0);
    await device.downloads.remove('a');
    expect(device.view('a').state).toBe('not_downloaded');
    expect(device.drives.paths()).toEqual([]);
  });

  test('is not even looked for past the limit of 2 GB', async () => {
    const device = await deviceWith([{ id: 'a', sizeBytes: 2_000_000_001 }]);
    await device.downloads.download(['a']);
    await until(() => device.view('a').problem === 'too_large', 1);
    expect(device.link.tries).toBe(0);
  });
});

describe('a record that cannot be written', () => {
  test('is shown, does not loop, and costs no second download', async () => {
    const device = await deviceWith(['a']);
    await device.downloads.download(['a']);
    await pass(1000);
    device.recordsFail = true;
    await pass(MINUTE);
    const { writes } = device;
    await pass(HOUR);
    expect(device.writes).toBe(writes);
    expect(device.view('a')).toMatchObject({ state: 'failed', problem: 'not_saved' });
    device.recordsFail = false;
    await device.install('a');
    expect(device.link.tries).toBe(1);
  });

  test('rejects a pause, which stops the transfer all the same', async () => {
    const device = await deviceWith(['a']);
    await device.downloads.download(['a']);
    await device.reachBytes('a', 160_000);
    device.recordsFail = true;
    await expect(device.downloads.pause('a')).rejects.toMatchObject({ problem: 'not_saved' });
    await pass(HOUR);
    expect(device.ministry.bytesSent()).toBe(160_000);
  });
});
