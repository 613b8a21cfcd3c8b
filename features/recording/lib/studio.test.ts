import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { MB } from '@/lib/i18n';
import { createFileStore } from '@/platform/fileStore';
import { createDrives, memoryDisk } from '@/test/model/support/drives';
import { memoryKeyValue } from '@/test/support/memoryKeyValue';
import { createStudio } from './studio';
import { createTakes } from './takes';

const FOOTAGE = Buffer.alloc(50_000, 'lesson');

const newDevice = () => ({ drives: createDrives(), rows: new Map(), notes: new Map() });

/** One run of the app. It is killed at write number `app.writesLeft`, once that is set. */
function launch({ drives, rows, notes } = newDevice()) {
  const write = () => new Promise<void>((resolve) => app.writesLeft-- > 0 && resolve());
  const stored = memoryKeyValue(rows);
  const keyValue = {
    ...stored,
    setItem: (key, value) => write().then(() => stored.setItem(key, value)),
    removeItem: (key) => write().then(() => stored.removeItem(key)),
  };
  const volumes = {
    locate: async (root) => root,
    list: async () => ['internal', 'external'].map((root) => ({ root, freeBytes: drives.free(root) })),
  };
  const files = createFileStore(
    volumes,
    memoryDisk(drives, { call: async (kind) => kind === 'write' && write() }),
  );
  const addNote = jest.fn((note) => write().then(() => void notes.set(note.id, note)));
  const capture = { isInterrupted: () => false, stop: jest.fn(() => files.append(app.file, FOOTAGE)) };
  const recorder = {
    extensionOf: () => 'mp4',
    start: jest.fn(async (_, file) => (app.file = file) && capture),
  };
  const clock = {
    time: 0,
    tick() {},
    now: () => clock.time,
    wait: () => new Promise((go) => (clock.tick = go)),
  };
  const takes = createTakes({ keyValue, files }, addNote);
  const studio = createStudio({ recorder, volumes }, takes, clock);

  const app = {
    ...{ drives, rows, files, addNote, capture, recorder, takes, studio },
    writesLeft: Infinity,
    file: null,
    outcome: null,
    notes: () => [...notes.values()],
    read: ({ path }) => drives.read(`internal/${path}`),
    async record(lesson = {}) {
      const about = { id: randomUUID(), book: { bookId: 'b', title: 'Math' }, page: 12, title: 'Fractions' };
      app.outcome = studio.record({
        ...about,
        mode: 'video',
        picture: async () => Buffer.from('page'),
        ...lesson,
      });
      await Promise.race([app.outcome, settle()]);
    },
    async pass(seconds) {
      clock.time += seconds * 1000;
      clock.tick();
      await settle();
    },
    async recordAndStop(seconds, lesson?) {
      await app.record(lesson);
      await app.pass(seconds);
      studio.stop('asked');
      await app.outcome;
      return takes.offered();
    },
  };
  return app;
}

function expectOnlyNote(app, durationSec) {
  const [note] = app.notes();
  expect(app.notes()).toMatchObject([{ title: 'Fractions', page: 12, durationSec }]);
  expect(app.read(note.file).equals(FOOTAGE)).toBe(true);
  expect(app.drives.paths()).toEqual([note.file, note.picture].map(({ path }) => `internal/${path}`));
  expect([app.rows.size, app.takes.offered(), app.studio.phase()]).toEqual([0, undefined, 'idle']);
}

function expectNothingLeft(app) {
  expect([app.drives.paths(), app.rows.size, app.notes()]).toEqual([[], 0, []]);
  expect([app.takes.offered(), app.studio.phase()]).toEqual([undefined, 'idle']);
}

let app;
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  app = launch();
});

describe('a recording stops and is saved', () => {
  test('at 30:00, and not a second before', async () => {
    await app.record();
    await app.pass(1799);
    expect([app.studio.phase(), app.studio.elapsedSec()]).toEqual(['recording', 1799]);

    await app.pass(1.7);

    expect(await app.outcome).toBe('limit');
    expectOnlyNote(app, 1800);
  });

  test('when internal storage drops under 100 MB, whatever the card has', async () => {
    await app.record();
    app.drives.leaveFree('external', 0);
    app.drives.leaveFree('internal', 100 * MB);
    await app.pass(60);
    expect(app.studio.phase()).toBe('recording');

    app.drives.leaveFree('internal', 100 * MB - 1);
    await app.pass(1);

    expect(await app.outcome).toBe('low_space');
    expectOnlyNote(app, 61);
  });

  test('on a call', async () => {
    await app.record();
    app.capture.isInterrupted = () => true;
    await app.pass(42);

    expect(await app.outcome).toBe('interrupted');
    expectOnlyNote(app, 42);
  });

  test.each(['interrupted', 'left_book'])(
    'when the user leaves (%s), though no timer fires',
    async (reason) => {
      await app.record();
      await app.pass(7);
      app.studio.stop(reason);
      app.studio.stop('asked');

      expect(await app.outcome).toBe(reason);
      expect(app.capture.stop).toHaveBeenCalledTimes(1);
      expectOnlyNote(app, 7);
    },
  );

  test('or offered, whole, when the note cannot be stored', async () => {
    app.addNote.mockRejectedValueOnce(new Error('Database or disk is full'));
    await app.record();
    await app.pass(1800);

    expect(await app.outcome).toBe('offered');
    expect(app.read(app.takes.offered().file).equals(FOOTAGE)).toBe(true);
    await app.takes.keep(app.takes.offered());
    expectOnlyNote(app, 1800);
  });
});

