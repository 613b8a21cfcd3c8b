import { deviceWith, faults, HOUR, mockPdf, pass, SYSTEMS, until } from './support';

const SIZE = 400_000;

const both = (outer, inner) => (ask, answer) => outer(ask, (heard) => inner(heard, answer));
const answeredBy = (url: string) => (ask, answer) => ({ ...answer(ask), url });
const withoutCors = (ask, answer) => ({ ...answer(ask), headers: { 'access-control-allow-origin': '' } });

/** Each fault, and how the book ends when it lasts: ready, or a state and its problem. */
const CASES = [
  ['Range ignored', faults.ignoreRange(), 'ready'],
  ['a range that starts early', faults.shiftedRange(-5000), 'ready'],
  ['a range that starts late', faults.shiftedRange(5000), 'failed bad_reply'],
  ['a hidden Content-Range', faults.hiddenHeaders(), 'ready'],
  ['a hidden range that starts early', both(faults.hiddenHeaders(), faults.shiftedRange(-5000)), 'ready'],
  ['416', faults.unsatisfiable(), 'failed bad_range'],
  ['an empty body', faults.emptyBody(), 'failed bad_reply'],
  ['a short body', faults.shortBody(30_000), 'ready'],
  ['no Content-Length', faults.noContentLength(), 'ready'],
  ['a redirect to another HTTPS host', answeredBy('https://cdn.example/a'), 'ready'],
  ['a redirect down to HTTP', answeredBy('http://cdn.example/a'), 'failed insecure_redirect'],
  ['gzip', faults.gzip(), 'ready'],
  [
    'an error page with no CORS header',
    both(withoutCors, faults.httpError(503)),
    { web: 'failed bad_reply', android: 'failed server_busy', ios: 'failed server_busy' },
  ],
  ['an overlong body', faults.overlongBody(), 'ready'],
  ['another file of the same size', faults.replaced(mockPdf(SIZE, 'other')), 'corrupt hash_mismatch'],
  ['another file of another size', faults.replaced(mockPdf(SIZE + 9, 'other')), 'failed file_changed'],
  ['a Wi-Fi login page', faults.loginPage(), 'failed web_page'],
  ['an error in JSON under a 200', faults.text('{"error":"quota"}'), 'failed bad_reply'],
  ['408', faults.httpError(408), 'failed server_busy'],
  ['429', faults.httpError(429), 'failed server_busy'],
  ['503', faults.httpError(503), 'failed server_busy'],
  ['Range ignored and the body cut', both(faults.cut(100_000), faults.ignoreRange()), 'failed bad_reply'],
  ['silence', faults.silence(), 'paused stalled'],
];

async function pausedMidway(system: string) {
  const device = await deviceWith(['a'], { system });
  await device.downloads.download(['a']);
  await device.reachBytes('a', 150_000);
  await device.downloads.pause('a');
  await pass(1000);
  return device;
}

describe.each(SYSTEMS)('resuming on %s', (system) => {
  test.each(CASES)('meets %s once and reaches ready with no tap', async (_name, fault) => {
    const device = await pausedMidway(system);
    device.ministry.failOnce(fault);
    await device.install('a');
    expect(device.hasRight('a')).toBe(true);
    expect(device.strays()).toEqual([]);
  });

  test.each(CASES)('meets %s for good and ends without a loop', async (_name, fault, endings) => {
    const ending = endings[system] ?? endings;
    const device = await pausedMidway(system);
    device.ministry.fail(fault);
    await device.downloads.download(['a']);
    await pass(100);
    await until(() => device.downloads.summary().active === 0, HOUR);
    const tries = device.link.tries;
    await pass(HOUR);

    const { state, problem, retryAt } = device.view('a');
    expect([state, problem].filter(Boolean).join(' ')).toBe(ending);
    expect(retryAt).toBeNull();
    expect(device.hasRight('a')).toBe(ending === 'ready');
    expect(device.link.tries).toBe(tries);
    expect(device.ministry.bytesSent()).toBeLessThan(9 * SIZE);
  });

  test.each([
    ['a login page', faults.loginPage()],
    ['an error page', faults.httpError(500)],
    ['a page sent as the range', (ask, answer) => ({ ...faults.loginPage()(ask, answer), status: 206 })],
    ['a long page that is cut', both(faults.cut(), faults.text(`<html>${' '.repeat(9000)}`, 'text/html'))],
  ])('keeps the partial file from %s', async (_name, fault) => {
    const device = await pausedMidway(system);
    const before = device.partial();
    device.ministry.fail(fault);
    await device.downloads.download(['a']);
    await pass(HOUR);
    expect(device.partial().equals(before)).toBe(true);
  });

  test.each([
    ['the same size', { size: SIZE }],
    ['another size', { size: 300_000 }],
    ['a size below the partial file', { size: 50_000 }],
    ['another address', { fileUrl: 'https://books.example/2025' }],
  ])('follows a file replaced midway by one with %s', async (_name, change) => {
    const device = await pausedMidway(system);
    await pass(HOUR);
    device.ministry.publish({ id: 'a', edition: '2025', ...change });
    await device.install('a');
    expect(device.hasRight('a')).toBe(true);
    expect(device.books.ready('a').edition).toBe('2025');
    expect(device.strays()).toEqual([]);
  });

  test('hashes a complete partial file without a request, and drops an oversized one', async () => {
    for (const extra of [0, 10]) {
      const device = await pausedMidway(system);
      const whole = device.ministry.pdfOf(device.view('a').book.sha256);
      device.drives.put(device.drives.paths(/\.part$/)[0], Buffer.concat([whole, Buffer.alloc(extra)]));
      const sent = device.ministry.bytesSent();
      await device.install('a');
      expect(device.hasRight('a')).toBe(true);
      expect(device.ministry.bytesSent() - sent).toBe(extra ? SIZE : 0);
    }
  });

  test('fetches a fresh book from a host that compresses everything', async () => {
    const device = await deviceWith(['a'], { system });
    device.ministry.fail(faults.gzip());
    await device.install('a');
    expect(device.hasRight('a')).toBe(true);
  });

  test('does not fetch a damaged file twice when it came in one go', async () => {
    const device = await deviceWith(['a'], { system });
    device.ministry.fail(faults.damaged());
    await device.downloads.download(['a']);
    await pass(HOUR);
    expect(device.view('a')).toMatchObject({ state: 'corrupt', problem: 'hash_mismatch', bytesDone: 0 });
    expect(device.ministry.bytesSent()).toBe(SIZE);
    expect(device.drives.paths()).toEqual([]);
  });

  test('receives at most 1.02 times the file over ten cuts and a kill', async () => {
    const size = 30_000_000;
    const device = await deviceWith([{ id: 'a', size }], { system });
    Object.assign(device.link, { bytesPerSecond: 50_000, chunkBytes: 16_000 });
    await device.downloads.download(['a']);
    for (let stop = 1; stop <= 11; stop++) {
      await device.reachBytes('a', (size * stop) / 12);
      if (stop === 6) await device.launch();
      else {
        device.connect({ up: false });
        await device.reach('a', 'paused');
        device.connect();
      }
    }
    await device.reach('a', 'ready');
    expect(device.hasRight('a')).toBe(true);
    expect(device.ministry.bytesSent() / size).toBeLessThanOrEqual(1.02);
  });
});
