import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { test } from '@/test/browser/support';
import { BLANK_PATH, type Site } from '@/test/browser/support/site';
import { startReplyServer } from '../replyServer';

/**
 * Declares one test for each suite. The cases run in a blank page beside the production build's workers,
 * through `entry`, which calls `offerCases`. Returns a way to open more such pages.
 */
export function testInBrowser(entry: string, suites: Record<string, object>) {
  let server;
  let script: string;

  async function openRig(page: Page, site: Site) {
    const devtools = await page.context().newCDPSession(page);
    await page.exposeFunction('setOnline', (online) => page.context().setOffline(!online));
    await page.exposeFunction('setQuota', (quotaSize) =>
      devtools.send('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize }),
    );
    await page.goto(site.url + BLANK_PATH);
    await page.evaluate((url) => (window.replyServer = url), server.url);
    await page.addScriptTag({ content: script });
  }

  test.beforeAll(async () => {
    server = await startReplyServer();
    script = (await build({ entryPoints: [entry], bundle: true, write: false })).outputFiles[0].text;
  });
  test.afterAll(() => server.close());

  for (const [name, suite] of Object.entries(suites)) {
    test(`the web adapter keeps the ${name} contract`, async ({ page, site }) => {
      await openRig(page, site);
      for (const title of Object.keys(suite)) {
        await test.step(title, () => page.evaluate((names) => runCase(...names), [name, title]));
      }
    });
  }
  return openRig;
}