describe('Stop', () => {
  test('offers the recording, and discarding it leaves nothing', async () => {
    const take = await app.recordAndStop(5);
    expect(take).toMatchObject({ durationSec: 5, hasVideo: true });

    await app.takes.discard(take);
    expectNothingLeft(app);
  });

  test.each([
    ['the ink drawn meanwhile', async () => Buffer.from('inked'), 'inked'],
    ['its own page after a turn', async () => null, 'clean'],
    ['its first picture when the second fails', () => Promise.reject(new Error('No engine')), 'clean'],
  ])('gives a voice note %s', async (_, atStop, expected) => {
    const picture = jest.fn(atStop).mockResolvedValueOnce(Buffer.from('clean'));
    const take = await app.recordAndStop(5, { mode: 'voice', picture });

    expect([take.hasVideo, String(app.read(take.picture))]).toEqual([false, expected]);
  });

  test('offers what a failed recorder had written', async () => {
    app.capture.stop = () =>
      app.files.append(app.file, FOOTAGE).then(() => Promise.reject(new Error('Full')));
    expect(await app.recordAndStop(5)).toMatchObject({ durationSec: 5 });
  });

  test('says so when nothing playable was written', async () => {
    app.capture.stop = () => app.files.append(app.file, FOOTAGE.subarray(0, 1200));
    await app.recordAndStop(0);

    expect(await app.outcome).toBe('empty');
    expectNothingLeft(app);
  });
});

describe('nothing starts', () => {
  test('under 100 MB', async () => {
    app.drives.leaveFree('internal', 99 * MB);
    await app.record();

    expect(await app.outcome).toBe('no_space');
    expect(app.recorder.start).not.toHaveBeenCalled();
  });

  test('when the user leaves during the preparations', async () => {
    await app.record({ picture: async () => app.studio.stop('left_book') });

    expect(await app.outcome).toBe('cancelled');
    expect(app.recorder.start).not.toHaveBeenCalled();
    expectNothingLeft(app);
  });

  test('when the system refuses, and the next try works', async () => {
    app.recorder.start.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('Microphone busy'));
    await app.record();
    expect(await app.outcome).toBe('cancelled');
    await expect(app.record()).rejects.toThrow('Microphone busy');
    expectNothingLeft(app);

    expect(await app.recordAndStop(3)).toMatchObject({ durationSec: 3 });
  });

  test('beside a running recording', async () => {
    await Promise.all([app.record(), app.record()]);
    expect(app.recorder.start).toHaveBeenCalledTimes(1);
  });
});

describe('the launch after a kill', () => {
  test('offers each finished recording in turn', async () => {
    const device = newDevice();
    const takes = [await launch(device).recordAndStop(90), await launch(device).recordAndStop(20)];

    app = launch(device);
    await Promise.all([app.takes.recover(), app.takes.recover()]);

    for (const take of takes) {
      expect(app.takes.offered()).toEqual(take);
      await app.takes.discard(take);
    }
    expectNothingLeft(app);
  });

  test('offers again a recording that was put off', async () => {
    const device = newDevice();
    app = launch(device);
    const take = await app.recordAndStop(90);
    app.takes.withdraw(take);
    expect(app.takes.offered()).toBeUndefined();

    app = launch(device);
    await app.takes.recover();

    expect(app.takes.offered()).toEqual(take);
  });

  test('offers what had been streamed, timed by its last write', async () => {
    const device = newDevice();
    const killed = launch(device);
    await killed.record();
    const { startedAt } = JSON.parse([...device.rows.values()][0]);
    device.drives.put(`internal/${killed.file.path}`, FOOTAGE, startedAt + 75_000);

    app = launch(device);

    expect(await app.takes.recover()).toBe(0);
    expect(app.takes.offered().durationSec).toBe(75);
  });

  test('reports and clears a recording that cannot be played', async () => {
    const device = newDevice();
    const killed = launch(device);
    await killed.record();
    device.drives.put(`internal/${killed.file.path}.part`, FOOTAGE);

    app = launch(device);

    expect(await app.takes.recover()).toBe(1);
    expectNothingLeft(app);
  });

  test.each([
    ['keep', (app) => expectOnlyNote(app, 30)],
    ['discard', expectNothingLeft],
  ])('at any write of a %s ends as that would have', async (action, expectEnd) => {
    for (let writes = 0, done = false; !done; writes++) {
      const device = newDevice();
      const killed = launch(device);
      const take = await killed.recordAndStop(30);
      killed.writesLeft = writes;
      done = await Promise.race([killed.takes[action](take).then(() => true), settle(false)]);

      app = launch(device);
      expect(await app.takes.recover()).toBe(0);
      if (app.takes.offered()) await app.takes[action](app.takes.offered());
      expectEnd(app);
    }
  });
});
