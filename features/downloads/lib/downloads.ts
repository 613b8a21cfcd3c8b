import { catalogOf, type CatalogBook } from '@/features/catalog';
import { perApp } from '@/lib/services';
import { describeBook, type BookView } from './bookView';
import { createCommands } from './commands';
import { checkCopy } from './integrity';
import { planBatch, hasUpdate, type Batch } from './offers';
import { queueOf } from './queue';
import { recover } from './recover';
import { scan } from './scan';
import { shelfOf } from './shelf';
import { createSteady } from './steady';

/** The download queue as screens see it. Getters are tracked, and return the same object until it changes. */
export const downloadsOf = perApp((services) => {
  const shelf = shelfOf(services);
  const queue = queueOf(services);
  const catalog = catalogOf(services);
  const steadyView = createSteady<BookView>();
  const steadyIds = createSteady<readonly string[]>();
  const steadyBooks = createSteady<readonly CatalogBook[]>();
  let starting: Promise<void> | null = null;

  const recordsById = () => new Map(shelf.all().map((book) => [book.bookId, book]));

  async function start(): Promise<void> {
    await recover(services);
    queue.start();
    services.volumes.subscribe(() => void scan(services));
    await scan(services);
  }

  return {
    ...createCommands(services),
    summary: queue.summary,
    /** What the waiting books wait for; `queued` when it is only their turn. */
    queueState: queue.state,

    /** Carries on the last launch's downloads and runs the startup scan. Settings and catalog load first. */
    start: (): Promise<void> => shelf.load().then(() => (starting ??= start())),

    /** Progress notifies only the book that made it. */
    view(bookId: string): BookView | undefined {
      const record = shelf.get(bookId);
      const last = record?.copies.at(-1);
      const view = describeBook({
        record,
        listed: catalog.find(bookId),
        progress: queue.progress.get(bookId),
        setback: queue.setbacks.get(bookId),
        readable: shelf.readable(record).length > 0,
        loss: (last && shelf.isMounted(last.root) && shelf.lossOf(last)) || 'card_missing',
        mounted: shelf.isMounted(record?.storageRoot ?? 'internal'),
        queueState: queue.state,
      });
      return view && steadyView(bookId, view);
    },

    /** The grade's books in catalog order, then those on the device that have left the catalog. */
    idsOfGrade(gradeId: string | null): readonly string[] {
      const withdrawn = shelf
        .all()
        .filter(({ state, source }) => state !== 'not_downloaded' && source.gradeId === gradeId)
        .flatMap(({ source }) => (catalog.find(source.id) ? [] : source));
      return steadyIds(
        `all:${gradeId}`,
        [...catalog.ofGrade(gradeId), ...withdrawn].map(({ id }) => id),
      );
    },

    /** The grade's books that are marked new, or whose edition differs from the local one. */
    newIdsOfGrade(gradeId: string | null): readonly string[] {
      const records = recordsById();
      const isNew = (book: CatalogBook) => book.isNew || hasUpdate(records.get(book.id), book);
      return steadyIds(
        `new:${gradeId}`,
        catalog.ofGrade(gradeId).flatMap((book) => (isNew(book) ? book.id : [])),
      );
    },

    /** The grade's books that lie on a card that is out. */
    missingOfGrade(gradeId: string | null): readonly CatalogBook[] {
      const missing = shelf
        .all()
        .filter(
          (book) => !book.damaged && book.source.gradeId === gradeId && shelf.readable(book).length === 0,
        )
        .flatMap(({ copies }) => copies.find(({ root }) => root === 'external')?.source ?? []);
      return steadyBooks(`${gradeId}`, missing);
    },

    /** What "Download all" would fetch of these books. Tracked, but a new object each time. */
    planBatch(bookIds: readonly string[]): Batch {
      const books = bookIds.flatMap((bookId) => catalog.find(bookId) ?? []);
      const onMobileData = services.network.current().metered && queue.state() !== 'waiting_wifi';
      return planBatch(books, recordsById(), onMobileData);
    },

    /** Rehashes a book that would not open. It turns corrupt only if its file has really changed. */
    async reportDamage(bookId: string): Promise<void> {
      const [copy] = shelf.readable(shelf.get(bookId));
      if (copy) await checkCopy(services, copy, { rehash: true });
    },
  };
});
