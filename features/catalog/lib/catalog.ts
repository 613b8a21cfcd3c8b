import { batch, observablePrimitive, ObservableHint } from '@legendapp/state';
import { CatalogError, perApp, type CatalogClient, type CatalogFault } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import type { CatalogBook } from './catalogBook';
import { createCatalogCache } from './catalogCache';
import { parseCatalog, type ParsedCatalog } from './parseCatalog';

const SYNC_EVERY_MS = 24 * 60 * 60 * 1000;

/** `not_saved`: the catalog on screen is fresh, but could not be stored for use offline. */
export type CatalogProblem = CatalogFault | 'not_configured' | 'not_saved';

function indexed(catalog: ParsedCatalog) {
  const byGrade = new Map<string, CatalogBook[]>();
  for (const book of catalog.books) {
    if (!byGrade.has(book.gradeId)) byGrade.set(book.gradeId, []);
    byGrade.get(book.gradeId)?.push(book);
  }
  const byId = new Map(catalog.books.map((book) => [book.id, book]));
  return ObservableHint.opaque({ byId, byGrade, skipped: catalog.skipped });
}

const NO_BOOKS: readonly CatalogBook[] = [];

/** The ministry's list of books. Its getters are tracked by Legend State. */
export const catalogOf = perApp((services) => {
  const settings = settingsOf(services);
  const cache = createCatalogCache(services.keyValue);
  const index$ = observablePrimitive<ReturnType<typeof indexed> | null>(null);
  const problem$ = observablePrimitive<CatalogProblem | null>(services.catalog ? null : 'not_configured');
  const syncing$ = observablePrimitive(false);
  let running: Promise<void> | null = null;

  async function download(client: CatalogClient): Promise<void> {
    const catalog = parseCatalog(await client.fetch());
    // A host that suddenly lists nothing is more likely broken than empty.
    if (catalog.books.length === 0 && index$.peek()?.byId.size) throw new CatalogError('unreadable');
    index$.set(indexed(catalog));
    await cache.write(catalog);
    await settings.change({ lastCatalogSync: new Date().toISOString() });
  }

  function settle(problem: CatalogProblem | null): void {
    running = null;
    batch(() => {
      problem$.set(problem);
      syncing$.set(false);
    });
  }

  /** Never rejects: a failure keeps the saved catalog and shows in `problem`. */
  async function sync(): Promise<void> {
    if (!services.catalog) return;
    syncing$.set(true);
    await (running ??= download(services.catalog).then(
      () => settle(null),
      (error: unknown) => settle(error instanceof CatalogError ? error.fault : 'not_saved'),
    ));
  }

  async function syncIfDue(): Promise<void> {
    const age = Date.now() - Date.parse(settings.get().lastCatalogSync ?? '');
    // A negative age means that the clock was set back.
    const fresh = index$.peek() !== null && age >= 0 && age < SYNC_EVERY_MS;
    if (!fresh || problem$.peek() === 'unreachable') await sync();
  }

  return {
    sync,
    syncIfDue,
    async load(): Promise<void> {
      const saved = await cache.read();
      if (saved) index$.set(indexed(saved));
    },
    find: (bookId: string): CatalogBook | undefined => index$.get()?.byId.get(bookId),
    /** In catalog order. The same array until the next sync. */
    ofGrade: (gradeId: string | null): readonly CatalogBook[] =>
      index$.get()?.byGrade.get(gradeId ?? '') ?? NO_BOOKS,
    /** False until a catalog has been fetched once. */
    isKnown: (): boolean => index$.get() !== null,
    skipped: (): number => index$.get()?.skipped ?? 0,
    isSyncing: (): boolean => syncing$.get(),
    problem: (): CatalogProblem | null => problem$.get(),
  };
});
