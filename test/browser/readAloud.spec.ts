import { makePdf } from '@/test/host';
import { test } from './reader/fixtures';
import { expect } from './support';
import { installVoice } from './support/voice';

const STORY = [
  'Salma woke early.',
  'The river was calm.',
  'She rowed toward the moun-',
  'tain with Dr. Hadi. Birds sang.',
  'They came home late.',
].join('\n');
const ENGLISH = { subject: 'English', file: makePdf({ pages: [STORY, 'The end.', ''] }) };

/** A spot on a line of the story, `x` points from the page's edge. */
const onLine = (line: number, x: number) => [x / 595, (68 + 27 * line) / 842] as const;

async function openStory({ app, host, reader }) {
  host.publish({ ...ENGLISH, id: 'story', title: 'Stories', gradeId: '11', ttsEnabled: true });
  await app.open('/library', { gradeId: '11' });
  await app.download('story');
  await app.open('/reader/story');
  await reader.expectPage(1);
  await reader.press('Tools');
}

test('acceptance 10: a highlighted sentence is read aloud in grade 11, and the control is hidden in grade 9', async ({
  app,
  host,
  page,
  reader,
}) => {
  const voice = await installVoice(page);
  host.publish({ ...ENGLISH, id: 'ninth', gradeId: '9' });
  await openStory({ app, host, reader });
  await page.getByLabel('Highlighter').click();
  await reader.drag(onLine(1, 60), onLine(1, 210));
  await reader.press('Read aloud');
  await expect.poll(voice.heard).toEqual([{ text: 'The river was calm.', lang: 'en-GB', rate: 1 }]);

  await app.open('/library', { gradeId: '9' });
  await app.download('ninth');
  await app.open('/reader/ninth');
  await reader.press('Tools');
  await expect(reader.button('Add note')).toBeVisible();
  await expect(reader.button('Read aloud')).toBeHidden();
});

test('dragged words are read sentence by sentence, until the page turns or the Reader is left', async ({
  app,
  host,
  page,
  reader,
}) => {
  const voice = await installVoice(page);
  await openStory({ app, host, reader });
  await reader.press('Read aloud');
  await expect(page.getByText('Drag over text to select it.')).toBeVisible();
  await reader.drag(onLine(2, 115), onLine(4, 120));
  await expect(page.getByText('3 sentences selected')).toBeVisible();

  await reader.press('Read aloud');
  await expect.poll(voice.texts).toEqual(['rowed toward the mountain with Dr. Hadi.']);
  await expect(page.getByTestId('spoken-mark')).toHaveCount(2);
  await voice.finish();
  await expect(page.getByText('Sentence 2 of 3')).toBeVisible();
  await expect(page.getByTestId('spoken-mark')).toHaveCount(1);
  await expect.poll(voice.isSpeaking).toBe(true);

  await page.keyboard.press('ArrowRight');
  await expect.poll(voice.isSpeaking).toBe(false);
  await reader.press('Read page');
  await expect.poll(async () => (await voice.texts()).slice(1)).toEqual(['Birds sang.', 'The end.']);
  await reader.press('Back');
  await expect.poll(voice.isSpeaking).toBe(false);
});

test('a missing English voice and a page with no text are explained', async ({ app, host, page, reader }) => {
  await installVoice(page, { lang: 'ar-SA' });
  await openStory({ app, host, reader });
  await reader.press('Read aloud', 'Read page');
  await expect(page.getByRole('alert')).toContainText('No English voice is installed');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('alert')).toContainText('This page has no text to read');
});

test('the speed is set between 0.5 and 2, and kept', async ({ app, page, reader }) => {
  const voice = await installVoice(page);
  await app.open('/settings', { gradeId: '11', ttsRate: 2 });
  await expect(reader.button('Faster')).toBeDisabled();
  for (const rate of [1.75, 1.5, 1.25, 1, 0.75, 0.5]) {
    await reader.press('Slower');
    await expect(page.getByText(`${rate}×`, { exact: true })).toBeVisible();
  }
  await app.open('/settings');
  await expect(reader.button('Slower')).toBeDisabled();
  await page.getByRole('button', { name: 'Hear a sample' }).click();
  await expect.poll(voice.heard).toMatchObject([{ rate: 0.5 }]);
});

test('a browser that lists no voices is tried, and its failure is reported', async ({ app, page }) => {
  const voice = await installVoice(page);
  await app.open('/settings', { gradeId: '11' });
  await page.evaluate(() => void (speechSynthesis.getVoices = () => []));
  await page.getByRole('button', { name: 'Hear a sample' }).click();
  await expect.poll(voice.heard).toMatchObject([{ lang: 'en-US' }]);
  await page.evaluate(() => window.voice.end('error'));
  await expect(page.getByText('No English voice is installed')).toBeVisible();
});
