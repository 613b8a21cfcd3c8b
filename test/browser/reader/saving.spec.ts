import { expect } from '../support';
import { across } from './driver';
import { test } from './fixtures';

test.beforeEach(async ({ reader }) => {
  await reader.open();
  await reader.press('Tools', 'Red');
  await reader.drag(...across(0.3));
});

test('every way out asks "Save changes?", and a page turn saves by itself', async ({ page, reader }) => {
  const question = page.getByRole('dialog', { name: 'Save changes?' });
  const waysOut = [() => reader.press('Back'), () => page.keyboard.press('Escape'), () => page.goBack()];
  for (const leave of waysOut) {
    await leave();
    await question.getByRole('button', { name: 'Cancel' }).click();
    await reader.expectPage(1);
  }
  await reader.press('Back');
  await question.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL(/library/);

  await reader.reopen();
  await reader.press('Tools', 'Blue');
  await reader.drag(...across(0.5));
  await reader.press('Next page', 'Previous page', 'Back');
  await expect(page).toHaveURL(/library/);
  await page.reload();
  await reader.reopen();
  await reader.expectHues([0.5, 0.3, 'red'], [0.5, 0.5, 'blue']);
});

test('unsaved strokes survive a kill, and Discard then drops only those', async ({ app, page, reader }) => {
  await reader.press('Save', 'Blue');
  await reader.drag(...across(0.5));
  await app.kill();
  await app.open('/reader/book');
  await reader.expectHues([0.5, 0.3, 'red'], [0.5, 0.5, 'blue']);

  await reader.press('Back', 'Discard');
  await expect(page).toHaveURL(/library/);
  await app.open('/reader/book');
  await reader.expectHues([0.5, 0.3, 'red'], [0.5, 0.5, 'white']);
});

test('a failed write says so, and keeps the strokes and the book open', async ({ app, page, reader }) => {
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
  await reader.press('Back');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('toast')).toContainText('Could not save');
  await reader.press('Next page', 'Previous page');
  await reader.expectHues([0.5, 0.3, 'red']);
  expect(await app.records('ink')).toEqual({});

  await page.evaluate(() => localStorage.removeItem('filler'));
  await reader.press('Save');
  await expect(page.getByTestId('toast')).toContainText('Saved');
  expect(Object.keys(await app.records('ink'))).toEqual(['1:book']);
});
