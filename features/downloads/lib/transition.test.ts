import * as fc from 'fast-check';
import * as v from 'valibot';
import { blankBook, LocalBookSchema } from './localBook';
import { folderOf, isAmong } from './paths';
import { transition } from './transition';

jest.mock('@/features/catalog', () => jest.requireActual('@/features/catalog/lib/catalogBook'));

const edition = (edition: string, format: string) => ({
  ...{
    id: 'a',
    gradeId: '5',
    subject: 'Math',
    title: 'Math',
    language: 'en',
    fileUrl: 'https://x.example/a',
  },
  ...{ edition, format, sizeBytes: 100, sha256: edition.repeat(16) },
});
const RAR = edition('2024', 'rar');
const PDF = edition('2025', 'pdf');

const copyOf = (source, root = 'internal') => ({
  source,
  root,
  pageCount: 9,
  size: 9,
  sha256: '',
  modifiedAt: 0,
});
const request = (source, root = 'internal') => ({ type: 'request', source, root, order: 1 });
const start = (source) => ({ type: 'start', source });
const stop = (problem: string) => ({ type: 'stop', problem, bytesDone: 40 });
const install = (source, root?) => ({
  type: 'install',
  copy: copyOf(source, root),
  at: '2026-09-01T00:00:00.000Z',
});

const after = (...events) =>
  events
    .flat()
    .reduce((book, event) => transition(book, event.type ? event : { type: event }), blankBook(RAR));
const downloading = (source) => [request(source), start(source)];

test.each([
  ['queued', [request(RAR)]],
  ['downloading', [...downloading(RAR), stop('offline'), start(RAR)]],
  ['downloading', [...downloading(PDF), 'extract']],
  ['downloading', [...downloading(RAR), request(RAR)]],
  ['paused', [...downloading(RAR), 'pause', start(RAR)]],
  ['paused', [...downloading(RAR), 'pause', stop('server_busy')]],
  ['extracting', [...downloading(RAR), 'extract', 'pause']],
  ['ready', [...downloading(RAR), 'extract', install(RAR)]],
  ['failed', [...downloading(RAR), stop('not_found')]],
  ['corrupt', [...downloading(RAR), 'extract', stop('archive_damaged')]],
  ['not_downloaded', [...downloading(RAR), 'cancel', install(RAR)]],
])('ends %s (case %#)', (state, events) => {
  expect(after(events).state).toBe(state);
});

test('an update keeps the old edition until the new one is installed', () => {
  const updating = [...downloading(RAR), install(RAR), ...downloading(PDF)];
  expect(after(updating, stop('hash_mismatch'), 'cancel')).toMatchObject({ state: 'ready', edition: '2024' });
  expect(after(updating, install(PDF))).toMatchObject({ edition: '2025', trash: [folderOf(copyOf(RAR))] });
});

test('no run of events makes a record that cannot be stored, or forgets a folder', () => {
  const events = [RAR, PDF].flatMap((source) =>
    ['internal', 'external'].flatMap((root) => [
      ...[request(source, root), start(source), install(source, root), { type: 'rehome', root }],
      ...['adopt', 'keep_copy', 'drop_copy', 'damage'].map((type) => ({
        type,
        copy: copyOf(source, root),
        problem: 'file_altered',
      })),
    ]),
  );
  const plain = ['pause', 'cancel', 'delete', 'extract', 'requeue', 'restart'].map((type) => ({ type }));
  const anyEvent = fc.constantFrom(...events, ...plain, ...['offline', 'refused', 'hash_mismatch'].map(stop));

  const holds = (run) => {
    let book = blankBook(RAR);
    return run.every((event) => {
      const earlier = book.copies.map(folderOf);
      book = transition(book, event);
      const held = book.copies.map(folderOf);
      return (
        v.is(LocalBookSchema, book) &&
        (book.state !== 'ready' || (book.pdfPath !== null && !book.damaged)) &&
        earlier.every((folder) => isAmong([...held, ...book.trash], folder)) &&
        !book.trash.some((folder) => isAmong(held, folder))
      );
    });
  };
  fc.assert(fc.property(fc.array(anyEvent, { minLength: 20, maxLength: 30 }), holds), { seed: 1 });
});
