import { deviceWith, faults, finish, HOUR, pass, sleep, until } from './support';

async function deviceHolding(...books) {
  const device = await deviceWith(books);
  await device.install(...device.ministry.records.keys());
  await pass(1000);
  return device;
}

describe('the startup scan', () => {
  test('marks a truncated book corrupt, and Delete removes its file and no other', async () => {
    const device = await deviceHolding('a');
    const path = device.pdfPath('a');
    device.drives.put('internal/notes/snapshot.png', Buffer.from('picture'));
    await device.books.rememberPage('a', 9);
    device.drives.truncate(path);
    await device.launch();
    expect(device.view('a')).toMatchObject({ state: 'corrupt', problem: 'file_altered', readable: false });
    expect(device.drives.read(path)).toBeDefined();

    await device.downloads.remove('a');
    expect(device.drives.paths()).toEqual(['internal/notes/snapshot.png']);
    await device.install('a');
    expect(device.books.ready('a').lastPage).toBe(9);
  });

  test('reads only the files whose size or date changed, and those once', async () => {
    const device = await deviceHolding('same', 'touched', 'gone');
    const path = device.pdfPath('touched');
    device.drives.put(path, device.drives.read(path));
    device.drives.erase(device.pdfPath('gone'));
    await device.launch();
    await device.launch();
    expect(device.drives.hashed).toEqual([path]);
    expect(device.states('same', 'touched')).toEqual(['ready', 'ready']);
    expect(device.view('gone')).toMatchObject({ state: 'corrupt', problem: 'file_missing' });
  });

  test('marks a leftover archive corrupt, and Retry downloads nothing', async () => {
    const device = await deviceWith([{ id: 'a', format: 'rar' }]);
    await device.downloads.download(['a']);
    await device.reach('a', 'extracting');
    await device.launch();
    expect(device.view('a')).toMatchObject({ state: 'corrupt', problem: 'leftover_archive' });
    expect(device.drives.paths()).toEqual([`internal/${device.shelf.get('a').archivePath}`]);
    device.connect({ online: false });
    await device.install('a');
    expect(device.link.tries).toBe(1);
  });

  test('finishes archives that were still waiting for the app to come back on screen', async () => {
    const ids = ['a', 'b', 'c'];
    const device = await deviceWith(ids.map((id) => ({ id, format: 'rar' })));
    device.services.extractor.measure = () => new Promise(() => {});
    await device.downloads.download(ids);
    await until(() => device.downloads.summary().arrived === 3);
    await device.launch();
    for (const id of ids) await device.reach(id, 'ready');
    expect(device.link.tries).toBe(3);
  });

  test('clears orphaned temporary files, and nothing that it did not make', async () => {
    const device = await deviceHolding('a');
    const foreign = 'external/books/My scans/1.pdf';
    const orphan = `internal/books/${'0'.repeat(16)}-${'f'.repeat(16)}/work/download.part`;
    for (const path of [foreign, orphan, device.pdfPath('a').replace('book.pdf', 'work/draft.part')]) {
      device.drives.put(path, Buffer.from('bytes'));
    }
    await device.launch();
    expect(device.strays()).toEqual([foreign, 'external/books/My scans']);
  });

  test('gives back the book and the partial file of unreadable records', async () => {
    const device = await deviceWith([{ id: 'whole', format: 'rar' }, 'half']);
    await device.install('whole');
    await device.downloads.download(['half']);
    await device.reachBytes('half', 160_000);
    for (const id of ['whole', 'half']) device.rows.set(`kurrasa:book:${id}`, '{"cut');
    await device.launch();
    expect(device.hasRight('whole')).toBe(true);
    expect(device.view('half')).toMatchObject({ state: 'paused', bytesDone: 160_000 });
  });
});

describe('a book that does not open', () => {
  test.each([
    ['pdf', 'pdf_password'],
    ['rar', 'archive_split'],
  ])('as a %s is corrupt with its cause, %s', async (format, flaw) => {
    const device = await deviceWith([{ id: 'a', format, facts: { flaw } }]);
    for (let tap = 0; tap < 2; tap++) {
      await device.downloads.download(['a']);
      await pass(HOUR);
    }
    expect(device.view('a')).toMatchObject({ state: 'corrupt', problem: flaw, actions: ['retry', 'delete'] });
    expect(device.link.tries).toBe(1);
  });

  test.each(['pdf', 'rar'])('as a %s is never corrupt because the engine died', async (format) => {
    const device = await deviceWith([{ id: 'a', format }]);
    device.engine.deaths = 7;
    await device.downloads.download(['a']);
    await pass(HOUR);
    expect(device.view('a')).toMatchObject({ state: 'failed', problem: 'engine_error' });
    await device.launch();
    await device.reach('a', 'ready');
    expect(device.link.tries).toBe(1);
  });

  test('in the Reader is corrupt only if its bytes changed, and Retry mends it', async () => {
    const device = await deviceHolding('a');
    await device.downloads.reportDamage('a');
    expect(device.view('a').state).toBe('ready');
    device.drives.rot(device.pdfPath('a'));
    await device.books.derive('a', 'text', async () => 'garbled');
    await device.downloads.reportDamage('a');
    expect(device.view('a').state).toBe('corrupt');
    await device.install('a');
    expect(device.hasRight('a')).toBe(true);
    expect(await device.books.findDerived('a', 'text')).toBeNull();
  });
});

