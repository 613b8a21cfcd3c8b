import { readFileSync, statSync } from 'node:fs';
import { createExtractorFromData } from 'node-unrar-js';
import { largePdf, largeRar, makePdf, makeRar, sha256Of } from '.';

const open = (archive: Buffer) => createExtractorFromData({ data: new Uint8Array(archive).buffer });

async function hashesIn(archive: Buffer) {
  const { files } = (await open(archive)).extract();
  return Array.from(files, ({ fileHeader, extraction }) => [fileHeader.name, sha256Of(extraction)]);
}

describe.each([4, 5] as const)('UnRAR reads a RAR%i', (version) => {
  test('with folders and Arabic names', async () => {
    const members = { 'الفصل/الأول.PDF': makePdf({ padding: 5000 }), 'note.txt': Buffer.from('Hello') };
    const expected = Object.entries(members).map(([name, file]) => [name, sha256Of(file)]);
    expect(await hashesIn(makeRar(version, members))).toEqual(expected);
  });

  test('that was streamed from a file', async () => {
    const pdf = largePdf({ megabytes: 3 });
    expect(await hashesIn(readFileSync(largeRar(version, pdf)))).toEqual([['book.pdf', sha256Of(pdf)]]);
  });

  test('that claims a size it does not hold', async () => {
    const archive = await open(makeRar(version, { 'a.pdf': { file: makePdf(), declaredSize: 5e9 } }));
    expect([...archive.getFileList().fileHeaders]).toMatchObject([{ unpSize: 5e9 }]);
  });
});

test.each([10, 250])('a large PDF of %i pages has the size asked for', (pages) => {
  expect(statSync(largePdf({ megabytes: 3, pages })).size / 1e6).toBeCloseTo(3, 1);
});

test('each cross-reference of a PDF points at its object', () => {
  const pdf = makePdf({ pages: ['Café'], padding: 100, outline: [{ title: 'درس', page: 1 }] }).toString(
    'latin1',
  );
  const table = pdf.slice(Number(pdf.match(/startxref\n(\d+)/)[1]));
  const ids = [...table.matchAll(/(\d{10}) 00000 n/g)].map(
    ([, offset]) => pdf.slice(Number(offset)).match(/^(\d+) 0 obj/)?.[1],
  );
  expect(table).toMatch(/^xref/);
  expect(ids.join()).toBe('1,2,3,4,5,6,7');
});
