import { expect } from '../support';
import { across } from './driver';
import { test } from './fixtures';

test('a book, whatever its id, can be read and marked when the connection goes after launch', async ({
  app,
  page,
  reader,
}) => {
  await reader.open({ id: 'grade%205/رياضيات?#1' });
  await app.open('/notes');
  const fetched = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  for (const file of ['pdfium', 'canvaskit', 'boot']) await expect.poll(fetched).toContain(file);
  await app.flightMode(true);

  await app.tab('library');
  await reader.reopen();
  await reader.expectPage(1);
  await reader.press('Tools', 'Pen', 'Red');
  await reader.drag(...across(0.4));
  await reader.expectHues([0.5, 0.4, 'red']);
});
