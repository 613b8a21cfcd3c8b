import { deviceWith, HOUR, MINUTE, pass, until } from './support';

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
