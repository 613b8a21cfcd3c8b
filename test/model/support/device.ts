import { booksOf, catalogOf, cleanupOf, downloadsOf, moverOf, shelfOf } from './features';
import { CatalogError, StorageError } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { trackConnection } from '@/platform/connection';
import { createFileStore } from '@/platform/fileStore';
import { memoryKeyValue } from '@/test/support/memoryKeyValue';
import { dropTimers, finish, resetClock, sleep, until } from './clock';
import { createDrives, memoryDisk } from './drives';
import { memoryEngines } from './engines';
import { createMinistry } from './ministry';
import { memoryTransfer } from './transfer';

const NEVER = new Promise<void>(() => {});

/** The services of one launch. */
function createServices(device, life: { killed: boolean }) {
  const { drives, link, listeners } = device;
  const listen = (event: string) => (listener) => {
    listeners[event].add(listener);
    return () => listeners[event].delete(listener);
  };

  async function call(kind: 'read' | 'write'): Promise<void> {
    const ms = device.latency();
    if (ms > 0) await sleep(ms);
    if (!life.killed && kind === 'write' && ++device.writes === device.killAtWrite) life.killed = true;
    if (life.killed) await NEVER;
  }

  const stored = memoryKeyValue(device.rows);
  const keyValue = {
    ...stored,
    removeItem: (key) => call('write').then(() => stored.removeItem(key)),
    async setItem(key, value) {
      await call('write');
      if (device.recordsFail || drives.free('internal') === 0) throw new Error('Database or disk is full');
      await stored.setItem(key, value);
    },
  };
  const mounted = () => (drives.cardIn ? ['internal', 'external'] : ['internal']);
  const volumes = {
    subscribe: listen('card'),
    list: async () => mounted().map((root) => ({ root, location: root, freeBytes: drives.free(root) })),
    locate: async (root) =>
      mounted().includes(root) ? root : Promise.reject(new StorageError('unavailable')),
  };
  const files = createFileStore(volumes, memoryDisk(drives, { call }));

  return {
    keyValue,
    volumes,
    files,
    transfer: memoryTransfer(device, files),
    network: trackConnection(device.connection, listen('network')),
    background: { isSuspending: () => device.suspending, subscribe: listen('background') },
    catalog: {
      async fetch() {
        await call('read');
        device.catalogFetches++;
        return link.up ? device.ministry.catalog() : Promise.reject(new CatalogError('unreachable'));
      },
    },
    ...memoryEngines(drives, files, device.engine),
  };
}

/** A phone in memory, on virtual time, that runs the real queue and mover and can be killed at any write. */
export function createDevice({ system = 'web' } = {}) {
  resetClock();
  const emit = (event: string, ...news) =>
    [...device.listeners[event]].forEach((listener) => listener(...news));
  const noListeners = () => ({ card: new Set(), network: new Set(), background: new Set() });
  let life = { killed: true };

  const device = {
    system,
    /** Milliseconds that the next call to the system takes. */
    latency: () => 0,
    ministry: createMinistry(),
    drives: createDrives(),
    rows: new Map<string, string>(),
    link: { up: true, bytesPerSecond: 100_000, chunkBytes: 20_000, tries: 0 },
    engine: { deaths: 0, open: new Set<string>() },
    connection: { online: true, metered: false },
    listeners: noListeners(),
    suspending: false,
    recordsFail: false,
    catalogFetches: 0,
    writes: 0,
    killAtWrite: 0,
    /** Rules that the app broke. */
    breaches: [] as string[],

    isKilled: () => life.killed,

    /** Kills the running app, if any, and starts it again. Resolves at the first screen, before the scan. */
    async boot() {
      life.killed = true;
      await dropTimers();
      life = { killed: false };
      device.listeners = noListeners();
      device.engine.open.clear();
      const services = createServices(device, life);
      const stores = { settings: settingsOf, catalog: catalogOf, books: booksOf, shelf: shelfOf };
      const work = { downloads: downloadsOf, mover: moverOf, cleanup: cleanupOf };
      for (const [name, of] of Object.entries({ ...stores, ...work })) device[name] = of(services);
      await Promise.all([device.settings.load(), device.catalog.load(), device.books.load()]);
      device.services = services;
      device.started = Promise.all([
        device.catalog.syncIfDue(),
        device.downloads.start(),
        device.mover.start(),
      ]);
    },

    /** Boots, then waits for the startup scan and for a move left half done. */
    async launch() {
      await device.boot();
      await finish(device.started);
    },

    /** What the system says of the connection. The link follows unless `up` says otherwise. */
    connect({ online = true, metered = false, up = online } = {}) {
      device.link.up = up;
      emit('network', (device.connection = { online, metered }));
    },
    setCard(isIn: boolean) {
      device.drives.cardIn = isIn;
      emit('card');
    },
    setSuspending(suspending: boolean) {
      device.suspending = suspending;
      emit('background');
    },

    view: (id: string) => device.downloads.view(id),
    states: (...ids: string[]) => ids.map((id) => device.view(id).state),
    reach: (id: string, state: string) => until(() => device.view(id).state === state),
    reachBytes: (id: string, bytes: number) => until(() => device.view(id).bytesDone >= bytes),
    async install(...ids: string[]) {
      await finish(device.downloads.download(ids));
      for (const id of ids) await device.reach(id, 'ready');
    },

    /** Where the readable book's PDF lies. */
    pdfPath(id: string) {
      const { root, path } = device.books.ready(id).pdf;
      return `${root}/${path}`;
    },
    /** The book opens, and its file is the very one that the host published as this edition. */
    hasRight(id: string, sha256 = device.ministry.records.get(id).sha256) {
      const isReady = device.books.ready(id)?.sha256 === sha256;
      return (
        isReady && device.drives.read(device.pdfPath(id))?.equals(device.ministry.pdfOf(sha256)) === true
      );
    },
    partial: () => device.drives.read(device.drives.paths(/download\.part$/)[0]),
    /** Files and book folders that belong to no recorded copy. */
    strays() {
      const held = device.shelf
        .all()
        .flatMap(({ copies, pdfPath }) =>
          copies.map(({ root }) => `${root}/${pdfPath}`.replace('/book.pdf', '')),
        );
      const folders = [...device.drives.folders].filter((path) => /books\/[^/]+$/.test(path));
      const owner = (path: string) => path.replace(/\/(book\.pdf|book\.json|derived\/[\w-]+(\.jpg)?)$/, '');
      return [...device.drives.paths(), ...folders].filter((path) => !held.includes(owner(path)));
    },
  };

  device.drives.beforeDelete = (path) => {
    if (device.engine.open.has(path)) device.breaches.push(`Deleted while open: ${path}`);
  };
  return device;
}

/** A launched device whose host has these books. A plain string is a PDF of 400 kB with that id. */
export async function deviceWith(books: (string | object)[], options = {}) {
  const device = createDevice(options);
  for (const book of books) device.ministry.publish(typeof book === 'string' ? { id: book } : book);
  await device.launch();
  return device;
}
