import { deviceWith, faults, HOUR, MINUTE, pass } from './support';

const gapsBetween = (requests) => requests.slice(1).map(({ at }, index) => at - requests[index].at);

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
