import { expect } from 'chai';
import { external, internal, type Suite } from '../support';
import { outcomeOf, put, type EngineRig } from './rig';

const OUT = internal('books/out');

async function expectSample(rig: EngineRig, file, name) {
  expect(await rig.files.sha256(file)).to.equal(await rig.sha256(await rig.sample(name)));
}

export const extractor: Suite<EngineRig> = {
  'finds the one PDF among other members, and chooses its path itself': async (rig) => {
    const out = external('books/out');
    for (const name of ['v4.rar', 'v5.rar']) {
      const book = await rig.extractor.extract(await put(rig, name, external('كتاب #1?.rar')), out);

      await expectSample(rig, book, 'plain.pdf');
      expect(book.path).to.match(/^books\/out\/part-\d\.pdf$/);
      expect(await rig.files.list(external(''))).to.have.length(2);
    }
  },

  'measures without unpacking, and reports progress up to that': async (rig) => {
    const archive = await put(rig, 'large.rar');
    const { length } = await rig.sample('large.pdf');
    expect(await rig.extractor.measure(archive)).to.equal(length);
    expect(await rig.files.list(internal('books'))).to.have.length(1);

    const progress = [];
    const book = await rig.extractor.extract(archive, OUT, { onProgress: (done) => progress.push(done) });

    await expectSample(rig, book, 'large.pdf');
    expect(progress[0]).to.be.below(length);
    expect(progress.at(-1)).to.equal(length);
  },

  'joins chapters in natural order, each once, with their contents': async (rig) => {
    const book = await rig.extractor.extract(await put(rig, 'chapters.rar'), OUT);

    expect(await rig.pdf.countPages(book)).to.equal(6);
    expect(await rig.pdf.texts(book, 1, 6)).to.eql(['two\n', 'A4\n', '', 'Ink\n', 'ten\n', 'eleven\n']);
    const { outline, pageSizes } = await rig.pdf.layout(book);
    expect(pageSizes[3]).to.eql({ width: 180, height: 300 });
    expect(outline.map(({ depth, page, title }) => [depth, page, title])).to.eql([
      [0, 1, 'unit 2'],
      [0, 2, 'الوحدة ١'],
      [1, 3, 'Forces (and) motion'],
      [0, 4, 'Index'],
      [0, 5, 'unit 10'],
      [0, 6, 'unit 11'],
    ]);
  },

  'joins a long chapter piece by piece, within the space measured': async (rig) => {
    const archive = await put(rig, 'large-chapter.rar');

    const book = await rig.extractor.extract(archive, OUT);

    const original = await put(rig, 'large.pdf');
    expect(await rig.pdf.texts(book, 1, 99)).to.eql(['Cover\n', ...(await rig.pdf.texts(original, 1, 99))]);
    const picture = (pdf, page) =>
      rig.pdf.render(pdf, { page, size: { width: 30, height: 40 }, format: 'rgba' });
    expect(await picture(book, 31)).to.eql(await picture(original, 30));
    const used = (await rig.files.list(OUT)).reduce((sum, { size }) => sum + size, 0);
    expect(used).to.be.at.most(await rig.extractor.measure(archive));
  },

  'names what is wrong with an archive': async (rig) => {
    const flaws = {
      'login.html': 'not_an_archive',
      empty: 'not_an_archive',
      'no-pdf.rar': 'archive_no_pdf',
      'cut.rar': 'archive_damaged',
      'cut-early.rar': 'archive_damaged',
      'flipped.rar': 'archive_damaged',
      'password.rar': 'archive_password',
      'header-password.rar': 'archive_password',
      'volume.rar': 'archive_split',
      'future.rar': 'archive_unsupported',
      'cut-chapter.rar': 'pdf_damaged',
    };
    const found = {};
    for (const name in flaws) found[name] = await outcomeOf(rig.extractor.extract(await put(rig, name), OUT));

    expect(found).to.eql(flaws);
  },

  'refuses an archive past the limits before it writes, and writes no more than was declared': async (
    rig,
  ) => {
    const extract = async (name) => outcomeOf(rig.extractor.extract(await put(rig, name), OUT));

    expect(await extract('huge.rar')).to.equal('archive_too_large');
    expect(await extract('crowded.rar')).to.equal('archive_too_many_members');
    expect(await rig.files.list(OUT)).to.eql([]);

    expect(await extract('understated.rar')).to.equal('archive_damaged');
    expect((await rig.files.list(OUT))[0].size).to.be.at.most(100);
  },

  'stops when aborted, and leaves the next archive to be unpacked': async (rig) => {
    const [large, small] = [await put(rig, 'large.rar'), await put(rig, 'v4.rar')];
    const stop = new AbortController();
    const onProgress = (done) => done > 0 && stop.abort();

    const outcome = await outcomeOf(rig.extractor.extract(large, OUT, { signal: stop.signal, onProgress }));
    await rig.files.remove(OUT);

    expect(outcome).to.equal('AbortError');
    await expectSample(rig, await rig.extractor.extract(small, internal('books/next')), 'plain.pdf');
    expect(await rig.files.stat(OUT)).to.equal(null);
  },

  'does not blame the archive for a dead engine, and starts another': async (rig) => {
    const archive = await put(rig, 'large.rar');

    const outcome = await outcomeOf(rig.extractor.extract(archive, OUT, { onProgress: rig.killEngine }));

    expect(outcome).to.equal('EngineError');
    await expectSample(rig, await rig.extractor.extract(archive, OUT), 'large.pdf');
  },

  'does not blame the archive for its storage': async (rig) => {
    const archive = await put(rig, 'large.rar', external('book.rar'));
    expect(await outcomeOf(rig.extractor.measure(internal('none.rar')))).to.equal('not_found');

    await rig.extractor.measure(archive);
    await rig.fillDisk();
    expect(await outcomeOf(rig.extractor.extract(archive, OUT))).to.equal('full');

    rig.setCardMounted(false);
    expect(await outcomeOf(rig.extractor.extract(archive, OUT))).to.equal('unavailable');
  },
};
