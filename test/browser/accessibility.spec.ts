import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { faults, makePdf } from '@/test/host';
import { noteRecord } from '@/test/support/noteRecord';
import { routePaths } from '@/test/support/routePaths';
import { expect, test } from './support';

async function seriousFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const look of [
  { language: 'en', appearance: 'day' },
  { language: 'ar', appearance: 'night' },
] as const) {
  test(`axe finds nothing serious on any route: ${look.language}, ${look.appearance}`, async ({
    app,
    host,
    page,
  }) => {
    host.publish({ id: 'science', file: makePdf({ pages: 3 }) });
    host.publish({ id: 'art', isNew: true, file: makePdf({ pages: 1 }) });
    await app.seed('note', { note: noteRecord(), other: noteRecord({ id: 'other', bookId: 'art' }) });
    await app.open('/');
    await page.getByTestId('grade-5').waitFor();
    expect.soft(await seriousFaults(page), 'first launch').toEqual([]);
    await app.chooseGrade('5');
    await app.download('science');
    host.fail(faults.silence(), 'art');
    await app.press('art', 'Download');

    for (const path of routePaths({ bookId: 'science', noteId: 'note', simulationId: 'g6-density' })) {
      await app.open(path, look);
      await page.getByRole('button').first().waitFor();
      const inReader = path.startsWith('/reader');
      if (inReader) await page.getByRole('button', { name: /^(Tools|الأدوات)$/ }).click();
      expect.soft(await seriousFaults(page), path).toEqual([]);
      if (!inReader) continue;
      await page.getByRole('button', { name: /^(Add note|إضافة ملاحظة)$/ }).click();
      await page.getByRole('dialog').waitFor();
      expect.soft(await seriousFaults(page), 'a sheet').toEqual([]);
    }
  });
}
