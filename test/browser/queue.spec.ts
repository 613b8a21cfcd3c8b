import { makePdf } from '@/test/host';
import { expect, test } from './support';

const file = makePdf({ padding: 1_000_000 });
const HALF = Math.floor(file.length * 0.505);

test('Download all runs two at once, in the order asked for, across a kill', async ({ app, host, page }) => {
  const ids = ['a', 'b', 'c', 'd'];
  for (const id of ids) host.publish({ id, file });
  const gates = ids.map((id) => host.hold(id, HALF));
  const summary = page.getByTestId('downloads-summary');
  const states = () => Promise.all(ids.map((id) => app.state(id).textContent()));
  await app.open('/downloads', { gradeId: '5' });

  await page.getByRole('button', { name: 'Download all (4 MB)' }).click();
  await expect.poll(states).toEqual(['Downloading 50%', 'Downloading 50%', 'Queued', 'Queued']);
  await expect(summary).toContainText(/Downloading 4 books.*25%/);
  await expect(page.getByTestId('tab-downloads')).toHaveAccessibleName('Downloads, 4 in progress');

  await app.press('d', 'Options');
  await page.getByRole('button', { name: 'Download next' }).click();
  await expect(page.getByTestId('toast')).toContainText('is next');
  gates[0].release();
  await expect.poll(states).toEqual(['Ready', 'Downloading 50%', 'Queued', 'Downloading 50%']);

  await app.kill();
  for (const gate of gates) gate.cut();
  await app.open('/downloads');
  await expect(summary).toContainText('4 of 4');
  expect(ids.map(host.bytesSent)).toEqual(ids.map(() => file.length));
});

test('a pause and a cancel survive a relaunch, with no request', async ({ app, host, page }) => {
  for (const id of ['paused', 'cancelled', 'other']) host.publish({ id, file });
  const gates = [host.hold('paused', HALF), host.hold('cancelled', HALF)];
  await app.open('/downloads', { gradeId: '5' });
  for (const id of ['paused', 'cancelled']) {
    await app.press(id, 'Download');
    await expect(app.state(id)).toHaveText('Downloading 50%');
  }
  await app.press('cancelled', 'Options');
  await page.getByRole('button', { name: 'Cancel download' }).click();
  await page.getByRole('button', { name: 'Discard download' }).click();
  await page.getByRole('button', { name: 'Pause all' }).click();
  await expect(app.state('paused')).toHaveText('Paused');
  for (const gate of gates) gate.cut();

  await app.open('/downloads');
  // A whole other download gives the queue every chance to start them.
  await app.download('other');
  await expect(app.state('paused')).toHaveText('Paused');
  await expect(app.state('cancelled')).toHaveText('Not downloaded');
  expect([host.requestsFor('paused').length, host.requestsFor('cancelled').length]).toEqual([1, 1]);
  expect(await app.files.list(/download\.part$/)).toMatchObject([{ size: HALF }]);

  await page.getByRole('button', { name: 'Resume all' }).click();
  await expect(app.state('paused')).toHaveText('Ready');
  await expect(app.state('cancelled')).toHaveText('Not downloaded');
});

test.describe('on mobile data', () => {
  test.use({ entry: 'dev' });

  test('a batch over 50 MB asks first, and can wait for Wi-Fi', async ({ app, host, page, panel }) => {
    host.publish({ id: 'small' });
    host.publish({ id: 'large', file, sizeBytes: 60_000_000 });
    await app.seed('dev', { switches: { mobileData: true } });
    await app.open('/downloads', { gradeId: '5' });

    await page.getByRole('button', { name: 'Download all' }).click();
    const question = page.getByRole('dialog', { name: 'Download 60 MB on mobile data?' });
    await question.getByRole('button', { name: 'Wait for Wi-Fi' }).click();
    await expect(app.state('large')).toHaveText('Waiting for Wi-Fi');
    expect(host.requests.filter(({ bookId }) => bookId)).toEqual([]);

    await panel.set('Mobile data', false);
    await expect(app.state('small')).toHaveText('Ready');
  });
});
