import type { Locator } from '@playwright/test';
import { makePdf, makeRar } from '@/test/host';
import { expect, test } from './support';

const file = makePdf({ pages: 16, padding: 2_000_000 });

/** Collects each text that the element shows from now on, however briefly. */
const watchTexts = (locator: Locator) =>
  locator.evaluateHandle((element) => {
    const texts = [];
    const options = { characterData: true, childList: true, subtree: true };
    new MutationObserver(() => texts.push(element.textContent)).observe(element, options);
    return texts;
  });

test('acceptance 1: a fresh install asks for the grade, then has no books', async ({ app, page }) => {
  await app.open();
  await expect(page.getByRole('heading', { name: 'Choose your grade' })).toBeVisible();
  await app.chooseGrade('5');
  await expect(page.getByText('No books yet')).toBeVisible();
  expect((await app.records('settings')).device.gradeId).toBe('5');
});

test('acceptance 2: a book downloads, and appears in the Library', async ({ app, host, page }) => {
  host.publish({ id: 'math', title: 'Fractions', file });
  host.publish({ id: 'art' });
  const gate = host.hold('math', file.length * 0.405);
  await app.open('/downloads', { gradeId: '5' });
  await expect(app.state('math')).toHaveText('Not downloaded');
  const place = await app.row('art').boundingBox();

  await app
    .row('math')
    .getByRole('button', { name: /^Download/ })
    .click({ clickCount: 3, delay: 80 });
  await expect(app.state('math')).toHaveText('Downloading 40%');
  await expect(app.row('math')).toContainText(/81\d KB of 2 MB/);
  expect(await app.row('art').boundingBox()).toEqual(place);

  gate.release();
  await expect(app.state('math')).toHaveText('Ready');
  expect(await app.row('art').boundingBox()).toEqual(place);
  expect(host.bytesSent('math')).toBe(file.length);
  await app.tab('library');
  await expect(page.getByRole('button', { name: /Fractions/ })).toHaveCount(1);
});

test('acceptance 3: after flight mode, Resume continues from 40%', async ({ app, host, page }) => {
  host.publish({ id: 'math', file });
  const cutAt = Math.floor(file.length * 0.405);
  const gate = host.hold('math', cutAt);
  await page.clock.install();
  await app.open('/downloads', { gradeId: '5' });
  await app.press('math', 'Download');
  await expect(app.state('math')).toHaveText('Downloading 40%');

  await app.flightMode(true);
  await expect(app.state('math')).toHaveText('Paused');
  await expect(app.row('math')).toContainText('The connection was lost');
  // With the clock stopped, only the tap can resume it.
  await page.clock.pauseAt(Date.now() + 10_000);
  await app.flightMode(false);
  await app.press('math', 'Resume');
  await page.clock.resume();
  await expect(app.state('math')).toHaveText('Downloading 40%');

  gate.release();
  await expect(app.state('math')).toHaveText('Ready');
  expect(host.requestsFor('math').at(-1)).toMatchObject({ range: `bytes=${cutAt}-`, status: 206 });
  expect(host.bytesSent('math')).toBe(file.length);
});

test('acceptance 5: a RAR is extracted, opens as a PDF and leaves no archive', async ({
  app,
  host,
  page,
}) => {
  host.publish({ id: 'science', format: 'rar', file: makeRar(5, { 'term 1/Science.PDF': file }) });
  await app.open('/downloads', { gradeId: '5' });
  const badge = await watchTexts(app.state('science'));
  await app.download('science');
  expect(await badge.jsonValue()).toContain('Extracting');

  const large = (await app.files.list()).filter(({ size }) => size > file.length / 2);
  expect(large).toEqual([{ path: expect.stringMatching(/book\.pdf$/), size: file.length }]);
  await app.press('science', 'Open');
  await expect(page.getByTestId('page-indicator')).toHaveText(/^1\D+16$/);
});

test('the old edition stays readable until its update has arrived', async ({ app, host, page }) => {
  host.publish({ id: 'math' });
  host.publish({ id: 'art', isNew: true });
  host.publish({ id: 'history' });
  await app.open('/downloads', { gradeId: '5' });
  await app.download('math');

  host.newEdition('math', { file });
  const gate = host.hold('math', file.length * 0.505);
  await page.getByRole('button', { name: 'Refresh catalog' }).click();
  await page.getByRole('tab', { name: 'New (2)' }).click();
  await expect(app.row('history')).toBeHidden();
  await expect(app.row('math')).toContainText('You have edition 2024');

  await app.press('math', 'Update');
  await expect(app.state('math')).toHaveText('Downloading 50%');
  await app.press('math', 'Options');
  await page.getByRole('dialog').getByRole('button', { name: 'Open' }).click();
  await expect(page.getByTestId('page-indicator')).toHaveText(/^1\D+3$/);
  await page.goBack();

  gate.release();
  await expect(app.row('math')).toContainText('16 pages');
  await expect(page.getByRole('tab', { name: 'New (1)', selected: true })).toBeVisible();
  await expect.poll(() => app.files.list(/\.pdf$/)).toMatchObject([{ size: file.length }]);
});

test('books of another grade, or gone from the catalog, can still be deleted', async ({
  app,
  host,
  page,
}) => {
  host.publish({ id: 'math' });
  host.publish({ id: 'sixth', gradeId: '6' });
  await app.open('/downloads', { gradeId: '5' });
  await app.download('math');
  host.withdraw('math');

  await app.open('/downloads', { gradeId: '6', lastCatalogSync: null });
  await expect(page.getByRole('heading', { name: 'Other grades' })).toBeVisible();
  await expect(app.row('math')).toContainText(/Grade 5.*No longer in the catalog/);
  await app.press('math', 'Options');
  await page.getByRole('button', { name: 'Delete file' }).click();
  await expect(page.getByRole('dialog')).toContainText(/notes and ink .* stay.*cannot be downloaded again/);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.row('math')).toBeHidden();
  await expect.poll(() => app.files.list(/books/)).toEqual([]);
});
