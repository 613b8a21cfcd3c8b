import { suites } from '../contract/io';
import { testInBrowser } from '../contract/web/runner';
import { expect, test } from './support';

const openRig = testInBrowser(require.resolve('../contract/web/ioPage'), suites);

test('a reply that the browser withholds is not taken for a lost connection', async ({ page, site }) => {
  await openRig(page, site);
  const faultOf = (script) =>
    page.evaluate((script) => transferSteps.request(rig, script).catch(({ fault }) => fault), script);
  expect(await faultOf({ size: 9000, errorStatus: 404, noCors: true })).toBe('hidden');
  expect(await faultOf({ size: 9000, gzip: 'always' })).toBe('compressed');
});

test('a download outlives its page, and the next one waits for its lock', async ({ page, context, site }) => {
  const next = await context.newPage();
  await Promise.all([openRig(page, site), openRig(next, site)]);
  await page.evaluate(() => transferSteps.stalled(rig).then(() => {}));
  await expect
    .poll(() => next.evaluate(() => rig.files.stat(transferSteps.PARTIAL)))
    .toMatchObject({ size: 300_000 });

  await next.evaluate(async () => {
    const headers = { Range: 'bytes=300000-' };
    await new Promise((onProgress) => {
      window.resumed = transferSteps.request(rig, { size: 400_000 }, { headers, onProgress });
    });
  });
  await page.reload();

  await next.evaluate(() => resumed.then(() => transferSteps.expectPartial(rig, 400_000)));
});
