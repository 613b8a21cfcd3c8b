import { makePdf } from '@/test/host';
import { expect, readPixels, test } from './support';

const RED_COVER = makePdf({ pages: [{ drawing: '1 0 0 rg 0 0 595 842 re f' }, 'Two', 'Three', 'Four'] });

test('the Library leads from its empty state to a book’s cover, and back to the page last read', async ({
  app,
  host,
  page,
}) => {
  host.publish({ id: 'math', title: 'Fractions', file: RED_COVER });
  const tile = page.getByTestId('tile-math');
  async function isCoverRed() {
    const [red, green] = readPixels(await tile.screenshot({ scale: 'css' })).at(80, 100);
    return red > 200 && green < 80;
  }

  await app.open('/library', { gradeId: '5' });
  await expect(page.getByText('No books yet')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Downloads' }).click();
  await app.press('math', 'Download');
  await app.tab('library');
  await expect(tile).toContainText(/Fractions.*Math.*2024/);
  await expect.poll(isCoverRed).toBe(true);
  await expect(page.getByTestId('continue-reading')).toBeHidden();

  await tile.click();
  await page.getByRole('button', { name: 'Next page' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('continue-reading')).toContainText(/Fractions.*Page 2 of 4/);
  await expect(tile).toContainText('50%');

  await test.step('a damaged cover is made again', async () => {
    await app.kill();
    const [cover] = await app.files.list(/cover\.jpg$/);
    await app.files.write(cover.path, 'not a picture');
    await app.open('/library');
    await expect.poll(isCoverRed).toBe(true);
  });

  await page.getByTestId('continue-reading').click();
  await expect(page.getByTestId('page-indicator')).toHaveText('2 / 4');
});

test('the Library filters by title and subject as the user types', async ({ app, host, page }) => {
  host.publish({ id: 'shapes', title: 'Géométrie', subject: 'Math' });
  host.publish({ id: 'arabic', title: 'لُغَتِي الجميلة', subject: 'Arabic' });
  await app.open('/library', { gradeId: '5' });
  await app.download('shapes', 'arabic');
  await app.tab('library');
  const tiles = page.getByTestId(/^tile-/);

  for (const [query, title] of [
    ['GEOME', 'Géométrie'],
    ['لغتي', 'الجميلة'],
    ['math', 'Géométrie'],
  ]) {
    await page.getByTestId('search-input').fill(query);
    await expect(tiles).toHaveText([new RegExp(title)]);
  }
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(tiles).toHaveCount(2);

  await page.getByTestId('search-input').fill('page 3');
  await expect(page.getByText('No books match')).toBeVisible();
  await page.getByRole('button', { name: 'Search the pages' }).click();
  await expect(page.getByTestId('search-inside')).toBeChecked();
  await expect(page.getByTestId('search-hit')).toHaveCount(2);
});

test.describe('with an SD card', () => {
  test.use({ entry: 'dev' });

  test('its books show as missing while it is out', async ({ app, host, page, panel }) => {
    host.publish({ id: 'math' });
    await app.open('/library', { gradeId: '5', storageRoot: 'external' });
    await app.download('math');
    await app.tab('library');
    const tile = page.getByTestId('tile-math');

    await panel.set('Card inserted', false);
    await expect(tile).toContainText('Missing');
    await expect(page.getByText('Put it back to read or search them.')).toBeVisible();
    await panel.set('Card inserted', true);
    await expect(tile).not.toContainText('Missing');
    await expect(tile.getByTestId('cover')).toBeVisible();
  });
});
