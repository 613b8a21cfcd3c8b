import { deviceWith, finish, HOUR, pass, until } from './support';

const IDS = ['a', 'b', 'c'];

async function deviceWithBooks(root = 'internal') {
  const device = await deviceWith(['a', { id: 'b', format: 'rar' }, 'c', 'more']);
  await device.settings.change({ storageRoot: root });
  await device.install(...IDS);
  return device;
}

const rootsOf = (device, id: string) => device.shelf.get(id).copies.map(({ root }) => root);

describe('changing the location', () => {
  test('moves open books, their covers and running downloads, and frees internal storage', async () => {
    const device = await deviceWithBooks();
    await device.books.derive('a', 'cover.jpg', async () => 'cover');
    device.engine.open.add(device.pdfPath('a'));
    await device.downloads.download(['more']);
    await device.reachBytes('more', 160_000);

    expect(await finish(device.mover.changeLocation('external'))).toEqual({ outcome: 'done', books: 4 });
    await device.reach('more', 'ready');
    expect([...IDS, 'more'].every((id) => device.hasRight(id))).toBe(true);
    expect(device.drives.paths(/^internal/)).toEqual([]);
    expect(device.settings.get().storageRoot).toBe('external');
    expect(await device.books.findDerived('a', 'cover.jpg')).toMatchObject({ root: 'external' });
    expect(device.ministry.requestsFor('more')[1].range).toBe('bytes=160000-');
    expect(device.breaches).toEqual([]);
  });

  test('is refused before any copying when the books do not fit', async () => {
    const device = await deviceWithBooks();
    device.drives.leaveFree('external', 1_000_000);
    const result = await device.mover.changeLocation('external');
    expect(result).toEqual({
      outcome: 'failed',
      problem: 'no_space',
      neededBytes: device.drives.used('internal'),
    });
    expect([...device.drives.folders].filter((path) => path.startsWith('external'))).toEqual([]);
  });

  test.each([
    ['a wrong byte', (device) => device.drives.badCopies++, { problem: 'bad_copy' }],
    ['a card that fills', (device) => device.drives.leaveFree('external', 10), { problem: 'no_space' }],
    ['a card pulled out', (device) => device.setCard(false), { problem: 'card_missing' }],
    ['a rotten original', (device) => device.drives.rot(device.pdfPath('c')), { problem: 'damaged_book' }],
    ['Cancel', (device) => device.mover.cancel(), { outcome: 'cancelled' }],
  ])('deletes nothing and is undone when the last book meets %s', async (_name, spoil, result) => {
    const device = await deviceWithBooks();
    const before = device.drives.paths();
    device.latency = () => 10;
    const move = device.mover.changeLocation('external');
    await until(() => device.mover.progress().title === 'Book c');
    spoil(device);
    expect(await finish(move)).toMatchObject(result);

    device.setCard(true);
    await pass(HOUR);
    expect(device.drives.paths()).toEqual(before);
    expect(device.settings.get().storageRoot).toBe('internal');
    expect(device.mover.job()).toMatchObject({ kind: 'location', result });
  });

  test('goes on when a book is deleted meanwhile, and does not bring it back', async () => {
    const device = await deviceWithBooks();
    device.latency = () => 10;
    const move = device.mover.changeLocation('external');
    await until(() => device.mover.progress().title === 'Book b');
    await finish(Promise.all([device.downloads.remove('b'), device.downloads.remove('c')]));
    expect(await finish(move)).toMatchObject({ outcome: 'done' });
    await device.launch();
    expect(device.states(...IDS)).toEqual(['ready', 'not_downloaded', 'not_downloaded']);
    expect(device.strays()).toEqual([]);
  });

  test('to internal storage works when the card is gone', async () => {
    const device = await deviceWithBooks('external');
    await device.downloads.download(['more']);
    device.setCard(false);
    expect(await finish(device.mover.changeLocation('internal'))).toMatchObject({ outcome: 'done' });
    await device.reach('more', 'ready');
    expect(device.view('a').state).toBe('missing');
  });
});

