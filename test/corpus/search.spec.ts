import { readFileSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { test } from '../browser/reader/fixtures';
import { expect } from '../browser/support';
import { installVoice } from '../browser/support/voice';

const CORPUS = join(__dirname, '../../../shared/corpus');
const { files } = JSON.parse(readFileSync(join(CORPUS, 'expected.json'), 'utf8'));

async function shelve({ app, host }, file: string) {
  host.publish({ id: 'book', file: join(CORPUS, file), format: extname(file).slice(1), ttsEnabled: true });
  await app.open('/library', { gradeId: '5' });
  await app.download('book');
  await app.tab('library');
}

/** The distinct PDFs of a file, in the order in which they are joined. */
function pdfsOf({ members, ...pdf }) {
  if (!members) return [pdf];
  const ordered = members.toSorted((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  return [...new Map(ordered.filter(({ pdf }) => pdf).map(({ sha256, pdf }) => [sha256, pdf])).values()];
}

for (const { file, password, furtherVolumes, expected } of files) {
  const pdfs = pdfsOf(expected);
  if (password || furtherVolumes || pdfs.length === 0) continue;
  const hasText = pdfs.some((pdf) => pdf.hasText);

  test(`${basename(file)} ${hasText ? 'has its phrases on their pages' : 'has no searchable text'}`, async ({
    app,
    host,
    page,
    reader,
  }) => {
    await shelve({ app, host }, file);
    await page.getByTestId('search-inside').click();
    if (!hasText) await expect(page.getByText('no searchable text')).toBeVisible();

    let pagesBefore = 0;
    for (const { phrase, phrasePages = [], pages } of pdfs) {
      for (const number of phrasePages.map((own) => pagesBefore + own)) {
        await page.getByTestId('search-input').fill(phrase);
        const hit = page
          .getByTestId('search-hit')
          .filter({ has: page.getByText(`Page ${number}`, { exact: true }) });
        await hit.click();
        await reader.expectPage(number);
        await expect(page.getByTestId('match-mark').first()).toBeInViewport();
        await reader.press('Back');
      }
      pagesBefore += pages;
    }
  });
}

test('two-column.pdf is read aloud down one column and then the other', async ({
  app,
  host,
  page,
  reader,
}) => {
  const voice = await installVoice(page, { brisk: true });
  await shelve({ app, host }, 'pdf/two-column.pdf');
  await page.getByTestId('tile-book').click();
  await reader.press('Tools', 'Read aloud', 'Read page');
  await expect.poll(voice.texts).toContain('Quisque egestas wisi eget nunc.');

  const landmarks = [
    'Two-Column Document with Lorem Ipsum',
    'This is a sample document with two columns filled with Lorem Ipsum text.',
    'Lorem ipsum dolor sit amet, consectetuer adipiscing elit.',
    'Vivamus viverra fermentum felis.',
    // Starts at the foot of the left column and ends at the head of the right.
    'Donec nonummy pellentesque ante.',
    'Maecenas lacinia.',
    'Quisque egestas wisi eget nunc.',
  ];
  expect([...new Set(await voice.texts())].filter((text) => landmarks.includes(text))).toEqual(landmarks);
});
