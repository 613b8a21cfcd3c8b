import { join } from 'node:path';
import { hueOf } from '../browser/reader/driver';
import { test } from '../browser/reader/fixtures';
import { expect, readPixels } from '../browser/support';

const CORPUS = join(__dirname, '../../../shared/corpus/pdf');

/** For each page, in points as poppler shows it: its width and height, and the middle of one word. */
const BOOKS = {
  'cropbox-rotated.pdf': [
    [384, 504, 279, 27],
    [378, 288, 358, 20],
    [352, 294, 327, 278],
    [546, 352, 29, 327],
  ],
  'mixed-sizes.pdf': [
    [612, 792, 194, 63],
    [649, 323, 143, 39],
    [792, 612, 86, 63],
  ],
};

for (const [name, pages] of Object.entries(BOOKS)) {
  test(`ink stays on its word in ${name}`, async ({ app, page, reader }) => {
    await reader.open({ file: join(CORPUS, name) });
    const words = pages.map(([width, height, x, y]) => [x / width, y / height] as const);

    /** Takes a snapshot, and reads the pixels around a fraction of it. */
    async function snapshotAround([x, y], reach) {
      const earlier = new Set((await app.files.list()).map(({ path }) => path));
      const added = async () =>
        (await app.files.list(/notes\/.*\.png$/)).find(({ path }) => !earlier.has(path));
      await reader.press('Snapshot to notes');
      await expect.poll(added).toBeDefined();
      const png = readPixels(await app.files.read((await added()).path));
      return Array.from({ length: 2 * reach + 1 }, (_, step) =>
        png.at(x * png.width + step - reach, y * png.height + step - reach),
      );
    }

    await reader.press('Tools', 'Red', 'Thick');
    for (const [index, [width, height]] of pages.entries()) {
      if (index > 0) await reader.press('Next page');
      await reader.expectPage(index + 1);
      const box = await reader.leaf.boundingBox();
      expect(box.width / box.height).toBeCloseTo(width / height, 1.5);

      const print = await snapshotAround(words[index], 20);
      expect(Math.min(...print.flat()), 'the word is where poppler found it').toBeLessThan(100);
      await reader.drag(words[index]);
      await reader.expectHues([...words[index], 'red']);
      expect((await snapshotAround(words[index], 1)).map(hueOf)).toEqual(['red', 'red', 'red']);
    }

    await reader.press('Save');
    await page.setViewportSize({ width: 1024, height: 768 });
    await app.open('/reader/book?page=1');
    for (const [index, word] of words.entries()) {
      await reader.expectPage(index + 1);
      await reader.expectHues([...word, 'red']);
      const [spot] = await reader.onScreen(word);
      await page.mouse.dblclick(...spot);
      await expect(page.getByTestId('close-up')).toBeVisible();
      await reader.expectHues([...word, 'red']);
      await page.keyboard.press('PageDown');
    }
  });
}
