import { suites } from '../contract/io';
import { testInBrowser } from '../contract/web/runner';
import { expect, test } from './support';

const openRig = testInBrowser(require.resolve('../contract/web/ioPage'), suites);

test('a download outlives its page, and the next one waits for its lock', async ({ page, context, site }) => {
  const next = await context.newPage();
  await Promise.all([openRig(page, site), openRig(next, site)]);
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
