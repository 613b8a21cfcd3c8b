import { catalogOf, type CatalogBook } from '@/features/catalog';
import { GRADE_IDS } from '@/lib/grades';
import type { Services } from '@/lib/services';
import { hasUpdate, planBatch, type Batch } from './offers';
import { queueOf } from './queue';
import { shelfOf } from './shelf';
import { createSteady } from './steady';

const byGradeThenTitle = (a: CatalogBook, b: CatalogBook) =>
  GRADE_IDS.indexOf(a.gradeId) - GRADE_IDS.indexOf(b.gradeId) || (a.title + a.id < b.title + b.id ? -1 : 1);

/** Which books each list shows. Tracked, and never woken by progress. */
export function createListings(services: Services) {
  const shelf = shelfOf(services);
  const queue = queueOf(services);
  const catalog = catalogOf(services);
  const steadyIds = createSteady<readonly string[]>();
  const steadyBooks = createSteady<readonly CatalogBook[]>();

  const recordsById = () => new Map(shelf.all().map((book) => [book.bookId, book]));
  const onDevice = () =>
    shelf.all().flatMap(({ state, source }) => (state === 'not_downloaded' ? [] : source));
  const idsOf = (list: string, books: readonly CatalogBook[]) =>
    steadyIds(
      list,
      books.map(({ id }) => id),
    );

  return {
    /** The grade's books in catalog order, then those on the device that have left the catalog. */
    idsOfGrade(gradeId: string | null): readonly string[] {
      const withdrawn = onDevice().filter((book) => book.gradeId === gradeId && !catalog.find(book.id));
      return idsOf(`all:${gradeId}`, [...catalog.ofGrade(gradeId), ...withdrawn]);
    },

    /** The books on the device that the grade does not list. */
    idsOfOtherGrades(gradeId: string | null): readonly string[] {
      const books = onDevice().map((book) => catalog.find(book.id) ?? book);
      return idsOf(
        `other:${gradeId}`,
        books.filter((book) => book.gradeId !== gradeId).sort(byGradeThenTitle),
      );
    },

    /** The grade's books that are marked new, or whose edition differs from the local one. */
    newIdsOfGrade(gradeId: string | null): readonly string[] {
      const records = recordsById();
      const isNew = (book: CatalogBook) => book.isNew || hasUpdate(records.get(book.id), book);
      return idsOf(`new:${gradeId}`, catalog.ofGrade(gradeId).filter(isNew));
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
  };
}
