import { makePdf } from '@/test/host';
import { expect, readPixels } from '../support';
import { test } from './fixtures';

const LEFTWARDS = [
  [0.8, 0.5],
  [0.2, 0.5],
] as const;
const RIGHTWARDS = LEFTWARDS.toReversed();

test('turns pages by button, key, swipe, number and contents, and remembers the last', async ({
  app,
  page,
  reader,
}) => {
  await reader.open({ file: makePdf({ pages: 16, outline: [{ title: 'Halves', page: 9 }] }) });
  await expect(page.getByTestId('page-indicator')).toHaveText('1 / 16');
  await expect(reader.button('Previous page')).toBeDisabled();
  await reader.press('Next page', 'Next page', 'Previous page');
  await reader.expectPage(2);
  await page.keyboard.press('ArrowRight');
  await reader.expectPage(3);
  await reader.drag(...LEFTWARDS);
  await reader.expectPage(4);

  await page.getByTestId('page-indicator').click();
  await page.getByLabel('Page number').fill('17');
  await page.keyboard.press('ArrowLeft');
  await reader.press('Go');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 16.');
  await expect(page.getByTestId('page-indicator')).toHaveText('4 / 16');
  await page.getByLabel('Page number').fill('١٢');
  await reader.press('Go');
  await reader.expectPage(12);

  await reader.press('Contents', 'Halves 9');
  await reader.expectPage(9);
  await app.open('/reader/book?page=abc');
  await reader.expectPage(9);
  await app.open('/reader/book?page=999');
  await reader.expectPage(16);
});

test('an Arabic book pages right to left in the English interface', async ({ page, reader }) => {
  await reader.open({ language: 'ar' });
  await reader.drag(...RIGHTWARDS);
  await reader.expectPage(2);
  await page.keyboard.press('ArrowLeft');
  await reader.expectPage(3);
  const leftOf = async (name) => (await reader.button(name).boundingBox()).x;
  expect(await leftOf('Next page')).toBeLessThan(await leftOf('Previous page'));
});

test('zoom ends sharp for page and ink, in pictures no larger than the screen', async ({ page, reader }) => {
  await reader.open({ file: makePdf({ pages: [{ size: [600, 800], drawing: '280 300 10 200 re f' }] }) });
  await reader.press('Tools', 'Red');
  await reader.drag([0.53, 0.3], [0.53, 0.7]);
  await reader.press('Close tools');

  await reader.leaf.dblclick({ force: true });
  await expect(reader.button('Zoom out, 250%')).toBeVisible();
  await page.mouse.wheel(0, -2000);
  await expect(reader.button('Zoom out, 500%')).toBeVisible();
  await reader.drag([0.5, 0.5], [0.5, 0.52]);
  await reader.expectHues([0.53, 0.5, 'red'], [0.5, 0.5, 'white']);

  // Two lines have four edges. Each would fade over five pixels if it were only enlarged.
  const shadesAcross = async () => {
    const row = readPixels(await page.screenshot({ clip: { x: 0, y: 420, width: 390, height: 1 } }));
    return new Set(Array.from({ length: row.width }, (_, x) => row.at(x, 0).join())).size;
  };
  await expect.poll(shadesAcross).toBeLessThanOrEqual(3 + 4);
  const areas = await page.locator('canvas').evaluateAll((all) => all.map((one) => one.width * one.height));
  expect(Math.max(...areas)).toBeLessThanOrEqual(390 * 844);

  await reader.press('Zoom out, 500%');
  await expect(reader.leaf).toBeInViewport({ ratio: 1 });
});

test('a book that turns out damaged says so, and can be repaired there', async ({ app, page, reader }) => {
  await reader.open({ file: makePdf({ pages: 16 }) });
  await reader.press('Back');
  await page.reload();
  await expect(page.getByRole('button', { name: /Fractions/ }).first()).toBeVisible();
  const [pdf] = await app.files.list(/\.pdf$/);
  await app.files.truncate(pdf.path, 100);
  await reader.reopen();
  await page.getByRole('button', { name: /^(Retry|Download)/ }).click();
  await reader.expectPage(1);
});
