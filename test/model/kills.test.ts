import { deviceWith, finish, HOUR, pass } from './support';

const BOOKS = [
  { id: 'pdf', size: 150_000 },
  { id: 'rar', size: 50_000, format: 'rar' },
];
const IDS = ['pdf', 'rar'];

/** Runs `act` once for each write that it makes, killed at that write, then relaunches and checks. */
async function killAtEachWrite({ system = 'web', arrange, act, whileDead = (_device) => {}, check }) {
  for (let write = 1; ; write++) {
    const device = await deviceWith([...BOOKS, 'paused'], { system });
    device.link.chunkBytes = 50_000;
    await arrange(device);
    await pass(HOUR);
    device.killAtWrite = device.writes + write;
    void act(device);
    await pass(HOUR, device.isKilled);
    if (!device.isKilled()) return write - 1;
    try {
      whileDead(device);
      await device.launch();
      await check(device);
      expect(device.strays()).toEqual([]);
      expect(device.breaches).toEqual([]);
    } catch (error) {
      throw new Error(`Killed at write ${write}`, { cause: error });
    }
  }
}

/** Lets the downloads carry on. Only a tap that never reached the disk, or a cut extraction, is tapped again. */
async function carryOn(device) {
  const untapped = IDS.filter((id) => ['download', 'update'].includes(device.view(id).actions[0]));
  const leftover = IDS.filter((id) => device.view(id).problem === 'leftover_archive');
  await device.downloads.download([...untapped, ...leftover]);
  await pass(HOUR);
  expect(IDS.map((id) => device.hasRight(id))).toEqual([true, true]);
  expect(device.states(...IDS)).toEqual(['ready', 'ready']);
}

const bytesOf = (device) => IDS.reduce((sum, id) => sum + device.ministry.records.get(id).sizeBytes, 0);

function expectReadable(device) {
  for (const id of IDS) expect(device.hasRight(id, device.books.ready(id)?.sha256)).toBe(true);
}

// A kill does the same on iOS as on Android.
describe.each(['web', 'android'])('a kill on %s', (system) => {
  /** A phone loses the ranges in flight. */
  const lostAtMost = system === 'web' ? 100_000 : 200_000;

  test('at every write of a download loses no more than the bytes in flight', async () => {
    let onDisk = 0;
    let sent = 0;
    const writes = await killAtEachWrite({
      system,
      arrange: () => {},
      act: (device) => device.downloads.download(IDS),
      whileDead({ drives, ministry }) {
        sent = ministry.bytesSent();
        onDisk = drives.paths(/download\.part$/).reduce((sum, path) => sum + drives.read(path).length, 0);
      },
      async check(device) {
        await carryOn(device);
        expect(device.ministry.bytesSent() - sent).toBeLessThanOrEqual(bytesOf(device) - onDisk);
        expect(device.ministry.bytesSent()).toBeLessThanOrEqual(bytesOf(device) + lostAtMost);
      },
    });
    expect(writes).toBeGreaterThan(20);
  });

  test('at every write of an update leaves an edition that opens', async () => {
    const writes = await killAtEachWrite({
      system,
      async arrange(device) {
        await device.install(...IDS);
        for (const book of BOOKS) device.ministry.publish({ ...book, edition: '2025' });
        await device.catalog.sync();
      },
      act: (device) => device.downloads.download(IDS),
      whileDead: expectReadable,
      async check(device) {
        expectReadable(device);
        await carryOn(device);
      },
    });
    expect(writes).toBeGreaterThan(20);
  });
});

test.each([
  ['a change of location', (mover) => mover.changeLocation('external'), ['external']],
  ['a move', (mover) => mover.transfer('move', IDS, 'external'), ['external']],
  ['a copy', (mover) => mover.transfer('copy', IDS, 'external'), ['internal', 'external']],
])('a kill at every write of %s is finished at the next launch', async (_name, begin, roots) => {
  let begun = false;
  const writes = await killAtEachWrite({
    async arrange(device) {
      await device.install(...IDS);
      await device.books.derive('pdf', 'cover.jpg', async () => 'cover');
      await device.downloads.download(['paused']);
      await device.reachBytes('paused', 100_000);
      await device.downloads.pause('paused');
    },
    act: (device) => begin(device.mover),
    whileDead(device) {
      expectReadable(device);
      begun = device.rows.has('kurrasa:move:current') || device.drives.used('external') > 0;
    },
    async check(device) {
      expectReadable(device);
      for (const id of IDS) {
        expect(device.shelf.get(id).copies.map(({ root }) => root)).toEqual(begun ? roots : ['internal']);
      }
      expect(await finish(device.books.findDerived('pdf', 'cover.jpg'))).not.toBeNull();
      await device.install('paused');
      expect(device.books.ready('paused').pdf.root).toBe(device.settings.get().storageRoot);
      expect(device.ministry.bytesSent()).toBe(bytesOf(device) + 400_000);
    },
  });
  expect(writes).toBeGreaterThan(20);
});
