import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { makePdf } from '@/test/host';
import { INKS } from '@/theme/inks';
import { across } from '../reader/driver';
import { test } from '../reader/fixtures';
import { expect, launchOptions, readPixels, type App } from '../support';
import { decode } from './decode';

test.use({
  launchOptions: launchOptions('--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'),
});

const COLORS = { 'page 1': '#00FFFF', 'page 2': '#FF00FF', stroke: INKS.red, camera: '#008700' };
const pages = ['0 1 1', '1 0 1'].map((color) => ({ drawing: `${color} rg 100 100 400 200 re f` }));

/** Waits until the timer has gone on by more than a second. */
async function speak(page: Page, ticks = 2): Promise<void> {
  const timer = page.getByRole('timer');
  for (let tick = 0; tick < ticks; tick++) {
    const shown = await timer.innerText();
    await page.waitForFunction(
      ([timer, shown]) => timer.innerText !== shown,
      [await timer.elementHandle(), shown],
    );
  }
}

async function savedLesson(app: App, page: Page) {
  await expect(page.getByText('Recording saved to notes')).toBeVisible();
  const notes = Object.values(await app.records('note'));
  expect(notes).toMatchObject([{ type: 'recording', title: 'Lesson on page 1', bookId: 'book', page: 1 }]);
  expect([await app.records('take'), await app.files.list(/recording\//)]).toEqual([{}, []]);

  const lesson = await decode(page, await app.files.read(`internal/${notes[0].mediaPath}`));
  expect(lesson.isAudible).toBe(true);
  for (const seconds of [lesson.seconds, lesson.soundSeconds]) {
    expect(Math.abs(seconds - notes[0].durationSec)).toBeLessThan(5);
  }
  return { ...lesson, note: notes[0] };
}

test('a video holds both pages, the stroke, the moving bubble and the voice', async ({
  app,
  page,
  reader,
}) => {
  await reader.open({ file: makePdf({ pages }) });
  await reader.press('Tools', 'Red', 'Thick', 'Record');
  await page.getByRole('button', { name: 'Camera and microphone' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:\d\d \/ 30:00$/);
  await page.waitForFunction(() => document.querySelector('video')?.videoWidth);
  await speak(page);
  await reader.drag(...across(0.5));
  await speak(page);
  await page.getByRole('img', { name: 'Your camera' }).hover();
  await page.mouse.down();
  await page.mouse.move(0, 200, { steps: 5 });
  await page.mouse.up();
  await reader.press('Next page');
  await reader.expectPage(2);
  await speak(page);
  await reader.press('Stop', 'Save to notes');

  const { frames } = await savedLesson(app, page);
  const seen = frames.map((frame) =>
    Object.keys(COLORS)
      .filter((name) => frame.find(COLORS[name], 60).length > 50)
      .join(', '),
  );
  expect(seen.join(' > ')).toMatch(/page 1, camera >.* page 1, stroke, camera >.* page 2, camera$/);
  const bubbleX = (frame) => frame.find(COLORS.camera)[0].x / frame.width;
  expect(bubbleX(frames[seen.indexOf('page 1, camera')])).toBeGreaterThan(0.6);
  expect(bubbleX(frames.at(-1))).toBeLessThan(0.4);
});

test('a voice lesson keeps a picture of the page, and leaving the Reader saves it', async ({
  app,
  page,
  reader,
}) => {
  await reader.open({ file: makePdf({ pages }) });
  await reader.press('Tools', 'Record');
  await page.getByRole('button', { name: 'Microphone only' }).click();
  await speak(page);
  await page.goBack();

  const { frames, note } = await savedLesson(app, page);
  expect(frames).toEqual([]);
  const picture = readPixels(await app.files.read(`internal/${note.picturePath}`));
  expect(picture.at(picture.width / 2, picture.height * 0.75)).toEqual([0, 255, 255]);
});

test('a lesson cut off by a kill is offered at the next launch, and plays', async ({ app, page, reader }) => {
  await reader.open();
  await reader.press('Tools', 'Record');
  await page.getByRole('button', { name: 'Microphone only' }).click();
  await expect.poll(async () => (await app.files.list(/lesson\.m4a$/))[0]?.size).toBeGreaterThan(10_000);

  await app.open('/library');
  await reader.press('Play');
  await expect(page.getByRole('progressbar', { name: 'Recording' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await reader.press('Save to notes');

  await savedLesson(app, page);
});

test('a stopped lesson survives a reload, can be shared, and is discarded only once confirmed', async ({
  app,
  page,
  reader,
}) => {
  await reader.open();
  await reader.press('Tools', 'Record');
  await page.getByRole('button', { name: 'Microphone only' }).click();
  await speak(page);
  await reader.press('Stop', 'Discard', 'Cancel');

  await page.reload();
  const [download] = await Promise.all([page.waitForEvent('download'), reader.press('Share')]);

  const [{ path }] = await app.files.list(/lesson\.m4a$/);
  expect(download.suggestedFilename()).toBe('Lesson on page 1 Fractions.m4a');
  expect(readFileSync(await download.path()).equals(await app.files.read(path))).toBe(true);

  await reader.press('Discard');
  await page
    .getByRole('dialog', { name: 'Discard this recording?' })
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect.poll(() => app.records('take')).toEqual({});
  expect([await app.records('note'), await app.files.list(/recording\/|notes\//)]).toEqual([{}, []]);
});
