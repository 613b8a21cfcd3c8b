import { expect, readPixels, test } from './support';

test('the production build syncs with the host of its own test', async ({ app, host }) => {
  host.publish({ id: 'only-here' });
  await app.open();
  await app.chooseGrade('5');

  const saved = async () => Object.values(await app.records('catalog-part')).flat();
  await expect.poll(saved).toEqual(host.books());
});

test('seeded settings and files last across launches', async ({ app, page }) => {
  await app.files.write('internal/probe/a.txt', 'abcdef');
  await app.open('/settings', { gradeId: '5', appearance: 'night' });
  await app.open('/settings', { language: 'ar' });
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  expect(Math.max(...readPixels(await page.screenshot()).at(2, 2))).toBeLessThan(40);

  await app.files.write('internal/probe/a.txt', 'X', 1);
  await app.files.truncate('internal/probe/a.txt', 4);
  expect(await app.files.list(/probe/)).toEqual([{ path: 'internal/probe/a.txt', size: 4 }]);
  expect(String(await app.files.read('internal/probe/a.txt'))).toBe('aXcd');
  await app.files.remove('internal/probe/a.txt');
  expect(await app.files.list(/probe/)).toEqual([]);
});
