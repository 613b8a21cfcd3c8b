import { makePdf } from '@/test/host';
import { test } from './reader/fixtures';
import { expect } from './support';

const PLANTS = makePdf({
  pages: [
    'Photosynthesis',
    ...Array(68).fill('Roots and stems'),
    'Leaves make food by photo-\nsynthesis in sunlight.',
  ],
});

test('search inside books lists each page, names a scan, and opens a hit with its match marked', async ({
  app,
  host,
  page,
  reader,
}) => {
  host.publish({ id: 'plants', title: 'Plants', file: PLANTS });
  host.publish({ id: 'atlas', title: 'Atlas', file: makePdf({ pages: ['', ''] }) });
  host.publish({ id: 'words', title: 'Words', file: makePdf({ pages: ['A', 'Spell PHOTOSYNTHESIS'] }) });
  await app.open('/library', { gradeId: '5' });
  await app.download('plants', 'atlas', 'words');
  await app.tab('library');
  const hits = page.getByTestId('search-hit').filter({ visible: true });

  await page.getByTestId('search-inside').click();
  await page.getByTestId('search-input').fill('volcano');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(page.getByText('There is no searchable text in “Atlas”.')).toBeVisible();

  await page.getByTestId('search-input').clear();
  await page.getByTestId('search-input').pressSequentially('photosynthesis');
  await expect(page.getByTestId('search-match')).toHaveText(Array(3).fill(/^photosynthesis$/i));
  await expect(hits.filter({ hasText: 'Words' })).toContainText('Page 2');
  await hits.filter({ hasText: /Plants.*Page 70.*Leaves make food by photosynthesis in sunlight/ }).click();

  await reader.expectPage(70);
  await expect(page.getByTestId('match-mark')).toHaveCount(2);
  // "synthesis" starts at the margin of the second line.
  const [[x, y]] = await reader.onScreen([56 / 595, 96 / 842]);
  const mark = await page.getByTestId('match-mark').last().boundingBox();
  expect(Math.hypot(mark.x - x, mark.y + mark.height / 2 - y)).toBeLessThan(3);

  await test.step('the Reader searches its own book', async () => {
    await reader.press('Search this book');
    await expect(hits).toHaveText([/Page 1/, /Page 70/]);
    await page.getByTestId('book-search-input').fill('roots AND');
    await expect(page.getByText('Found on 68 pages')).toBeVisible();
    await hits.filter({ hasText: /Page 3\D/ }).click();
    await reader.expectPage(3);
    await expect(page.getByTestId('match-mark')).toHaveCount(1);
  });
});

test('books are indexed unasked, and lost or damaged parts are made again', async ({ app, host, page }) => {
  host.publish({ id: 'plants', file: PLANTS });
  await app.open('/library', { gradeId: '5' });
  await app.download('plants');
  const parts = () => app.files.list(/\/text\d+-\d+\.json$/);
  await expect.poll(parts).toHaveLength(2);

  await app.kill();
  const [first, last] = await parts();
  await app.files.truncate(first.path, 100);
  await app.files.remove(last.path);
  await app.open('/library');
  await expect.poll(parts).toContainEqual(last);

  await page.getByTestId('search-input').fill('photosynthesis');
  await page.getByTestId('search-inside').click();
  await expect(page.getByText('Found on 2 pages')).toBeVisible();
  expect(await parts()).toEqual([first, last]);
});
