import { makePdf, makeRar } from '@/test/host';
import { expect, test } from './support';

test.use({ entry: 'dev' });

const HELD_AT = 1_000_000;

test('a card that fills or leaves midway stops the download, and keeps what it had', async ({
  app,
  host,
  panel,
}) => {
  host.publish({ id: 'book', file: makePdf({ padding: 9_000_000 }) });
  const onCard = async () => (await app.files.list(/^external/)).reduce((sum, { size }) => sum + size, 0);
  const first = host.hold('book', HELD_AT);
  const second = host.hold('book', 8 * HELD_AT);
  await app.open('/downloads', { gradeId: '5', storageRoot: 'external' });
  await app.press('book', 'Download');
  await expect.poll(onCard).toBe(HELD_AT);

  await panel.set('Free space', 'None');
  first.release();
  await expect(app.row('book')).toContainText('Not enough space');
  expect(await onCard()).toBeGreaterThanOrEqual(HELD_AT);

  await panel.set('Free space', 'Plenty');
  await app.press('book', '(Resume|Retry)');
  await expect.poll(onCard).toBe(8 * HELD_AT);
  await panel.set('Card inserted', false);
  await expect.poll(() => host.requests.some(({ open }) => open)).toBe(false);

  second.release();
  await panel.set('Card inserted', true);
  await expect(app.state('book')).toHaveText(/ready/i);
  expect(host.requestsFor('book').at(-1).range).toBe(`bytes=${8 * HELD_AT}-`);
});

test('a failing Extractor makes a book corrupt, and the fixture one copies its PDF', async ({
  app,
  host,
  panel,
}) => {
  host.publish({ id: 'book', format: 'rar', file: makeRar(5, { 'book.pdf': makePdf() }) });
  await app.open('/downloads', { gradeId: '5' });
  await panel.set('Extractor', 'Failing');
  await app.open('/downloads');
  await app.press('book', 'Download');
  await expect(app.state('book')).toHaveText(/corrupt/i);

  await panel.set('Extractor', 'Fixture');
  await app.press('book', 'Retry');
  await expect(app.state('book')).toHaveText(/ready/i);
  const [pdf] = await app.files.list(/\.pdf$/);
  expect(String(await app.files.read(pdf.path))).toContain(Buffer.from('fixture Extractor').toString('hex'));

  await panel.set('New edition', true);
  await expect(app.row('book').getByRole('button', { name: /^Update/ })).toBeVisible();
});
