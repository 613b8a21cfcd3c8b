import * as v from 'valibot';
import { Table } from '@/lib/persistence';
import type { KeyValueStore } from '@/lib/services';
import { CatalogBookSchema, type CatalogBook } from './catalogBook';
import type { ParsedCatalog } from './parseCatalog';

/** Android cannot read back a stored value of more than about 2 MB. */
const PART_CHARS = 250_000;
const HEAD_ID = 'head';

const HeadSchema = v.object({ generation: v.number(), parts: v.array(v.string()), skipped: v.number() });

function splitIntoParts(books: readonly CatalogBook[]): CatalogBook[][] {
  const parts: CatalogBook[][] = [];
  let chars = 0;
  for (const book of books) {
    (parts[Math.floor(chars / PART_CHARS)] ??= []).push(book);
    chars += JSON.stringify(book).length;
  }
  return parts;
}

/** The saved catalog. Its parts are written before the head that names them, so a kill keeps the old one. */
export function createCatalogCache(keyValue: KeyValueStore) {
  const heads = new Table(keyValue, 'catalog', HeadSchema);
  const parts = new Table(keyValue, 'catalog-part', v.array(CatalogBookSchema));

  return {
    async read(): Promise<ParsedCatalog | null> {
      const head = await heads.loadOne(HEAD_ID);
      if (!head) return null;
      const lists = await Promise.all(head.parts.map((id) => parts.loadOne(id)));
      return lists.every((list) => list !== undefined)
        ? { books: lists.flat(), skipped: head.skipped }
        : null;
    },

    async write({ books, skipped }: ParsedCatalog): Promise<void> {
      const generation = ((await heads.loadOne(HEAD_ID))?.generation ?? 0) + 1;
      const written = new Map(splitIntoParts(books).map((list, index) => [`${generation}.${index}`, list]));
      try {
        for (const [id, list] of written) await parts.put(id, list);
        await heads.put(HEAD_ID, { generation, parts: [...written.keys()], skipped });
      } finally {
        const named = heads.get(HEAD_ID)?.parts ?? [];
        for (const id of await parts.storedIds()) if (!named.includes(id)) await parts.remove(id);
      }
    },
  };
}
