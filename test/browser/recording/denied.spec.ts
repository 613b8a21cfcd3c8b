import { test } from '../reader/fixtures';
import { expect, launchOptions } from '../support';

test.use({
  launchOptions: launchOptions('--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny'),
});

test('acceptance 9: with the microphone denied, Record explains and starts nothing', async ({
  app,
  page,
  reader,
}) => {
  await reader.open();
  await reader.press('Tools', 'Record');

  await expect(page.getByRole('heading', { name: 'Allow microphone in system settings' })).toBeVisible();
  await reader.press('Open settings');
  await expect(page.getByText('Set Microphone to Allow.')).toBeVisible();
  await reader.press('Close');
  await expect(reader.button('Record')).toBeEnabled();
  await expect(page.getByRole('timer')).toBeHidden();
  expect([await app.records('take'), await app.files.list(/recording/)]).toEqual([{}, []]);
});
