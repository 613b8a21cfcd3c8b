import { catalogOf } from '@/features/catalog';
import { perApp } from '@/lib/services';
import { describeBook, type BookView } from './bookView';
import { createCommands } from './commands';
import { checkCopy } from './integrity';
import { createListings } from './listings';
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
  let starting: Promise<void> | null = null;

  async function start(): Promise<void> {
    await recover(services);
    queue.start();
    services.volumes.subscribe(() => void scan(services));
    await scan(services);
  }

  return {
    ...createCommands(services),
    ...createListings(services),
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

    /** Rehashes a book that would not open. It turns corrupt only if its file has really changed. */
    async reportDamage(bookId: string): Promise<void> {
      const [copy] = shelf.readable(shelf.get(bookId));
      if (copy) await checkCopy(services, copy, { rehash: true });
    },
  };
});
