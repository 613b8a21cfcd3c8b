import { makePdf } from '@/test/host';
import { noteRecord } from '@/test/support/noteRecord';
import { expect, test } from './support';

const file = makePdf({ padding: 1_000_000 });

test('acceptance 4: a truncated book is corrupt, and Delete keeps its notes', async ({ app, host, page }) => {
  host.publish({ id: 'math', file });
  await app.seed('note', { n: noteRecord({ id: 'n', bookId: 'math', body: 'Learn the table of nines' }) });
  await app.open('/downloads', { gradeId: '5' });
  await app.download('math');
  await app.kill();
  const [pdf] = await app.files.list(/\.pdf$/);
  await app.files.truncate(pdf.path, 400_000);

  await app.open('/downloads');
  await expect(app.state('math')).toHaveText('Corrupt');
  await expect(app.row('math')).toContainText('damaged');
  await app.press('math', 'Delete');
  await expect(app.state('math')).toHaveText('Not downloaded');
  await expect.poll(() => app.files.list(/books/)).toEqual([]);

  await app.tab('notes');
  await expect(page.getByText('Learn the table of nines')).toBeVisible();
  await expect(page.getByText('Book not downloaded')).toBeVisible();
});

test('clean-up finds a changed byte, frees its book and downloads it again', async ({ app, host, page }) => {
  host.publish({ id: 'math', title: 'Fractions', file });
  host.publish({ id: 'art' });
  await app.open('/downloads', { gradeId: '5' });
  await app.download('math', 'art');
  const pdf = (await app.files.list(/\.pdf$/)).find(({ size }) => size === file.length);
  // The engine may still have the file open for its cover.
  await expect(() => app.files.write(pdf.path, 'bit rot', 500_000)).toPass();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Clean up corrupt files' }).click();
  await expect(page.getByRole('main')).toContainText(/1 corrupt book.*Deleting frees 1 MB.*Fractions/);
  await page.getByRole('button', { name: 'Delete corrupt files' }).click();
  await expect(page.getByText('1 MB freed')).toBeVisible();
  expect(await app.files.list(/\.pdf$/)).toHaveLength(1);

  await page.getByRole('button', { name: 'Download again' }).click();
  await expect(app.state('math')).toBeVisible();
  await expect(app.state('math')).toHaveText('Ready');
  expect((await app.files.read(pdf.path)).equals(file)).toBe(true);
});
