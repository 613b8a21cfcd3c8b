import * as fc from 'fast-check';
import { createDevice, faults, finish, HOUR, pass, seeded, SYSTEMS } from './support';

const BOOKS = [
  { id: 'long', size: 150_000 },
  { id: 'short', size: 3000 },
  { id: 'packed', size: 45_000, format: 'rar' },
  { id: 'Short', size: 25_000 },
];
const IDS = BOOKS.map(({ id }) => id);
const NEEDS_A_TAP = [
  'no_space',
  'not_saved',
  'not_found',
  'hash_mismatch',
  'leftover_archive',
  'file_altered',
];

const HOST_FAULTS = {
  cut: faults.cut(),
  silence: faults.silence(),
  ignoreRange: faults.ignoreRange(),
  early: faults.shiftedRange(-700),
  late: faults.shiftedRange(700),
  unsatisfiable: faults.unsatisfiable(),
  empty: faults.emptyBody(),
  short: faults.shortBody(),
  overlong: faults.overlongBody(),
  noLength: faults.noContentLength(),
  hidden: faults.hiddenHeaders(),
  damaged: faults.damaged(),
  login: faults.loginPage(),
  busy: faults.httpError(503),
  gone: faults.httpError(404),
};

const book = fc.constantFrom(...IDS);
const root = fc.constantFrom('internal', 'external');
const step = (weight: number, name: string, ...args) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args),
});

const anyStep = fc.oneof(
  step(4, 'download', fc.subarray(IDS, { minLength: 1 })),
  step(2, 'pause', book),
  step(1, 'pauseAll'),
  step(1, 'resumeAll'),
  step(1, 'downloadNext', book),
  step(1, 'cancel', book),
  step(1, 'remove', book),
  step(1, 'read', book),
  step(2, 'changeLocation', root),
  step(2, 'transfer', fc.constantFrom('copy', 'move'), fc.subarray(IDS, { minLength: 2 }), root),
  step(1, 'cancelMove'),
  step(1, 'cleanUp'),
  step(1, 'wifiOnly', fc.boolean()),
  step(3, 'hostFault', fc.constantFrom(...Object.keys(HOST_FAULTS))),
  step(2, 'newEdition', book, fc.boolean()),
  step(2, 'connect', fc.record({ online: fc.boolean(), up: fc.boolean(), metered: fc.boolean() })),
  step(1, 'suspend', fc.boolean()),
  step(2, 'fill', root, fc.constantFrom(0, 10_000, 120_000, 1e9)),
  step(2, 'card', fc.boolean()),
  step(1, 'badCopy'),
  step(1, 'engineDies'),
  step(1, 'truncate', book),
  step(3, 'kill'),
);
const anySchedule = fc.record({
  system: fc.constantFrom(...SYSTEMS),
  timing: fc.nat(),
  installed: fc.subarray(IDS),
  steps: fc.array(fc.tuple(anyStep, fc.constantFrom(0, 0, 5, 30, 120, 500, 1500, 8000)), {
    minLength: 6,
    maxLength: 24,
  }),
});

