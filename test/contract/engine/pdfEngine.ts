import { expect } from 'chai';
import { external, internal, type Suite } from '../support';
import { outcomeOf, put, type EngineRig } from './rig';

const SIZE = { width: 200, height: 200 };

/** The edges, in pixels, of everything dark or red in a picture of `SIZE`. */
function inkIn(pixels: Uint8Array) {
  const inked = [...Array(SIZE.width * SIZE.height).keys()].filter((at) => pixels[at * 4 + 1] < 128);
  const [xs, ys] = [inked.map((at) => at % SIZE.width), inked.map((at) => Math.floor(at / SIZE.width))];
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs) + 1, Math.max(...ys) + 1];
}

const startOf = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, 1000));

export const pdfEngine: Suite<EngineRig> = {
  'counts the pages of a sound file, however it is padded or restricted': async (rig) => {
    rig.pdf.warmUp();
    for (const name of ['plain.pdf', 'padded.pdf', 'owner-password.pdf']) {
      expect(await rig.pdf.countPages(await put(rig, name)), name).to.equal(3);
    }
  },

  'names what is wrong with a file, even one that could be repaired': async (rig) => {
    const check = async (name) => outcomeOf(rig.pdf.countPages(await put(rig, name)));

    expect(await check('user-password.pdf')).to.equal('pdf_password');
    for (const name of ['cut.pdf', 'cut-revision.pdf', 'no-pages.pdf', 'login.html', 'empty']) {
      expect(await check(name), name).to.equal('pdf_damaged');
    }
  },

  'gives sizes as shown, and the outline': async (rig) => {
    const book = await put(rig, 'outlined.pdf');

    expect(await rig.pdf.pageSize(book, 3)).to.eql({ width: 180, height: 300 });
    expect(await rig.pdf.layout(book)).to.eql({
      pageSizes: [
        { width: 595, height: 842 },
        { width: 300, height: 200 },
        { width: 180, height: 300 },
      ],
      outline: [
        { title: 'الوحدة ١', page: 1, depth: 0 },
        { title: 'Forces (and) motion', page: 2, depth: 1 },
        { title: 'Index', page: 3, depth: 0 },
      ],
    });
  },

  'puts boxes where the text is drawn on cropped and rotated pages': async (rig) => {
    const book = await put(rig, 'turned.pdf');
    for (const page of [1, 2, 3, 4]) {
      const { text, boxes } = await rig.pdf.pageText(book, page);
      const ink = inkIn(await rig.pdf.render(book, { page, size: SIZE, format: 'rgba' }));

      expect(text).to.equal('Ink\n');
      expect(boxes.pop()).to.include({ width: 0, height: 0 });
      const edges = [
        Math.min(...boxes.map(({ x }) => x)),
        Math.min(...boxes.map(({ y }) => y)),
        Math.max(...boxes.map(({ x, width }) => x + width)),
        Math.max(...boxes.map(({ y, height }) => y + height)),
      ];
      edges.forEach((edge, side) => expect(edge * SIZE.width, `page ${page}`).to.be.closeTo(ink[side], 6));
    }
  },

  'spells ligatures out, keeps a hyphen with its break, and has a box for each unit': async (rig) => {
    const { text, boxes } = await rig.pdf.pageText(await put(rig, 'latin.pdf'), 1);

    expect(text).to.equal('the first experi-\nment 𝑥\n');
    expect(boxes).to.have.length(text.length);
  },

  'reads Arabic in logical order': async (rig) => {
    const book = await put(rig, 'arabic.pdf');

    const { text, boxes } = await rig.pdf.pageText(book, 1);

    expect(text.split('\n')).to.eql(['سلام الأولاد', 'درجة الماء (25.5) pure H2O', 'في موانئ', 'كُتِبَ', '']);
    expect(boxes[0].x).to.be.above(boxes[3].x);
    expect(await rig.pdf.texts(book, 1, 1)).to.eql([text]);
  },

  'draws a region exactly': async (rig) => {
    const book = await put(rig, 'square.pdf');
    const draw = (region?) => rig.pdf.render(book, { page: 1, size: SIZE, region, format: 'rgba' });

    expect(inkIn(await draw())).to.eql([100, 60, 120, 100]);
    const detail = await draw({ x: 0.45, y: 0.25, width: 0.2, height: 0.5 });
    expect(inkIn(detail)).to.eql([50, 20, 150, 100]);
    const edge = (50 * SIZE.width + 49) * 4;
    expect([...detail.subarray(edge, edge + 8)]).to.eql([255, 255, 255, 255, 255, 0, 0, 255]);
  },

  'encodes pictures and covers at the size asked': async (rig) => {
    const book = await put(rig, 'square.pdf');

    const png = await rig.pdf.render(book, { page: 1, size: { width: 64, height: 48 }, format: 'png' });

    expect(startOf(png)).to.include('PNG').and.include('IHDR\0\0\0\x40\0\0\0\x30');
    expect(startOf(await rig.pdf.cover(book, 64))).to.include('\xff\xc0\0\x11\x08\0\x20\0\x40');
  },

  'drops a picture that is no longer wanted': async (rig) => {
    const book = await put(rig, 'plain.pdf');
    const stop = new AbortController();
    const draw = (signal?) => outcomeOf(rig.pdf.render(book, { page: 1, size: SIZE, format: 'png', signal }));

    const outcomes = Promise.all([draw(), draw(stop.signal), draw()]);
    stop.abort();

    expect(await outcomes).to.eql(['done', 'AbortError', 'done']);
  },

  'answers for a page while background work goes on': async (rig) => {
    const book = await put(rig, 'large.pdf');
    await rig.pdf.pageSize(book, 1);
    const background = Array.from({ length: 8 }, () => rig.pdf.texts(book, 1, 30));

    await background[0];
    const first = await Promise.race([rig.pdf.pageSize(book, 2), Promise.all(background)]);

    expect(first).to.eql({ width: 595, height: 842 });
    await Promise.all(background);
  },

  'follows a file that is replaced, moved or taken out while open': async (rig) => {
    const book = await put(rig, 'plain.pdf', external('book.pdf'));
    const textOf = async (file) => (await rig.pdf.pageText(file, 1)).text;
    expect(await textOf(book)).to.equal('Page 1\n');

    await put(rig, 'other.pdf', book);
    expect(await textOf(book)).to.equal('Another book\n');

    const moved = external('moved.pdf');
    await rig.files.rename(book, moved);
    expect(await outcomeOf(textOf(book))).to.equal('not_found');
    expect(await textOf(moved)).to.equal('Another book\n');

    rig.setCardMounted(false);
    expect(await outcomeOf(textOf(moved))).to.equal('unavailable');
    await rig.pdf.close(moved);
  },

  'does not blame a file that cannot be read, or for a request that makes no sense': async (rig) => {
    const book = await put(rig, 'large.pdf');
    expect(await outcomeOf(rig.pdf.pageText(book, 31))).to.equal('EngineError');
    await rig.pdf.pageSize(book, 1);
    const { stat } = rig.files;
    const entry = await stat(book);
    await rig.files.remove(book);

    rig.files.stat = async (file) => (file === book ? entry : stat(file));
    const outcome = await rig.pdf.pageText(book, 20).then(
      ({ text }) => text,
      ({ name }) => name,
    );
    rig.files.stat = stat;

    // An engine that has taken its own copy of the file reads on.
    expect(outcome).to.match(/^(EngineError|Page 20)/);
  },

  'starts another engine after one has died': async (rig) => {
    const book = await put(rig, 'plain.pdf', internal('book.pdf'));
    await rig.pdf.pageSize(book, 1);

    rig.killEngine();

    expect(await rig.pdf.countPages(book)).to.equal(3);
  },
};
