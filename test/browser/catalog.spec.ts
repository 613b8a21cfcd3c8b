import { CATALOG, faults } from '@/test/host';
import { expect, test } from './support';

test('the saved catalog serves for a day, and whenever the host fails', async ({ app, host, page }) => {
  const offline = page.getByText('Offline – showing saved catalog');
  const refresh = page.getByRole('button', { name: 'Refresh catalog' });
  host.publish({ id: 'math' });
  host.publish({ id: 'faulty', sha256: 'not a hash' });
  await app.open('/downloads', { gradeId: '5' });
  await expect(page.getByText('1 book was skipped')).toBeVisible();

  await app.open('/downloads');
  await expect(app.row('math')).toBeVisible();
  await app.flightMode(true);
  await expect(offline).toBeVisible();
  await app.flightMode(false);
  await expect(offline).toBeHidden();
  expect(host.catalogRequests()).toHaveLength(1);

  const recover = host.fail(faults.httpError(500), CATALOG);
  await app.open('/downloads', { lastCatalogSync: new Date(Date.now() - 25 * 3_600_000).toISOString() });
  await expect(offline).toBeVisible();
  recover();

  host.failOnce(faults.loginPage(), CATALOG);
  await refresh.click();
  await expect(page.getByText('The new catalog could not be read')).toBeVisible();
  await expect(app.row('math')).toBeVisible();

  host.publish({ id: 'art' });
  await refresh.click();
  await expect(app.row('art')).toBeVisible();
  await expect(page.getByText('showing saved catalog')).toBeHidden();
});

test('with no catalog yet, or no books for the grade, the tab says so', async ({ app, host, page }) => {
  host.publish({ id: 'math' });
  host.setOffline(true);
  await app.open('/downloads', { gradeId: 'kg' });
  await expect(page.getByText('No catalog yet')).toBeVisible();

  host.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No books for this grade')).toBeVisible();
});
