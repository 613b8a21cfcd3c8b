import { test as base, expect } from '@playwright/test';
import { addPanelRoutes } from '@/dev/panelRoutes';
import { startHost, type Host } from '@/test/host';
import { driveApp, type App } from './app';
import { drivePanel, type Panel } from './devPanel';
import { startSite, type Site } from './site';
import { webBuild, type Entry } from './webBuild';

interface Fixtures {
  /** `test.use({ entry: 'dev' })` brings the SD card and the fault panel. */
  entry: Entry;
  host: Host;
  site: Site;
  app: App;
  panel: Panel;
  /** Uncaught errors so far. Any that are left when a test ends fail it. */
  pageErrors: Error[];
}

const BUILD_TIMEOUT_MS = 15 * 60_000;

export const test = base.extend<Fixtures>({
  entry: ['production', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async host({}, provide) {
    const host = await startHost();
    await provide(host);
    await host.close();
  },

  site: [
    async ({ entry, host }, provide) => {
      if (entry === 'dev') addPanelRoutes(host);
      const site = await startSite(await webBuild(entry), host);
      await provide(site);
      await site.close();
    },
    { timeout: BUILD_TIMEOUT_MS },
  ],

  async app({ page, site, host }, provide) {
    await provide(driveApp(page, site, host));
    // The page outlives its servers by a moment, and what it makes of that is no fault of the app.
    page.context().removeAllListeners('weberror');
  },

  panel: ({ page }, provide) => provide(drivePanel(page)),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await provide(errors);
      expect(
        errors.map((error) => error.stack || error.message),
        'uncaught errors in the page',
      ).toEqual([]);
    },
    { auto: true },
  ],
});
