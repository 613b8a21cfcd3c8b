import * as fc from 'fast-check';
import { setImmediate as settle } from 'node:timers/promises';
import { memoryKeyValue } from '@/test/support/memoryKeyValue';
import { createBookInk } from './bookInk';
import { drawingFinger, erasingFinger } from './fingers';
import { redo, undo } from './history';
import { createInkRecords } from './inkRecords';
import { PAGE_CAPACITY } from './packing';

const SHOWN = { width: 400, height: 600 };
const NIB = { tool: 'pen', color: '#E02424', width: 0.007 };

async function launch(rows = new Map(), bookId = 'math') {
  const store = memoryKeyValue(rows);
  const ink = createBookInk(createInkRecords(store, bookId, () => 'id'));
  await ink.open();
  return {
    ...ink,
    store,
    /** Draws a level line, known by its height in hundredths of the page. */
    async draw(page, height) {
      await ink.load(page);
      drawingFinger(ink, page, NIB).lift(
        [0.1, 0.9].map((x) => ({ x, y: height / 100 })),
        SHOWN,
      );
    },
    async lines(page) {
      await ink.load(page);
      return ink.page(page).present.map(({ points }) => Math.round(points[0].y * 100));
    },
    async kill() {
      await settle();
      return launch(new Map(rows));
    },
  };
}

const refuse = (app, method) => jest.spyOn(app.store, method).mockRejectedValue(new Error('refused'));

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('saving', () => {
  it('keeps one record for each page, and reads only the page asked for', async () => {
    const before = await launch();
    await before.draw(1, 10);
    await before.draw(12, 20);
    await before.save();
    const app = await before.kill();
    const reads = jest.spyOn(app.store, 'getItem');

    expect([...app.store.rows.keys()]).toEqual(['kurrasa:ink:1:math', 'kurrasa:ink:12:math']);
    expect(app.inkedPages()).toEqual([1, 12]);
    expect(await app.lines(12)).toEqual([20]);
    expect(reads.mock.calls.flat()).toEqual(['kurrasa:ink:12:math', 'kurrasa:ink-draft:12:math']);
    expect(app.hasUnsaved()).toBe(false);
  });

  it('keeps books with overlapping ids apart', async () => {
    const other = await launch(new Map(), '2:math');
    await other.draw(1, 10);
    await other.save();
    expect((await other.kill()).inkedPages()).toEqual([]);
  });

  it('keeps the strokes unsaved when the write fails', async () => {
    const app = await launch();
    const refusal = refuse(app, 'setItem');
    await app.draw(1, 10);
    await expect(app.save()).rejects.toThrow('refused');
    expect(app.hasUnsaved()).toBe(true);

    refusal.mockRestore();
    await app.save();
    expect(await (await app.kill()).lines(1)).toEqual([10]);
  });

  it('leaves a stroke drawn during a save unsaved, but safe', async () => {
    const app = await launch();
    await app.draw(1, 10);
    await settle();
    jest.spyOn(app.store, 'setItem').mockImplementationOnce(async (key, value) => {
      drawingFinger(app, 1, NIB).lift([{ x: 0.5, y: 0.2 }], SHOWN);
      app.store.rows.set(key, value);
    });
    await app.save();
    expect(app.hasUnsaved()).toBe(true);
    expect(await (await app.kill()).lines(1)).toEqual([10, 20]);
  });

  it('has nothing to save once an edit is undone', async () => {
    const app = await launch();
    await app.draw(1, 10);
    app.edit(1, undo);
    await settle();
    expect([app.hasUnsaved(), app.store.rows.size]).toEqual([false, 0]);
  });

  it('never replaces a page that it could not read', async () => {
    const before = await launch();
    await before.draw(1, 10);
    await before.save();
    const app = await before.kill();
    refuse(app, 'getItem');
    await expect(app.load(1)).rejects.toThrow('refused');
    drawingFinger(app, 1, NIB).lift([{ x: 0.5, y: 0.2 }], SHOWN);
    await app.save();
    expect(await (await app.kill()).lines(1)).toEqual([10]);
  });

  it('refuses a stroke on a page that is full', async () => {
    const app = await launch();
    await app.load(1);
    const zigzag = Array.from({ length: PAGE_CAPACITY / 6 }, (_, index) => ({ x: index % 2, y: index % 2 }));
    app.edit(1, (history) => ({ ...history, present: [{ ...NIB, points: zigzag }] }));
    const onPageFull = jest.fn();
    drawingFinger(app, 1, NIB, onPageFull).lift([{ x: 0.5, y: 0.2 }], SHOWN);
    expect(onPageFull).toHaveBeenCalled();
    expect(await app.lines(1)).toEqual([0]);
  });
});

describe('drafts', () => {
  it('ignores a draft that outlived a later save', async () => {
    const app = await launch();
    await app.draw(1, 10);
    const [staleDraft] = (await app.kill()).store.rows;
    await app.draw(1, 20);
    await app.save();
    app.store.rows.set(...staleDraft);
    expect(await (await app.kill()).lines(1)).toEqual([10, 20]);
  });

  it('does not report a discard while the draft remains', async () => {
    const app = await launch();
    await app.draw(1, 10);
    refuse(app, 'removeItem');
    await expect(app.discard()).rejects.toThrow('refused');
    expect(app.hasUnsaved()).toBe(true);
  });

  it('loses nothing to a kill, and discards back to the last save', async () => {
    const action = fc.constantFrom('draw', 'draw', 'save', 'discard', 'kill', 'remove');
    const steps = fc.array(fc.tuple(action, fc.constantFrom(1, 2)), { maxLength: 20, size: 'max' });
    const property = fc.asyncProperty(steps, async (list) => {
      let app = await launch();
      let saved = { 1: [], 2: [] };
      let shown = saved;
      for (const [height, [name, page]] of list.entries()) {
        app = (await app[name](page, height)) ?? app;
        if (name === 'draw') shown = { ...shown, [page]: [...shown[page], height] };
        if (name === 'save') saved = shown;
        if (name === 'discard') shown = saved;
        if (name === 'remove') [shown, saved] = [shown, saved].map((pages) => ({ ...pages, [page]: [] }));
        expect(app.hasUnsaved()).toBe(JSON.stringify(shown) !== JSON.stringify(saved));
        expect(app.inkedPages()).toEqual([1, 2].filter((inked) => shown[inked].length > 0));
      }
      expect({ 1: await app.lines(1), 2: await app.lines(2) }).toEqual(shown);
    });
    await fc.assert(property, { seed: 4 });
  });
});

describe('the eraser', () => {
  async function rubTwoOfThree() {
    const app = await launch();
    for (const height of [10, 30, 80]) await app.draw(1, height);
    const eraser = erasingFinger(app, 1);
    eraser.move({ from: { x: 0.5, y: 0 }, to: { x: 0.5, y: 0.2 } }, SHOWN);
    eraser.move({ from: { x: 0.5, y: 0.2 }, to: { x: 0.5, y: 0.4 } }, SHOWN);
    return { app, eraser };
  }

  it('counts one drag as one step', async () => {
    const { app, eraser } = await rubTwoOfThree();
    eraser.lift();
    app.edit(1, undo);
    expect(await app.lines(1)).toEqual([10, 30, 80]);
    app.edit(1, redo);
    expect(await app.lines(1)).toEqual([80]);
  });

  it('puts the strokes back when a second finger calls it off', async () => {
    const { app, eraser } = await rubTwoOfThree();
    eraser.cancel();
    expect(await app.lines(1)).toEqual([10, 30, 80]);
    expect(app.page(1).past).toHaveLength(3);
  });
});
