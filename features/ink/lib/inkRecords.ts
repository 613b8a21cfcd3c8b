import * as v from 'valibot';
import { Table } from '@/lib/persistence';
import type { KeyValueStore } from '@/lib/services';
import { pack, PackedStrokesSchema, unpack } from './packing';
import { NO_STROKES, type Strokes } from './stroke';

const AnnotationSchema = v.object({
  id: v.string(),
  bookId: v.string(),
  page: v.pipe(v.number(), v.integer(), v.minValue(1)),
  strokes: PackedStrokesSchema,
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

const DraftSchema = v.object({
  /** The `updatedAt` of the saved ink it grew from. A draft that outlives a later save is void. */
  base: v.nullable(v.string()),
  strokes: PackedStrokesSchema,
});

/** One book's ink in storage: a record for each saved page, and a draft for each unsaved one. */
export function createInkRecords(store: KeyValueStore, bookId: string, newId: () => string) {
  const saved = new Table(store, 'ink', AnnotationSchema);
  const drafts = new Table(store, 'ink-draft', DraftSchema);
  const idOf = (page: number) => `${page}:${bookId}`;
  const baseOf = (page: number) => saved.get(idOf(page))?.updatedAt ?? null;

  async function pagesIn(table: typeof saved | typeof drafts): Promise<number[]> {
    const ids = await table.storedIds();
    return ids.filter((id) => id === idOf(parseInt(id, 10))).map((id) => parseInt(id, 10));
  }

  return {
    savedPages: () => pagesIn(saved),
    draftPages: () => pagesIn(drafts),

    async read(page: number): Promise<{ saved: Strokes; draft: Strokes | null }> {
      const [record, draft] = await Promise.all([saved.loadOne(idOf(page)), drafts.loadOne(idOf(page))]);
      return {
        saved: record ? unpack(record.strokes) : NO_STROKES,
        draft: draft?.base === baseOf(page) ? unpack(draft.strokes) : null,
      };
    },

    save: (page: number, strokes: Strokes) =>
      saved.update(idOf(page), (current) => {
        if (strokes.length === 0) return undefined;
        // Each save gets a new stamp, even within one millisecond, since drafts are matched by it.
        const time = Math.max(Date.now(), current ? Date.parse(current.updatedAt) + 1 : 0);
        const updatedAt = new Date(time).toISOString();
        return { id: current?.id ?? newId(), bookId, page, strokes: pack(strokes), updatedAt };
      }),

    /** Null removes the draft. */
    keepDraft: (page: number, strokes: Strokes | null) =>
      drafts.update(idOf(page), () => (strokes ? { base: baseOf(page), strokes: pack(strokes) } : undefined)),
  };
}

export type InkRecords = ReturnType<typeof createInkRecords>;
