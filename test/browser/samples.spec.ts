import { sampleBooks } from '@/test/host/samples';
import { expect, test } from './support';

const PHRASES = {
  'only at walking pace': 'Reading the World',
  'together they trace a parabola': 'Principles of Science',
  'صار الكلام استعارة': 'الأدب والبلاغة',
  'وأكثره محبوس في الجليد': 'الجغرافيا والتنمية',
};

test('sample books download as PDF, RAR4 and RAR5, and their text is found', async ({ app, host, page }) => {
  const books = sampleBooks(['11']).map(host.publish);
  expect(books.filter((book) => book.ttsEnabled).map(({ id }) => id)).toEqual(['g11-english-1']);
  await app.open('/library', { gradeId: '11' });
  await app.download(...books.map(({ id }) => id));

  await app.tab('library');
  await page.getByTestId('search-inside').click();
  for (const [phrase, title] of Object.entries(PHRASES)) {
    await page.getByTestId('search-input').fill(phrase);
    await expect(page.getByTestId('search-hit').filter({ hasText: title })).toContainText(phrase);
  }
});