/** What the student may rely on, going only by what they asked for and what they have seen. */
function createModel(device) {
  const { drives, ministry, breaches } = device;
  /** The last command for each book that the app accepted. Absent while one is in doubt. */
  const asked = new Map<string, 'download' | 'stop'>();
  const latest = new Map<string, object>();
  /** Books seen ready, and neither deleted nor damaged since. */
  const owned = new Set<string>();
  const deleting = new Set<string>();
  const editions = new Map(IDS.map((id) => [id, [ministry.records.get(id).sha256]]));
  const truncated = new WeakSet<Buffer>();

  function command(ids: string[], meaning: 'download' | 'stop' | undefined, work: Promise<void>) {
    for (const id of ids) asked.delete(id);
    for (const id of ids) latest.set(id, work);
    const accept = (id: string) => {
      if (meaning && latest.get(id) === work) asked.set(id, meaning);
      if (latest.get(id) === work) deleting.delete(id);
    };
    work.then(() => ids.forEach(accept), expectUnsaved);
  }
  const expectUnsaved = (error) => error.problem === 'not_saved' || breaches.push(error.stack);

  const isGoodPdf = (id: string, path: string) =>
    path.endsWith('book.pdf') &&
    editions.get(id).some((sha256) => ministry.pdfOf(sha256).equals(drives.read(path)));
  const checkOpen = drives.beforeDelete;
  drives.beforeDelete = (path) => {
    checkOpen(path);
    const id = [...owned].find((id) => isGoodPdf(id, path));
    if (id && !drives.paths().some((other) => other !== path && isGoodPdf(id, other))) {
      breaches.push(`The last good copy of ${id} was deleted`);
    }
  };

  const answer = ministry.answer;
  ministry.answer = (request) => {
    const exchange = answer(request);
    if (asked.get(exchange.log.id) === 'stop') breaches.push(`${exchange.log.id} was fetched after a stop`);
    if (device.settings.get().wifiOnly && device.connection.metered) breaches.push('Mobile data was used');
    return exchange;
  };

  const steps = {
    download: (ids) => command(ids, 'download', device.downloads.download(ids)),
    pause: (id) => command([id], 'stop', device.downloads.pause(id)),
    cancel: (id) => command([id], 'stop', device.downloads.cancel(id)),
    pauseAll: () => command(IDS, undefined, device.downloads.pauseAll()),
    resumeAll: () => steps.download(device.downloads.pausedIds()),
    downloadNext: (id) => device.downloads.downloadNext(id).catch(expectUnsaved),
    remove(id) {
      owned.delete(id);
      deleting.add(id);
      command([id], 'stop', device.downloads.remove(id));
    },
    read(id) {
      if (!device.books.ready(id)) return;
      device.engine.open.add(device.pdfPath(id));
      device.books.rememberPage(id, 7).catch(expectUnsaved);
      device.books.derive(id, 'cover.jpg', async ({ sha256 }) => sha256).catch(() => {});
    },
    changeLocation: (to) => device.mover.changeLocation(to),
    transfer: (kind, ids, to) => device.mover.transfer(kind, ids, to),
    cancelMove: () => device.mover.cancel(),
    cleanUp: () => device.cleanup.check().catch(() => {}),
    wifiOnly: (wifiOnly) => device.settings.change({ wifiOnly }).catch(() => {}),
    hostFault: (name) => ministry.failOnce(HOST_FAULTS[name]),
    newEdition(id, announced) {
      const count = editions.get(id).length;
      const { size, ...details } = BOOKS.find((book) => book.id === id);
      editions
        .get(id)
        .push(ministry.publish({ ...details, edition: `${2024 + count}`, size: size + (count >> 1) }).sha256);
      if (announced) void device.catalog.sync();
    },
    connect: (connection) => device.connect(connection),
    suspend: (suspending) => device.setSuspending(suspending && device.system === 'ios'),
    fill: (root, bytes) => drives.leaveFree(root, bytes),
    card: (isIn) => isIn === drives.cardIn || device.setCard(isIn),
    badCopy: () => drives.badCopies++,
    engineDies: () => device.engine.deaths++,
    truncate(id) {
      if (!device.books.ready(id)) return;
      owned.delete(id);
      drives.truncate(device.pdfPath(id));
      truncated.add(drives.read(device.pdfPath(id)));
    },
  };

  const proven = new WeakSet<Buffer>();
  function watch(): boolean {
    for (const { bookId, sha256 } of device.books.allReady()) {
      const bytes = drives.read(device.pdfPath(bookId));
      if (truncated.has(bytes)) continue;
      if (proven.has(bytes) || device.hasRight(bookId, sha256)) proven.add(bytes);
      else breaches.push(`${bookId} is ready with the wrong bytes`);
      if (!deleting.has(bookId)) owned.add(bookId);
    }
    return breaches.length > 0;
  }

  return { steps, watch, asked, owned };
}

async function play({ system, timing, installed, steps }) {
  const device = createDevice({ system });
  device.link.chunkBytes = 30_000;
  for (const book of BOOKS) device.ministry.publish(book);
  await device.launch();
  await device.install(...installed);
  const random = seeded(timing);
  device.latency = () => (random() < 0.7 ? 0 : Math.ceil(random() * 40));

  const model = createModel(device);
  for (const [[name, ...args], waitMs] of steps) {
    if (name === 'kill') await device.boot();
    else model.steps[name](...args);
    if (waitMs > 0) await pass(waitMs, model.watch);
  }

  // The faults stop.
  device.ministry.clearFaults();
  device.engine.deaths = device.drives.badCopies = 0;
  device.drives.capacity = { internal: 1e9, external: 1e9 };
  model.steps.card(true);
  device.setSuspending(false);
  device.connect({ online: false });
  device.connect();
  const comeToRest = async () => {
    await pass(HOUR, model.watch);
    expect(device.breaches).toEqual([]);
    expect(device.downloads.summary().active).toBe(0);
  };
  await comeToRest();

  const wanted = IDS.filter((id) => model.asked.get(id) === 'download');
  const stuck = wanted.filter((id) => device.view(id).state !== 'ready');
  for (const id of stuck) expect(NEEDS_A_TAP).toContain(device.view(id).problem);

  await finish(device.cleanup.check());
  const unfinished = IDS.filter((id) => !['ready', 'not_downloaded'].includes(device.view(id).state));
  for (const id of unfinished) {
    if (wanted.includes(id)) model.steps.download([id]);
    else model.steps[device.view(id).actions.includes('cancel') ? 'cancel' : 'remove'](id);
  }
  await comeToRest();

  for (const id of wanted) expect(device.view(id).state).toBe('ready');
  for (const id of [...wanted, ...model.owned])
    expect(device.hasRight(id, device.books.ready(id)?.sha256)).toBe(true);
  expect(device.strays()).toEqual([]);
  expect([...device.rows.keys()].filter((key) => /move|unreadable/.test(key))).toEqual([]);
}

test('1,000 schedules of taps, faults, full disks, ejects and kills keep every promise', async () => {
  await fc.assert(fc.asyncProperty(anySchedule, play), {
    seed: Number(process.env.MODEL_SEED ?? 2027),
    numRuns: Number(process.env.MODEL_RUNS ?? 1000),
  });
}, 600_000);
