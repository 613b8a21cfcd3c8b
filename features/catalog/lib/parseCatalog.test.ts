import * as fc from 'fast-check';
import { catalogRecord } from '@/test/support/catalogRecord';
import { parseCatalog } from './parseCatalog';

const url = 'https://books.example/2027/catalog.json';
const parse = (...records: unknown[]) => parseCatalog({ url, body: JSON.stringify(records) });

test('a catalog as people save it reads like a clean one', () => {
  const untidy = catalogRecord({
    gradeId: 5,
    edition: 2024,
    title: ' Math\r\n1\0',
    format: 'PDF',
    sizeBytes: '1048576',
    sha256: 'AB'.repeat(32),
    isNew: null,
    simulationIds: undefined,
    publisher: 'The ministry',
  });
  const body = `\uFEFF${JSON.stringify([untidy], null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(parseCatalog({ url, body })).toEqual({ books: [catalogRecord()], skipped: 0 });
});

test.each([
  ['math.pdf', 'https://books.example/2027/math.pdf'],
  ['/files/Math 1.pdf', 'https://books.example/files/Math%201.pdf'],
  ['Math%201.pdf', 'https://books.example/2027/Math%201.pdf'],
  ['علوم.rar', 'https://books.example/2027/%D8%B9%D9%84%D9%88%D9%85.rar'],
])('the file address %s resolves', (fileUrl, resolved) => {
  expect(parse(catalogRecord({ fileUrl })).books[0].fileUrl).toBe(resolved);
});

test.each([
  { sha256: 'abc' },
  { sizeBytes: -1 },
  { gradeId: '13' },
  { format: 'zip' },
  { title: '\uFFFD\uFFFD' },
  { fileUrl: 'http://books.example/a.pdf' },
  { fileUrl: 'http://localhost/a.pdf' },
  { fileUrl: 'file:///a.pdf' },
  { id: 'g5-math-1' },
  { id: '..' },
])('a record with %j is skipped and counted', (flaw) => {
  const parsed = parse(catalogRecord(), catalogRecord({ id: 'other', ...flaw }));
  expect(parsed).toEqual({ books: [catalogRecord()], skipped: 1 });
});

test('no stray value costs the good record', () => {
  const property = fc.property(fc.array(fc.jsonValue()), (strays) => {
    expect(parse(...strays, catalogRecord())).toEqual({ books: [catalogRecord()], skipped: strays.length });
  });
  fc.assert(property, { seed: 1 });
});

test.each(['<html>Log in</html>', '[{"id":"g5', '', '{"error":"busy"}', '[{"error":"busy"}]'])(
  'the reply %j is refused',
  (body) => expect(() => parseCatalog({ url, body })).toThrow('unreadable'),
);
