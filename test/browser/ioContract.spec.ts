import { expect, test } from '@playwright/test';
import * as suites from '../contract/io';
import { startReplyServer } from '../contract/replyServer';
import { servePage } from '../contract/web/pageServer';

let site;
let server;

test.beforeAll(async () => {
  [site, server] = await Promise.all([servePage('test/contract/web/ioPage.ts'), startReplyServer()]);
});
test.afterAll(() => Promise.all([site.close(), server.close()]));

test.beforeEach(async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  await page.exposeFunction('setOnline', (online) => context.setOffline(!online));
  await page.exposeFunction('setQuota', (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: site.origin, quotaSize }),
  );
  await page.goto(`${site.origin}/?server=${server.origin}`);
});

for (const [name, suite] of Object.entries(suites)) {
  test(`the web adapter keeps the ${name} contract`, async ({ page }) => {
    for (const title of Object.keys(suite)) {
      await test.step(title, () => page.evaluate((names) => runCase(...names), [name, title]));
    }
  });
}

test('a download outlives its page, and the next one waits for its lock', async ({ page, context }) => {
  const next = await context.newPage();
  await next.goto(page.url());
  await page.evaluate(() => transferSteps.stalled(rig).then(() => {}));

  const kept = await next.evaluate(async () => {
    const { size } = await rig.files.stat(transferSteps.PARTIAL);
    await new Promise((onProgress) => {
      const headers = { Range: `bytes=${size}-` };
      window.resumed = transferSteps.request(rig, { size: 400_000 }, { headers, onProgress });
    });
    return size;
  });
  await page.close();

  expect(kept).toBe(300_000);
  await next.evaluate(() => resumed.then(() => transferSteps.expectPartial(rig, 400_000)));
});
