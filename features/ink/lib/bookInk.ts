import { ObservableHint, observablePrimitive } from '@legendapp/state';
import { createTurns } from '@/lib/turns';
import { advance, startAt, type History } from './history';
import type { InkRecords } from './inkRecords';
import { NO_STROKES, type Strokes } from './stroke';

export interface PageInk extends History<Strokes> {
  saved: Strokes;
}

interface State {
  loaded: ReadonlyMap<number, PageInk>;
  /** The pages that had saved ink when the book was opened. */
  stored: readonly number[];
}

const isUnsaved = ({ present, saved }: PageInk) =>
  present.length !== saved.length || present.some((stroke, index) => stroke !== saved[index]);

/**
 * One book's ink, loaded page by page. Each edit is also written as a draft, so a kill loses nothing,
 * but only `save` changes the saved ink. The getters are tracked by Legend State.
 */
export function createBookInk(records: InkRecords) {
  const state$ = observablePrimitive<State>(ObservableHint.opaque({ loaded: new Map(), stored: [] }));
  const turns = createTurns();
  const inTurn = (task: () => Promise<void>) => turns('book', task);

  const publish = (patch: Partial<State>) =>
    state$.set(ObservableHint.opaque({ ...state$.peek(), ...patch }));
  const pageInk = (page: number) => state$.get().loaded.get(page);
  const put = (page: number, ink: PageInk) =>
    publish({ loaded: new Map(state$.peek().loaded).set(page, ink) });
  const unsaved = () => [...state$.get().loaded].filter(([, ink]) => isUnsaved(ink));

  const load = (page: number) =>
    inTurn(async () => {
      if (pageInk(page)) return;
      const { saved, draft } = await records.read(page);
      put(page, { saved, ...(draft ? advance(startAt(saved), draft) : startAt(saved)) });
    });

  /** A draft is only a safety net. If it cannot be written, the next save will say so. */
  function updateDraft(page: number): Promise<void> {
    const ink = pageInk(page);
    return records.keepDraft(page, ink && isUnsaved(ink) ? ink.present : null).catch(console.warn);
  }

  return {
    /** Undefined until the page is loaded. */
    page: pageInk,
    load,
    hasUnsaved: () => unsaved().length > 0,

    /** The pages that have ink, in order. */
    inkedPages(): number[] {
      const { loaded, stored } = state$.get();
      const pages = [...new Set([...stored, ...loaded.keys()])];
      return pages.filter((page) => loaded.get(page)?.present.length !== 0).sort((a, b) => a - b);
    },

    /** Lists the pages with ink, and brings back the drafts that a kill left. */
    async open(): Promise<void> {
      const [stored, drafted] = await Promise.all([records.savedPages(), records.draftPages()]);
      publish({ stored });
      await Promise.all(drafted.map(load));
    },

    /** Does nothing until the page is loaded, so ink that could not be read is never replaced. */
    edit(page: number, step: (history: History<Strokes>) => History<Strokes>): void {
      const ink = pageInk(page);
      if (!ink) return;
      put(page, { ...step(ink), saved: ink.saved });
      void inTurn(() => updateDraft(page));
    },

    save: () =>
      inTurn(async () => {
        for (const [page, ink] of unsaved()) {
          await records.save(page, ink.present);
          put(page, { ...(pageInk(page) ?? ink), saved: ink.present });
          await updateDraft(page);
        }
      }),

    discard: () =>
      inTurn(async () => {
        for (const [page, { saved }] of unsaved()) {
          await records.keepDraft(page, null);
          put(page, { saved, ...startAt(saved) });
        }
      }),

    /** Deletes a page's ink for good. */
    remove: (page: number) =>
      inTurn(async () => {
        await records.keepDraft(page, null);
        await records.save(page, NO_STROKES);
        put(page, { saved: NO_STROKES, ...startAt(NO_STROKES) });
      }),
  };
}

export type BookInk = ReturnType<typeof createBookInk>;
