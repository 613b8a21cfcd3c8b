import { noteRecord } from '@/test/support/noteRecord';
import { expect, test } from './support';

test('language, appearance and grade change at once and outlast a relaunch', async ({ app, page }) => {
  await app.open('/settings', { gradeId: '5' });
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: /^الصف/ }).click();
  await app.chooseGrade('kg');
  await expect(page.getByRole('heading', { name: 'المكتبة' })).toBeVisible();

  await app.open('/');
  await expect(page.getByText('رياض الأطفال', { exact: true })).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  const xOf = async (tab: string) => (await page.getByTestId(`tab-${tab}`).boundingBox()).x;
  expect(await xOf('library')).toBeGreaterThan(await xOf('downloads'));
});

test('data from a newer release is left untouched, with a message', async ({ app, page }) => {
  await app.seed('note', { later: { shape: 'unknown' } });
  await app.files.write(
    'internal/books/0000000000000000-0000000000000000/work/new.part',
    Buffer.from('kept'),
  );
  await page.evaluate(() => localStorage.setItem('kurrasa:format', '2'));
  const stored = async () => [await page.evaluate(() => ({ ...localStorage })), await app.files.list(/./)];
  const before = await stored();

  await app.open('/notes');
  await expect(page.getByText('Update Kurrasa to continue')).toBeVisible();
  expect(await stored()).toEqual(before);
});

test('a second tab takes over, and the first comes back with what it saved', async ({
  app,
  context,
  page,
}) => {
  await app.open('/settings', { gradeId: '5' });
  await page.getByRole('radio', { name: 'Day' }).click();
  const second = await context.newPage();
  await second.goto(page.url());
  await second.getByRole('radio', { name: 'Night' }).click();

  await page.getByRole('button', { name: 'Use here' }).click();
  await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();
  await expect(second.getByText('Kurrasa is open in another tab')).toBeVisible();
});

test('an unexpected error and an unknown link each show a way back', async ({ app, page }) => {
  await app.seed('note', { note: noteRecord() });
  await app.open('/nowhere', { gradeId: '5' });
  await page.getByRole('button', { name: 'Go to Library' }).click();
  await page.evaluate(() => (Intl.DateTimeFormat = null));
  await app.tab('notes');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Library' }).click();
  await expect(page.getByText('No books yet')).toBeVisible();
});
