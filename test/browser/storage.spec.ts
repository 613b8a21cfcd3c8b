import type { Page } from '@playwright/test';
import { makePdf } from '@/test/host';
import { expect, test, type App } from './support';

test.use({ entry: 'dev' });

const press = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
const rootsOfBooks = async (app: App) =>
  (await app.files.list(/\.pdf$/)).map(({ path }) => path.split('/')[0]);

async function moveToCard(page: Page) {
  await page.getByRole('radio', { name: 'External' }).click();
  await press(page, 'Move books');
}

test.beforeEach(async ({ app, host, page }) => {
  for (const id of ['math', 'art']) host.publish({ id, file: makePdf({ pages: 4, padding: 1_000_000 }) });
  await app.open('/downloads', { gradeId: '5' });
  await app.download('math', 'art');
  await press(page, 'Settings');
});

test('acceptance 11: books move to External, open there and free internal space', async ({ app, page }) => {
  await expect(page.getByTestId('volume-internal')).toContainText('Books 2 MB');
  await moveToCard(page);
  await expect(page.getByText('2 books moved')).toBeVisible();
  await press(page, 'Done');

  await expect(page.getByRole('radio', { name: 'External' })).toBeChecked();
  await expect(page.getByTestId('volume-external')).toContainText('Books 2 MB');
  await expect(page.getByTestId('volume-internal')).not.toContainText('Books');
  expect(await app.files.list(/^internal\/books/)).toEqual([]);
  expect(await rootsOfBooks(app)).toEqual(['external', 'external']);

  await press(page, 'Back');
  await app.press('math', 'Open');
  await expect(page.getByTestId('page-indicator')).toHaveText(/^1\D+4$/);
});

test('a copy that comes out damaged deletes nothing', async ({ app, page, panel }) => {
  await panel.set('Garble copies', true);
  await moveToCard(page);
  await expect(page.getByRole('main')).toContainText(/A copy came out damaged.*Nothing was deleted/);
  await press(page, 'Close');
  await expect(page.getByRole('radio', { name: 'Internal' })).toBeChecked();
  expect(await rootsOfBooks(app)).toEqual(['internal', 'internal']);
});

test('with the card out, a moved book is missing and a copied one is ready', async ({ app, page, panel }) => {
  for (const [id, action, result] of [
    ['math', 'Move', '1 book moved'],
    ['art', 'Copy', '1 book copied'],
  ]) {
    await press(page, 'Copy files');
    await page.getByRole('checkbox', { name: id }).click();
    await press(page, action);
    await expect(page.getByText(result)).toBeVisible();
    await press(page, 'Done');
  }
  expect(await rootsOfBooks(app)).toEqual(['external', 'external', 'internal']);

  await panel.set('Card inserted', false);
  await expect(page.getByText('Not inserted')).toBeVisible();
  await press(page, 'Clean up corrupt files');
  await expect(page.getByRole('main')).toContainText(/No corrupt files.*1 book was checked/);
  await app.open('/downloads');
  await expect(app.state('math')).toHaveText('Missing');
  await expect(app.state('art')).toHaveText('Ready');

  await panel.set('Card inserted', true);
  await expect(app.row('math')).toContainText(/Ready.*On SD card/);
});