describe('with the card out', () => {
  test('its books are missing, never corrupt, and return with it', async () => {
    const device = await deviceWithBooks('external');
    device.setCard(false);
    await device.launch();
    expect(await device.cleanup.check()).toMatchObject({ corrupt: [] });
    await device.cleanup.remove(IDS);
    expect(device.states(...IDS)).toEqual(['missing', 'missing', 'missing']);
    expect(device.downloads.missingOfGrade('5').map(({ id }) => id)).toEqual(IDS);
    expect(device.downloads.planBatch(IDS).bookIds).toEqual([]);
    expect(device.books.allReady()).toEqual([]);

    device.setCard(true);
    await pass(1000);
    expect(IDS.every((id) => device.hasRight(id))).toBe(true);
  });

  test('and another one in, its books are missing too', async () => {
    const device = await deviceWithBooks('external');
    const firstCard = [...device.drives.files];
    device.drives.erase('external');
    await device.launch();
    expect(device.view('a').state).toBe('missing');
    for (const [path, { bytes, modifiedAt }] of firstCard) device.drives.put(path, bytes, modifiedAt);
    device.setCard(true);
    await device.reach('a', 'ready');
  });

  test('a download to it waits, and carries on where it was', async () => {
    const device = await deviceWithBooks('external');
    await device.downloads.download(['more']);
    await device.reachBytes('more', 160_000);
    device.setCard(false);
    await pass(HOUR);
    expect(device.view('more')).toMatchObject({ state: 'waiting_card', bytesDone: 160_000 });
    device.setCard(true);
    await device.reach('more', 'ready');
    expect(device.ministry.requestsFor('more').map(({ range }) => range)).toEqual([
      'bytes=0-',
      'bytes=160000-',
    ]);
  });

  test('a missing book can be fetched again to internal storage, or deleted for good', async () => {
    const device = await deviceWithBooks('external');
    device.setCard(false);
    await pass(1000);
    await device.install('a');
    await device.downloads.remove('b');
    await device.launch();
    device.setCard(true);
    await pass(1000);
    expect(IDS.map((id) => rootsOf(device, id))).toEqual([['internal', 'external'], [], ['external']]);
    expect(device.strays()).toEqual([]);
  });
});

describe('a second copy', () => {
  async function deviceWithTwins() {
    const device = await deviceWithBooks('external');
    await device.mover.transfer('copy', ['a'], 'internal');
    return device;
  }

  test('keeps the book readable with the card out', async () => {
    const device = await deviceWithTwins();
    device.setCard(false);
    await pass(1000);
    expect(device.states('a', 'b')).toEqual(['ready', 'missing']);
    expect(device.hasRight('a')).toBe(true);
  });

  test('takes over from a damaged one', async () => {
    const device = await deviceWithTwins();
    device.drives.truncate(device.pdfPath('a'));
    await device.launch();
    expect(device.hasRight('a')).toBe(true);
    expect(device.drives.paths(/^internal/)).toEqual([]);
  });

  test('is not trusted by a move until it has been rehashed', async () => {
    const device = await deviceWithTwins();
    device.drives.rot(device.pdfPath('a'));
    await device.mover.transfer('move', ['a'], 'internal');
    expect(rootsOf(device, 'a')).toEqual(['internal']);
    expect(device.hasRight('a')).toBe(true);
  });

  test('goes with its edition, once its card is back', async () => {
    const device = await deviceWithTwins();
    device.setCard(false);
    device.ministry.publish({ id: 'a', edition: '2025' });
    await device.catalog.sync();
    await device.install('a');
    device.setCard(true);
    await pass(1000);
    expect(device.hasRight('a')).toBe(true);
    expect(rootsOf(device, 'a')).toEqual(['internal']);
    expect(device.strays()).toEqual([]);
  });
});

test("the good books on another phone's card join the library, and another edition is left alone", async () => {
  const device = await deviceWithBooks('external');
  const olderEdition = device.pdfPath('a');
  device.drives.rot(device.pdfPath('c'));
  device.setCard(false);
  device.rows.clear();
  device.ministry.publish({ id: 'a', edition: '2025' });
  await device.launch();
  await device.install('a');

  device.setCard(true);
  await pass(1000);
  expect(IDS.map((id) => device.hasRight(id))).toEqual([true, true, false]);
  expect(device.drives.read(olderEdition)).toBeDefined();
});
