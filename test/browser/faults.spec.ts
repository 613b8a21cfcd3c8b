import { faults, makePdf, makeRar } from '@/test/host';
import { expect, test } from './support';

const file = makePdf({ padding: 500_000 });

test('a fault that passes needs no tap', async ({ app, host, page }) => {
  for (const id of ['busy', 'login', 'cut']) host.publish({ id, file });
  const recover = host.fail(faults.httpError(503, 3), 'busy');
  host.failOnce(faults.loginPage(), 'login');
  host.failOnce(faults.cut(), 'cut');
  host.failOnce(faults.ignoreRange(), 'cut');
  await app.open('/downloads', { gradeId: '5' });

  await page.getByRole('button', { name: 'Download all' }).click();
  await expect(app.row('busy')).toContainText(/Failed.*Next try in \d+ s.*The server is busy \(503\)/);
  recover();
  await expect(page.getByTestId('downloads-summary')).toContainText('3 of 3');
  expect(await app.files.list(/\.pdf$|download\.part$/)).toMatchObject(Array(3).fill({ size: file.length }));
});

test('a fault that lasts is named, and Retry mends it', async ({ app, host, page }) => {
  for (const id of ['gone', 'garbled']) host.publish({ id, file });
  host.fail(faults.httpError(404), 'gone');
  host.fail(faults.damaged(), 'garbled');
  await app.open('/downloads', { gradeId: '5' });

  await page.getByRole('button', { name: 'Download all' }).click();
  await expect(app.row('gone')).toContainText(/Failed.*The server does not have this file \(404\)/);
  await expect(app.row('garbled')).toContainText(/Corrupt.*The file arrived damaged/);
  await expect(page.getByText('2 downloads need your attention')).toBeVisible();

  host.clearFaults();
  for (const id of ['gone', 'garbled']) {
    await app.press(id, 'Retry');
    await expect(app.state(id)).toHaveText('Ready');
  }
});

test.describe('on a nearly full card', () => {
  test.use({ entry: 'dev' });

  test('an archive that lacks 2.2 times its size does not start', async ({ app, host }) => {
    host.publish({
      id: 'atlas',
      format: 'rar',
      file: makeRar(4, { 'a.pdf': makePdf({ padding: 3_000_000 }) }),
    });
    await app.seed('dev', { switches: { cardLimit: 5_000_000 } });
    await app.open('/downloads', { gradeId: '5', storageRoot: 'external' });
    await app.press('atlas', 'Download');
    await expect(app.row('atlas')).toContainText('Not enough space (need 7 MB)');
    expect(host.requestsFor('atlas')).toEqual([]);
  });
});
