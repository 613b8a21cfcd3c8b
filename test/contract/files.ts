import { expect } from 'chai';
import { external, failureOf, internal, LARGE, sample, type Suite } from './support';

const BOOK = internal('books/math/book.pdf');
const ON_CARD = external('books/math/book.pdf');

const namesIn = async (files, folder) => (await files.list(folder)).map(({ name }) => name).sort();

export const files: Suite = {
  'writes into new folders, and describes what is there': async ({ files }) => {
    await files.write(BOOK, sample(0, 300));

    const entry = await files.stat(BOOK);
    expect(entry).to.include({ name: 'book.pdf', isFolder: false, size: 300 });
    expect(entry.modifiedAt).to.be.closeTo(Date.now(), 60_000);
    expect(await files.list(internal('books/math'))).to.eql([entry]);
    expect(await files.stat(internal('books/math'))).to.include({ name: 'math', isFolder: true });
    expect(await namesIn(files, internal(''))).to.eql(['books']);
  },

  'tells a missing file from a failure': async ({ files }) => {
    expect(await files.stat(BOOK)).to.equal(null);
    expect(await files.list(internal('books'))).to.eql([]);
    await files.remove(BOOK);

    const failures = [
      files.readText(BOOK),
      files.sha256(BOOK),
      files.openUri(BOOK),
      files.rename(BOOK, internal('other')),
      files.copy(BOOK, ON_CARD),
    ].map(failureOf);
    expect(await Promise.all(failures)).to.eql(Array(5).fill('StorageError not_found'));
  },

  'replaces a file whole, in the order asked, and leaves nothing else': async ({ files }) => {
    await Promise.all(['a long first draft', 'second', 'كرّاسة 📚'].map((text) => files.write(BOOK, text)));

    expect(await files.readText(BOOK)).to.equal('كرّاسة 📚');
    expect(await namesIn(files, internal('books/math'))).to.eql(['book.pdf']);
  },

  'appends bytes and base64 in the order asked': async ({ files, sha256 }) => {
    const bytes = sample(0, 900);
    const parts = [bytes.subarray(0, 3), { base64: 'AwQFBg==' }, bytes.subarray(7)];
    await Promise.all(parts.map((part) => files.append(ON_CARD, part)));

    expect(await files.sha256(ON_CARD)).to.equal(await sha256(bytes));
  },

  'takes names literally': async ({ files, load }) => {
    const name = 'درس 1 %20 #2 [a]+b?.pdf';
    const file = external(`books/100%/${name}`);
    await files.write(file, sample(0, 5));

    expect(await namesIn(files, external('books/100%'))).to.eql([name]);
    const { uri, release } = await files.openUri(file);
    expect([...(await load(uri))]).to.eql([...sample(0, 5)]);
    release();
  },

  'renames into a new folder, and over another file': async ({ files }) => {
    await files.write(external('draft'), 'new');
    await files.write(ON_CARD, 'old edition');

    await files.rename(external('draft'), external('work/draft'));
    await files.rename(external('work/draft'), ON_CARD);

    expect(await files.readText(ON_CARD)).to.equal('new');
    expect(await files.list(external('work'))).to.eql([]);
  },

  'keeps the target when the file to rename is missing': async ({ files }) => {
    await files.write(BOOK, 'the only copy');

    expect(await failureOf(files.rename(internal('gone'), BOOK))).to.equal('StorageError not_found');
    expect(await files.readText(BOOK)).to.equal('the only copy');
  },

  'copies to another root over a longer file, with progress': async ({ files, sha256 }) => {
    const bytes = sample(0, LARGE);
    await files.write(BOOK, bytes);
    await files.write(ON_CARD, new Uint8Array(LARGE + 9));
    const progress = [];

    await files.copy(BOOK, ON_CARD, { onProgress: (done) => progress.push(done) });

    expect(progress.at(-1)).to.equal(LARGE);
    expect(await files.sha256(ON_CARD)).to.equal(await sha256(bytes));
    expect(await files.stat(BOOK)).to.include({ size: LARGE });
  },

  'hashes an empty file and one too large for memory': async ({ files, sha256 }) => {
    for (const bytes of [sample(0, 0), sample(0, 17_000_000)]) {
      await files.write(BOOK, bytes);
      expect(await files.sha256(BOOK)).to.equal(await sha256(bytes));
    }
  },

  'starts no work that was already aborted': async ({ files }) => {
    await files.write(BOOK, 'text');
    const stop = new AbortController();
    stop.abort();

    expect(await failureOf(files.copy(BOOK, ON_CARD, stop))).to.equal('StorageError io');
    expect(await failureOf(files.sha256(BOOK, stop))).to.equal('StorageError io');
    expect(await files.stat(ON_CARD)).to.equal(null);
  },

  'removes a folder with all it holds': async ({ files }) => {
    await files.write(BOOK, 'text');
    await files.write(internal('notes/a.png'), 'text');

    expect(await namesIn(files, internal('books/math'))).to.eql(['book.pdf']);

    await files.remove(internal('books'));

    expect(await files.stat(internal('books/math'))).to.equal(null);
    expect(await files.list(internal('books/math'))).to.eql([]);
    expect(await namesIn(files, internal(''))).to.eql(['notes']);
  },

  'refuses a path that leaves its root': async ({ files }) => {
    expect(await failureOf(files.write(internal('books/../../x'), 'text'))).to.equal('StorageError io');
  },

  'reports a full disk, and keeps the old content': async ({ files, fillDisk }) => {
    await files.write(BOOK, sample(0, LARGE));
    await files.write(internal('notes/a'), 'old');
    await fillDisk();

    expect(await failureOf(files.write(internal('notes/a'), sample(0, LARGE)))).to.equal('StorageError full');
    expect(await failureOf(files.copy(BOOK, ON_CARD))).to.equal('StorageError full');
    expect(await files.readText(internal('notes/a'))).to.equal('old');
    expect(await namesIn(files, internal('notes'))).to.eql(['a']);
  },

  'knows nothing of a card that is out, and finds its files when it returns': async (rig) => {
    const { files, setCardMounted } = rig;
    await files.write(ON_CARD, 'text');
    await files.write(BOOK, 'other');

    setCardMounted(false);
    const failures = [
      files.stat(ON_CARD),
      files.list(external('books')),
      files.remove(ON_CARD),
      files.copy(BOOK, ON_CARD),
    ].map(failureOf);
    expect(await Promise.all(failures)).to.eql(Array(4).fill('StorageError unavailable'));

    setCardMounted(true);
    expect(await files.readText(ON_CARD)).to.equal('text');
  },
};
