import { makePdf } from '@/test/host';
import { expect, readPixels } from '../support';
import { across, hueOf } from './driver';
import { test } from './fixtures';

test('acceptance 6: red and blue strokes are there after saving and reopening', async ({
  app,
  page,
  reader,
}) => {
  await reader.open();
  await reader.press('Tools', 'Pen', 'Red');
  await reader.drag(...across(0.3));
  await reader.press('Blue');
  await reader.hold(...across(0.5));
  await reader.expectHues([0.5, 0.5, 'blue']);
  await page.mouse.up();
  await reader.press('Save');
  await expect(page.getByTestId('toast')).toContainText('Saved');
  await reader.press('Back');
  await expect(page).toHaveURL(/library/);

  await app.open('/reader/book');
  await reader.expectHues([0.5, 0.3, 'red'], [0.5, 0.4, 'white'], [0.5, 0.5, 'blue']);

  // On a small phone the open tools leave the foot of the page free to write on.
  await page.setViewportSize({ width: 320, height: 568 });
  await reader.press('Tools', 'Red', 'Thick');
  await reader.drag(...across(0.9));
  await reader.expectHues([0.5, 0.9, 'red']);
});

test('acceptance 7: a snapshot of page 12 holds the whole page and its strokes', async ({
  app,
  page,
  reader,
}) => {
  await reader.open();
  await app.open('/reader/book?page=12');
  await reader.press('Tools', 'Red');
  await reader.drag(...across(0.3));
  await reader.press('Zoom in', 'Snapshot to notes');
  await expect(page.getByTestId('toast')).toContainText('Snapshot added to notes');

  const [file] = await app.files.list(/notes\/.*\.png$/);
  const png = readPixels(await app.files.read(file.path));
  expect([png.width, png.height]).toEqual([1447, 2048]);
  const hues = [0.1, 0.21, 0.79, 0.9].map((x) => hueOf(png.at(x * png.width, 0.3 * png.height)));
  expect(hues).toEqual(['white', 'red', 'red', 'white']);
  expect(png.find('#000000').length).toBeGreaterThan(500);

  await reader.press('Back', 'Discard');
  await app.tab('notes');
  await expect(page.getByRole('button', { name: /Snapshot.*Page 12/is })).toBeVisible();
});

test('a tap leaves a dot, highlights stay even and legible, and erasing can be undone', async ({
  reader,
}) => {
  await reader.open({ file: makePdf({ pages: [{ size: [600, 800], drawing: '170 380 20 40 re f' }] }) });
  await reader.press('Tools', 'Pen', 'Thick');
  await reader.drag([0.5, 0.2]);
  await reader.press('Highlighter');
  await reader.drag(...across(0.5), [0.6, 0.5]);
  await reader.drag([0.5, 0.4], [0.5, 0.6]);
  await reader.expectHues([0.5, 0.2, 'blue'], [0.4, 0.5, 'pale yellow'], [0.5, 0.58, 'pale yellow']);
  await expect(async () => {
    const [print, once, crossed, doubled] = await reader.pixelsAt(
      [0.3, 0.5],
      [0.4, 0.5],
      [0.5, 0.5],
      [0.7, 0.5],
    );
    expect([crossed, doubled]).toEqual([once, once]);
    expect(Math.max(...print)).toBeLessThan(80);
  }).toPass({ timeout: 30_000 });

  await reader.press('Eraser');
  await reader.drag([0.5, 0.2]);
  await reader.drag([0.25, 0.4], [0.25, 0.6]);
  await reader.expectHues([0.5, 0.2, 'white'], [0.4, 0.5, 'white'], [0.5, 0.58, 'pale yellow']);
  await reader.press('Undo', 'Undo', 'Redo');
  await reader.expectHues([0.5, 0.2, 'white'], [0.4, 0.5, 'pale yellow']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('two fingers zoom and pan with a pen in hand, leaving no mark', async ({ page, reader }) => {
    await reader.open();
    await reader.press('Tools', 'Red');
    const pair = (gap, y) => [
      [195 - gap, y],
      [195 + gap, y],
    ];
    await reader.touch([[175, 300]], [[155, 300]], ...[40, 60, 80, 120, 160].map((gap) => pair(gap, 300)));
    await expect(page.getByRole('button', { name: /^Zoom out/ })).toBeVisible();
    const [[, before]] = await reader.onScreen([0, 0]);
    await reader.touch(...[300, 330, 360, 400].map((y) => pair(50, y)));
    const [[, after]] = await reader.onScreen([0, 0]);
    expect(after - before).toBeGreaterThan(50);
    await expect(reader.button('Undo')).toBeDisabled();

    await reader.touch(
      ...(await reader.onScreen([0.45, 0.4], [0.5, 0.4], [0.55, 0.4])).map((spot) => [spot]),
    );
    await page.getByRole('button', { name: /^Zoom out/ }).click();
    await expect(reader.button('Zoom in')).toBeVisible();
    await reader.expectHues(
      [0.43, 0.4, 'white'],
      [0.46, 0.4, 'red'],
      [0.54, 0.4, 'red'],
      [0.57, 0.4, 'white'],
    );
  });
});

test('an open book follows its update, and ink beyond the new end can be seen and deleted', async ({
  app,
  host,
  page,
  reader,
}) => {
  await reader.open();
  await reader.press('Next page', 'Tools', 'Red');
  await reader.drag(...across(0.5));
  await reader.press('Save');
  host.newEdition('book', { file: makePdf({ pages: 1 }) });
  await app.open('/downloads', { lastCatalogSync: null });
  const update = host.hold('book', 100);
  await app.press('book', 'Update');
  await app.tab('library');
  await reader.reopen();
  await reader.expectPage(2);
  update.release();
  await reader.expectPage(1);

  await reader.press('Orphaned ink');
  await page.getByRole('button', { name: /Page 2.*Orphaned/ }).click();
  const redPixels = async () =>
    readPixels(await page.getByTestId('orphan-page').screenshot()).find('#E02424', 50).length;
  await expect.poll(redPixels).toBeGreaterThan(100);
  await reader.press('Delete ink', 'Delete');
  await expect(page.getByText('Nothing marked yet')).toBeVisible();
  expect(await app.records('ink')).toEqual({});
});