describe('clean-up', () => {
  test('rehashes the books, says what it will free, and frees it', async () => {
    const device = await deviceHolding('good', { id: 'rotten', format: 'rar' });
    device.drives.rot(device.pdfPath('rotten'));
    const report = await device.cleanup.check();
    expect(report).toMatchObject({ checked: 2, corrupt: [{ bookId: 'rotten', problem: 'file_altered' }] });
    const used = device.drives.used('internal');
    await device.cleanup.remove(['good', 'rotten']);
    expect(used - device.drives.used('internal')).toBe(report.corrupt[0].bytes);
    expect(device.states('good', 'rotten')).toEqual(['ready', 'not_downloaded']);
  });

  test('shows progress and can be cancelled', async () => {
    const device = await deviceHolding('a', 'b', 'c');
    device.latency = () => 500;
    const check = device.cleanup.check();
    await until(() => device.cleanup.progress().booksDone === 1);
    expect(device.cleanup.progress()).toMatchObject({
      title: 'Book b',
      bytesDone: 400_000,
      bytesTotal: 1.2e6,
    });
    device.cleanup.cancel();
    expect(await finish(check)).toBeNull();
    expect(device.states('a', 'b', 'c')).toEqual(['ready', 'ready', 'ready']);
  });
});

describe('a new edition', () => {
  async function outdated(change = {}) {
    const device = await deviceHolding('a', 'b');
    const old = device.books.ready('a');
    device.ministry.publish({ id: 'a', edition: '2025', ...change });
    device.ministry.publish({ id: 'c', isNew: true });
    await device.catalog.sync();
    return { device, old };
  }

  test('is listed as new, and replaces the old one only once it has passed its checks', async () => {
    const { device, old } = await outdated({ facts: { pages: 8 } });
    expect(device.downloads.newIdsOfGrade('5')).toEqual(['a', 'c']);
    expect(device.view('a').actions).toEqual(['update', 'delete']);
    device.engine.open.add(device.pdfPath('a'));
    await device.downloads.download(['a']);
    await device.reachBytes('a', 300_000);
    expect(device.books.ready('a')).toBe(old);
    await device.books.rememberPage('a', 16);
    expect(device.books.ready('a').pdf).toBe(old.pdf);

    await device.reach('a', 'ready');
    expect(device.books.ready('a')).toMatchObject({ edition: '2025', pageCount: 8, lastPage: 8 });
    expect(device.downloads.newIdsOfGrade('5')).toEqual(['c']);
    expect([...device.strays(), ...device.breaches]).toEqual([]);
  });

  test('that is corrupt leaves the old one, through clean-up too', async () => {
    const { device, old } = await outdated();
    device.ministry.fail(faults.damaged());
    await device.downloads.download(['a']);
    await device.reach('a', 'corrupt');
    expect(device.view('a')).toMatchObject({ readable: true, actions: ['retry', 'cancel'] });
    await device.cleanup.remove(['a']);
    expect(device.view('a')).toMatchObject({ state: 'ready', hasUpdate: true });
    expect(device.hasRight('a', old.sha256)).toBe(true);
  });

  test('of the very same file costs no download', async () => {
    const device = await deviceHolding('a');
    device.ministry.records.get('a').edition = '2025';
    await device.catalog.sync();
    await device.install('a');
    expect(device.books.ready('a').edition).toBe('2025');
    expect(device.link.tries).toBe(1);
  });

  test('never continues the partial file of another', async () => {
    const device = await deviceWith(['a']);
    await device.downloads.download(['a']);
    await device.reachBytes('a', 160_000);
    await device.downloads.pause('a');
    device.ministry.publish({ id: 'a', edition: '2025' });
    await device.catalog.sync();
    await device.install('a');
    expect(device.ministry.requests.map(({ range }) => range)).toEqual(['bytes=0-', 'bytes=0-']);
    expect(device.strays()).toEqual([]);
  });

  test('gets its own derived file when it arrives while one is being made', async () => {
    const { device } = await outdated();
    const make = jest.fn(({ edition }) => sleep(10_000).then(() => edition));
    const both = Promise.all([
      device.books.derive('a', 'text', make),
      device.books.derive('a', 'text', make),
    ]);
    await device.install('a');
    const [{ root, path }] = await finish(both);
    await device.books.derive('a', 'text', make);
    expect(device.drives.read(`${root}/${path}`).toString()).toBe('2025');
    expect(make).toHaveBeenCalledTimes(2);
    expect(device.strays()).toEqual([]);
  });
});

test('a book that leaves the catalog can still be read and deleted', async () => {
  const device = await deviceHolding('a', 'b');
  device.ministry.records.delete('a');
  await device.catalog.sync();
  await device.launch();
  expect(device.downloads.idsOfGrade('5')).toEqual(['b', 'a']);
  expect(device.books.ready('a').title).toBe('Book a');

  const derived = device.books.derive('a', 'text', () => sleep(1000).then(() => 'text'));
  await device.downloads.remove('a');
  await expect(finish(derived)).rejects.toMatchObject({ fault: 'not_found' });
  expect(device.downloads.idsOfGrade('5')).toEqual(['b']);
  expect(device.strays()).toEqual([]);
});

test('odd ids each get a plain folder of their own, even for one and the same file', async () => {
  const ids = ['math', 'MATH', '../../notes', '__proto__', 'CON', 'a:b\\c?', 'رياضيات', 'ك'.repeat(200)];
  const device = await deviceWith(['math']);
  for (const id of ids) device.ministry.records.set(id, { ...device.ministry.records.get('math'), id });
  await device.catalog.sync();
  await device.install(...ids);
  await device.launch();
  const paths = new Set(ids.map(device.pdfPath));
  expect(paths.size).toBe(ids.length);
  for (const path of paths) expect(path).toMatch(/^internal\/books\/[\da-f-]{33}\/book\.pdf$/);
});
