import type { CatalogBook } from '@/features/catalog';
import { goodCopies, isPending, type LocalBook } from './localBook';
import { MAX_BOOK_BYTES } from './space';

const ASK_ABOVE_BYTES = 50_000_000;

export function hasUpdate(record: LocalBook | undefined, listed: CatalogBook | undefined): boolean {
  const [installed] = goodCopies(record);
  return installed !== undefined && listed !== undefined && installed.source.edition !== listed.edition;
}

export interface Batch {
  bookIds: string[];
  /** What is left to fetch. */
  bytes: number;
  /** Large enough, on mobile data, to ask first. */
  needsConsent: boolean;
}

/** The books that are neither up to date nor on their way. */
export function planBatch(
  books: readonly CatalogBook[],
  records: ReadonlyMap<string, LocalBook>,
  onMobileData: boolean,
): Batch {
  const bookIds: string[] = [];
  let bytes = 0;
  for (const book of books) {
    const record = records.get(book.id);
    const state = record?.state;
    if (state === 'queued' || state === 'downloading' || state === 'extracting') continue;
    if ((state === 'ready' && !hasUpdate(record, book)) || book.sizeBytes > MAX_BOOK_BYTES) continue;
    const continues = record && isPending(record) && record.source.sha256 === book.sha256;
    bookIds.push(book.id);
    bytes += book.sizeBytes - (continues ? record.bytesDone : 0);
  }
  return { bookIds, bytes, needsConsent: onMobileData && bytes > ASK_ABOVE_BYTES };
}
