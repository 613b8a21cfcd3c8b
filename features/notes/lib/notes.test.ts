import { memoryKeyValue } from '@/test/support/memoryKeyValue';
import { canSave, draftFrom } from './draft';
import { notesOf } from './notes';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const book = { bookId: 'science', title: 'Science 1' };
const png = new Uint8Array([1, 2, 3]);

async function launch({ rows = new Map(), disk = new Map() } = {}) {
  const keyValue = memoryKeyValue(rows);
  const files = {
    write: async ({ path }, content) => void disk.set(path, content),
    remove: async ({ path }) => void disk.delete(path),
  };
  const notes = notesOf({ keyValue, files });
  await notes.load();
  return { notes, keyValue, rows, disk };
}

async function withDeletedSnapshot() {
  const app = await launch();
  await app.notes.addSnapshot(book, 12, png);
  const [note] = app.notes.all();
  await app.notes.remove(note.id, 5000);
  expect(app.notes.all()).toEqual([]);
  return { ...app, note };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('notes are listed newest first after a relaunch', async () => {
  const app = await launch();
  for (const body of ['first', ' second ']) {
    await app.notes.addText(book, 3, { ...draftFrom(), body });
    jest.advanceTimersByTime(1000);
  }
  const { notes } = await launch(app);
  expect(notes.all()).toMatchObject([{ body: 'second', bookTitle: 'Science 1', page: 3 }, { body: 'first' }]);
});

test('undo brings a note back with its picture', async () => {
  const { notes, note, disk } = await withDeletedSnapshot();
  await notes.load();
  await notes.restore(note.id);
  await jest.runAllTimersAsync();
  expect(notes.all()).toEqual([note]);
  expect(disk.get(note.mediaPath)).toBe(png);
});

test('a deleted note takes its picture with it', async () => {
  const { rows, disk } = await withDeletedSnapshot();
  await jest.runAllTimersAsync();
  expect([rows.size, disk.size]).toEqual([0, 0]);
});

test('a deletion that a kill cut short is finished at the next launch', async () => {
  const app = await withDeletedSnapshot();
  jest.clearAllTimers();
  await launch(app);
  await jest.runAllTimersAsync();
  expect([app.rows.size, app.disk.size]).toEqual([0, 0]);
});

test('a snapshot that cannot be recorded leaves no file', async () => {
  const { notes, keyValue, disk } = await launch();
  keyValue.setItem = () => Promise.reject(new Error('disk full'));
  await expect(notes.addSnapshot(book, 1, png)).rejects.toThrow('disk full');
  expect([notes.all().length, disk.size]).toEqual([0, 0]);
});

test('saving a recording twice keeps one note, with its edits', async () => {
  const { notes } = await launch();
  const file = { root: 'internal', path: 'notes/lesson.mp4' };
  const lesson = {
    id: 'lesson',
    book,
    page: 2,
    title: '',
    file,
    picture: null,
    hasVideo: true,
    durationSec: 61.4,
  };
  await notes.addRecording(lesson);
  await notes.edit('lesson', { ...draftFrom(), link: 'https://video.example/1' });
  await notes.addRecording(lesson);
  expect(notes.all()).toMatchObject([{ durationSec: 61, sharedUrl: 'https://video.example/1' }]);
});

test.each([
  [true, 'text', { title: '📘'.repeat(80), body: 'b'.repeat(5000) }],
  [false, 'text', { title: 't'.repeat(81), body: 'b' }],
  [false, 'text', { body: 'b'.repeat(5001) }],
  [false, 'text', { body: ' \n ' }],
  [true, 'snapshot', {}],
  [false, 'recording', { link: 'my video' }],
  [false, 'recording', { link: 'tel:123' }],
])('the limits answer %s for a %s note (case %#)', (allowed, type, typed) => {
  expect(canSave({ ...draftFrom(), ...typed }, type)).toBe(allowed);
});
