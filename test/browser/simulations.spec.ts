import { expect, test } from './support';

const SITE = 'https://phet.colorado.edu/**';

test('acceptance 12: offline, Simulations says so, and recovers with the connection', async ({
  app,
  page,
}) => {
  await app.open('/library', { gradeId: '5' });
  await page.getByTestId('tab-simulations').waitFor();
  await app.flightMode(true);
  await app.tab('simulations');
  await expect(page.getByText('Simulations need a connection')).toBeVisible();

  await app.flightMode(false);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Science', 'Math']);
});

test('a simulation loads after a retry, in Arabic, and cannot leave its site', async ({
  app,
  host,
  page,
}) => {
  let reachable = false;
  const elsewhere = new URL('/elsewhere', host.catalogUrl).href;
  await page.route(SITE, (route) => {
    const body = `<a href="${elsewhere}">${new URL(route.request().url()).search}</a>`;
    return reachable ? route.fulfill({ contentType: 'text/html', body }) : route.abort();
  });
  await app.open('/simulations', { gradeId: 'kg', language: 'ar' });
  await page.getByTestId('simulation').first().click();
  await expect(page.getByText('تعذّر تحميل المحاكاة')).toBeVisible();

  reachable = true;
  await page.getByRole('button', { name: 'إعادة المحاولة' }).click();
  const link = page.frameLocator('iframe').getByRole('link');
  await expect(link).toHaveText('?locale=ar');
  const refusal = page.waitForEvent('console', (message) => message.text().includes('frame-src'));
  await link.click();
  expect((await refusal).text()).toContain(new URL(elsewhere).host);
});
