import type { Services } from '@/lib/services';
import { foldersOf } from './folders';
import { downloadPlace, isPending, type LocalBook } from './localBook';
import { fileOf } from './paths';
import { shelfOf } from './shelf';

async function recoverBook(services: Services, book: LocalBook): Promise<void> {
  const shelf = shelfOf(services);
  const place = downloadPlace(book);
  const bytesDone = Math.min(await foldersOf(services).partialSize(place), book.source.sizeBytes);
  // Unpacking may be what closed the app, so it is not tried again without a tap.
  const leftover =
    book.state === 'extracting' && bytesDone > 0 && !(await services.files.stat(fileOf(place, 'pdf')));
  if (!leftover) return void (await shelf.apply(book.source, { type: 'progress', bytesDone }));
  await services.files.remove(fileOf(place, 'unpacked'));
  await shelf.apply(book.source, { type: 'stop', problem: 'leftover_archive', bytesDone });
}

/** Reads from the disk how far the last launch got. A book that cannot be read finds out when it starts. */
export async function recover(services: Services): Promise<void> {
  const begun = shelfOf(services)
    .all()
    .filter((book) => isPending(book) && book.state !== 'queued');
  await Promise.allSettled(begun.map((book) => recoverBook(services, book)));
}
