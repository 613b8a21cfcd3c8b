import { readFileSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { expect, test } from '../browser/support';

const CORPUS = join(__dirname, '../../../shared/corpus');
const { files } = JSON.parse(readFileSync(join(CORPUS, 'expected.json'), 'utf8'));

const ready = (pages: number) => ({ state: 'Ready', says: new RegExp(`(?<!\\d)${pages} page`) });
const corrupt = (says: string) => ({ state: 'Corrupt', says });

/** What the row must end up showing, by the findings of independent tools. */
function outcomeOf({ password, furtherVolumes, expected: { pages, members } }) {
  if (password) return corrupt('locked with a password');
  if (furtherVolumes) return corrupt('only one part of a split archive');
  if (!members) return ready(pages);
  const distinct = new Map(members.filter(({ pdf }) => pdf).map(({ sha256, pdf }) => [sha256, pdf.pages]));
  return distinct.size === 0
    ? corrupt('holds no PDF')
    : ready([...distinct.values()].reduce((a, b) => a + b));
}

for (const entry of files) {
  const { state, says } = outcomeOf(entry);
  for (const { file, sha256 } of [entry, ...(entry.furtherVolumes ?? [])]) {
    test(`${basename(file)} ends as ${state}`, async ({ app, host }) => {
      host.publish({ id: 'book', file: join(CORPUS, file), format: extname(file).slice(1), sha256 });
      await app.open('/downloads', { gradeId: '5' });
      await app.press('book', 'Download');
      await expect(app.state('book')).toHaveText(/Ready|Corrupt/);
      expect(await app.row('book').textContent()).toMatch(says);
      await expect(app.state('book')).toHaveText(state);
      expect(await app.files.list(/\/book\.pdf$/)).toHaveLength(state === 'Ready' ? 1 : 0);
      if (state === 'Ready') await expect.poll(() => app.files.list(/\/work\//)).toEqual([]);
    });
  }
}
