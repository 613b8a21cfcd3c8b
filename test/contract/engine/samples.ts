import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { largePdf, makePdf, makeRar } from '@/test/host';
import { encryptedPdf, mappedPdf } from './unusualPdfs';

const concat = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const chapter = (text) => makePdf({ pages: [text] });
const plain = () => makePdf({ pages: 3 });
const large = () => readFileSync(largePdf({ megabytes: 9, pages: 30 }));

/** Changes one header of a RAR4 archive and mends its checksum. */
function withHeader(start, change) {
  const rar = makeRar(4, { 'book.pdf': plain() });
  const header = rar.subarray(start, start + rar.readUInt16LE(start + 5));
  change(header);
  header.writeUInt16LE(crc32(header.subarray(2)) & 0xffff);
  return rar;
}
const [MAIN_HEADER, MEMBER_HEADER, FLAGS, UNPACKER_VERSION] = [7, 20, 3, 24];

const cropped = (rotate) => ({
  text: 'Ink\n\n\n\n\n\n\n\n\nhidden',
  size: [400, 400],
  cropBox: [40, 200, 340, 380],
  rotate,
});

/** The files that the engine's suites ask for by name. */
export const samples = {
  'plain.pdf': plain,
  'other.pdf': () => chapter('Another book'),
  'large.pdf': large,
  'outlined.pdf': () =>
    makePdf({
      pages: ['A4', { size: [300, 200] }, cropped(90)],
      outline: [
        { title: 'الوحدة ١', page: 1, children: [{ title: 'Forces (and) motion', page: 2 }] },
        { title: 'Index', page: 3 },
      ],
    }),
  'turned.pdf': () => makePdf({ pages: [0, 90, 180, 270].map(cropped) }),
  'square.pdf': () => makePdf({ pages: [{ size: [200, 100], drawing: '1 0 0 rg 100 50 20 20 re f' }] }),
  'latin.pdf': () =>
    mappedPdf([
      [...'the ', 'ﬁ', ...'rst experi-'],
      [...'ment ', '𝑥'],
    ]),
  'arabic.pdf': () =>
    mappedPdf([
      ['د', 'لا', 'و', 'لأ', 'ا', ' ', 'م', 'لا', 'س'],
      [...'pure H2O (25.5) ءاملا ةجرد'],
      ['نئ', 'ا', 'و', 'م', ' ', 'في'],
      ['ب', 'َ', 'ت', 'ِ', 'ك', 'ُ'],
    ]),
  'padded.pdf': () => concat('HTTP/1.1 200 OK\r\n\r\n', plain(), '<html>ad</html>', Buffer.alloc(50_000)),
  'cut.pdf': () => plain().subarray(0, -12),
  // Like a linearized file, a revised one has an end mark in its middle.
  'cut-revision.pdf': () => concat(plain(), '9 0 obj\n<< /Length 9000 >>\nstream\n', Buffer.alloc(4000, 7)),
  'no-pages.pdf': () => makePdf({ pages: 0 }),
  'owner-password.pdf': () => encryptedPdf(plain(), ''),
  'user-password.pdf': () => encryptedPdf(plain(), 'secret'),
  'login.html': () => Buffer.from('<html><body>Sign in to use this Wi-Fi</body></html>'),
  empty: () => Buffer.alloc(0),

  'v4.rar': () => makeRar(4, { 'read me.txt': Buffer.from('hi'), 'الصف/Book.PDF': plain() }),
  'v5.rar': () =>
    makeRar(5, {
      '__MACOSX/._book.pdf': Buffer.from('resource fork'),
      '../../escape.pdf': plain(),
      'copy of book.pdf': plain(),
    }),
  'large.rar': () => makeRar(5, { 'book.pdf': large() }),
  'chapters.rar': async () =>
    makeRar(5, {
      'unit 10.pdf': chapter('ten'),
      'Unit ٣.pdf': samples['outlined.pdf'](),
      'unit 11.pdf': await encryptedPdf(chapter('eleven'), ''),
      'unit 2 (copy).pdf': chapter('two'),
      'unit 2.pdf': chapter('two'),
    }),
  'large-chapter.rar': () => makeRar(5, { '2.pdf': large(), '1.pdf': chapter('Cover') }),
  'cut-chapter.rar': () => makeRar(5, { '1.pdf': plain(), '2.pdf': samples['cut.pdf']() }),
  'no-pdf.rar': () => makeRar(5, { 'book.doc': plain(), '._book.pdf': plain() }),
  'cut.rar': () => makeRar(5, { 'book.pdf': plain() }).subarray(0, -200),
  'cut-early.rar': () =>
    makeRar(5, { '1.pdf': plain(), 'song.mp3': Buffer.alloc(9000), '2.pdf': plain() }).subarray(0, 6000),
  'flipped.rar': () => makeRar(5, { 'book.pdf': plain() }).fill(0xff, 300, 301),
  'password.rar': () => withHeader(MEMBER_HEADER, (header) => (header[FLAGS] |= 0x04)),
  'header-password.rar': () => withHeader(MAIN_HEADER, (header) => (header[FLAGS] |= 0x80)),
  'volume.rar': () => withHeader(MAIN_HEADER, (header) => (header[FLAGS] |= 0x01)),
  'future.rar': () => withHeader(MEMBER_HEADER, (header) => header.set([99, 0x33], UNPACKER_VERSION)),
  'huge.rar': () => makeRar(5, { 'book.pdf': { file: plain(), declaredSize: 2 ** 31 + 1 } }),
  'understated.rar': () => makeRar(5, { 'book.pdf': { file: plain(), declaredSize: 100 } }),
  'crowded.rar': () =>
    makeRar(
      5,
      Object.fromEntries(Array.from({ length: 10_001 }, (_, at) => [`${at}.pdf`, Buffer.from('x')])),
    ),
};
