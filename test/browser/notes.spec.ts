import type { Page } from '@playwright/test';
import { makePdf } from '@/test/host';
import { noteRecord } from '@/test/support/noteRecord';
import { expect, test, type App } from './support';

const seedNotes = (app: App, ...notes: { id: string }[]) =>
  app.seed('note', Object.fromEntries(notes.map((note) => [note.id, noteRecord(note)])));
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('acceptance 8: a search and a book filter list only the notes that match both', async ({
  app,
  page,
}) => {
  await app.open('/notes', { gradeId: '5' });
  await expect(page.getByText('No notes yet. Open a book and tap Add note')).toBeVisible();
  await seedNotes(
    app,
    { id: 'both', body: 'A FORCE is a push or a pull' },
    { id: 'book', body: 'Plants need light' },
    { id: 'word', bookId: 'math', bookTitle: 'Math 1', title: 'Brute force' },
  );
  await app.open('/notes');
  const notes = page.getByTestId('note');
  await expect(notes).toHaveCount(3);

  await page.getByRole('searchbox').fill('force');
  await expect(notes).toHaveCount(2);
  await button(page, 'Filter by book').click();
  await page.getByRole('radio', { name: 'Science 1' }).click();
  await expect(notes).toHaveText([/A FORCE is a push or a pull/]);

  await button(page, 'Filter by date').click();
  await page.getByLabel('From', { exact: true }).fill('2027-02-01');
  await button(page, 'Done').click();
  await expect(page.getByText('No notes match')).toBeVisible();
  await button(page, 'Clear search and filters').click();
  await expect(notes).toHaveCount(3);
});

test('a note downloads its book from another grade, then goes to its page', async ({ app, host, page }) => {
  host.publish({ id: 'science', gradeId: '4', file: makePdf({ pages: 6 }) });
  await seedNotes(app, { id: 'kept', page: 4, body: 'On page four' }, { id: 'orphan', page: 9 });
  await app.open('/notes', { gradeId: '5' });

  const note = page.getByTestId('note').filter({ hasText: 'On page four' });
  await expect(note).toContainText('Book not downloaded');
  await note.getByRole('button', { name: /^Download/ }).click();
  await expect(page.getByText('Orphaned page')).toHaveCount(1);
  await note.getByRole('button').click();
  await button(page, 'Go to page').click();
  await expect(page.getByTestId('page-indicator')).toHaveText(/4\D+6/);
});

test('an edit is never dropped silently: not by closing, a kill or a failed write', async ({ app, page }) => {
  await seedNotes(app, { id: 'note' });
  await app.open('/note/note', { gradeId: '5' });
  await button(page, 'Edit note').click();
  await page.getByTestId('note-body').fill('Better words');
  await page.keyboard.press('Escape');
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('note-body')).toHaveValue('Better words');

  await app.open('/note/note');
  await button(page, 'Edit note').click();
  await expect(page.getByTestId('note-body')).toHaveValue('Better words');
  await page.getByTestId('note-title').fill('t'.repeat(81));
  await expect(page.getByText('Shorten this to 80 characters or fewer.')).toBeVisible();
  await page.getByTestId('note-title').fill('');

  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByText(/The note was not saved/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Note saved');
  expect((await app.records('note')).note.body).toBe('Better words');
  expect(await app.records('note-draft')).toEqual({});
});

test('a deleted note comes back with Undo', async ({ app, page }) => {
  await seedNotes(app, { id: 'note' });
  await app.open('/notes', { gradeId: '5' });
  await page.getByText('Some words').click();
  await button(page, 'Delete').click();
  await expect(page.getByText(/^No notes yet/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByTestId('note')).toContainText('Some words');
});
