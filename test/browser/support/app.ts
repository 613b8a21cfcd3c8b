import { expect, type Page } from '@playwright/test';
import { KEY_PREFIX } from '@/lib/persistence/keys';
import type { Settings } from '@/lib/settings';
import type { Host } from '@/test/host';
import { deviceFiles } from './deviceFiles';
import { BLANK_PATH, type Site } from './site';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Drives the app as its user does, and reaches into what it has stored. */
export function driveApp(page: Page, site: Site, host: Host) {
  const kill = async () => void (await page.goto(site.url + BLANK_PATH));

  async function onOrigin(): Promise<Page> {
    if (!page.url().startsWith(site.url)) await kill();
    return page;
  }

  /** A table's stored records, by id. */
  async function records(table: string): Promise<Record<string, any>> {
    const prefix = `${KEY_PREFIX}${table}:`;
    const stored = await (await onOrigin()).evaluate(() => Object.entries(localStorage));
    const rows = stored.filter(([key]) => key.startsWith(prefix));
    return Object.fromEntries(rows.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]));
  }

  /** Stores records, by id, for the app to find at its next launch. */
  async function seed(table: string, byId: Record<string, unknown>): Promise<void> {
    const rows = Object.entries(byId).map(([id, record]) => [
      `${KEY_PREFIX}${table}:${id}`,
      JSON.stringify(record),
    ]);
    await (
      await onOrigin()
    ).evaluate((rows) => rows.forEach(([key, text]) => localStorage.setItem(key, text)), rows);
  }

  const row = (bookId: string) => page.getByTestId(`book-${bookId}`);
  const state = (bookId: string) => page.getByTestId(`state-${bookId}`);
  const tab = (name: 'library' | 'downloads' | 'notes' | 'simulations') =>
    page.getByTestId(`tab-${name}`).click();

  /** Presses the button of a Downloads row whose name starts with `action`. */
  const press = (bookId: string, action: string) =>
    row(bookId)
      .getByRole('button', { name: new RegExp(`^${action}`) })
      .click();

  return {
    files: deviceFiles(onOrigin),
    records,
    seed,
    row,
    state,
    tab,
    press,
    /** Ends the app with no warning, as the system would. `open` launches it again. */
    kill,

    /** Launches the app at a route, with these settings laid over the stored ones. */
    async open(route = '/', settings?: Partial<Settings>): Promise<void> {
      if (settings)
        await seed('settings', { device: { ...(await records('settings')).device, ...settings } });
      await page.goto(site.url + route);
    },

    chooseGrade: (gradeId: string) => page.getByTestId(`grade-${gradeId}`).click(),

    /** From any tab, in English: downloads the books and stays on Downloads. */
    async download(...bookIds: string[]): Promise<void> {
      await tab('downloads');
      for (const bookId of bookIds) {
        await press(bookId, 'Download');
        await expect(state(bookId)).toHaveText(/ready/i, { timeout: DOWNLOAD_TIMEOUT_MS });
      }
    },

    async flightMode(on: boolean): Promise<void> {
      host.setOffline(on);
      await page.context().setOffline(on);
    },
  };
}

export type App = ReturnType<typeof driveApp>;
