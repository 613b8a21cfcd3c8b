import { chaptersOf, inNaturalOrder } from './chapters';

const member = (name, { flags = {}, ...sizes } = {}) => ({
  name,
  flags,
  unpSize: 9,
  packSize: 9,
  unpVer: '5.0',
  ...sizes,
});

test.each([
  [['ch 1.pdf', 'CH 2.PDF', 'ch 2 answers.pdf', 'ch 010.pdf']],
  [['درس ٢.pdf', 'درس 3.pdf', 'درس ۹.pdf', 'درس ١٠.pdf']],
  [['term 1/9.pdf', 'term 1/10.pdf', 'term 2/1.pdf', 'term 10/1.pdf']],
])('%j is the natural order', (names) => {
  const shuffled = [...names].reverse().map((name) => ({ name }));

  expect(inNaturalOrder(shuffled).map(({ name }) => name)).toEqual(names);
});

test('folders, empty files, links and macOS companions are no chapters', () => {
  const book = member('a._b/book.pdf');
  const others = [
    member('folder.pdf', { flags: { directory: true } }),
    member('empty.pdf', { unpSize: 0 }),
    member('link.pdf', { packSize: 0 }),
    member('__MACOSX\\term\\book.pdf'),
    member('term/._book.pdf'),
    member('answers.doc', { flags: { encrypted: true } }),
  ];

  expect(chaptersOf([...others, book])).toEqual([book]);
});

test('other members count towards the limit only where they must be unpacked', () => {
  const video = member('video.mp4', { unpSize: 3e9 });

  expect(chaptersOf([video, member('book.pdf')])).toHaveLength(1);
  expect(() => chaptersOf([video, member('book.pdf', { flags: { solid: true } })])).toThrow(
    'archive_too_large',
  );
});
