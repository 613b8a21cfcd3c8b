import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import records from '../fixtures/format-1/records.json';
import { test } from './reader/fixtures';
import { expect } from './support';

// What release 1.0 stored for a student. Every later release must open it as it is, so it never changes.
const FIXTURE = join(__dirname, '../fixtures/format-1');

// The fixture was killed in the middle of copying a book to the card.
test.use({ entry: 'dev' });

test('every kind of format 1 record opens whole', async ({ app, page, reader }) => {
  for (const path of readdirSync(FIXTURE, { recursive: true, encoding: 'utf8' })) {
    const file = join(FIXTURE, path);
    if (path.startsWith('internal') && statSync(file).isFile())
      await app.files.write(path, readFileSync(file));
  }
  await page.evaluate((rows) => {
    for (const [key, value] of Object.entries(rows)) localStorage.setItem(key, JSON.stringify(value));
  }, records);

  await app.open('/downloads');
  await reader.press('Save to notes');
  await expect(page.getByTestId(/^state-/)).toHaveText(['Ready', /Paused/, 'Corrupt']);
  await expect(app.row('math')).toContainText('2 KB of');
  await expect.poll(() => app.records('move')).toEqual({});
  expect(await app.files.list(/book\.pdf$/)).toHaveLength(2);

  await app.tab('notes');
  await expect(page.getByTestId('note')).toHaveText([
    /Recording/,
    /Recording/,
    /الاحتكاك.*is a force/,
    /Snapshot/,
  ]);
  await expect(page.getByTestId('note').locator('img')).toHaveCount(3);
  await reader.press('Settings');
  await expect(page.getByRole('switch', { name: 'Wi-Fi only' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();

  await app.open('/reader/science');
  await reader.expectPage(2);
  await reader.expectHues([0.5, 0.3, 'red'], [0.5, 0.4, 'blue']);
  await reader.press('Tools', 'Add note');
  await expect(page.getByTestId('note-body')).toHaveValue('Half a thought');
  expect(await app.records('unreadable')).toEqual({});
});
