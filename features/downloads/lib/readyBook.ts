import type { CatalogBook } from '@/features/catalog';
import type { FileRef } from '@/lib/services';
import type { Copy, LocalBook } from './localBook';
import { fileOf } from './paths';
import { createSteady } from './steady';

type Details = 'title' | 'subject' | 'gradeId' | 'edition' | 'language' | 'ttsEnabled' | 'simulationIds';

export interface ReadyBook extends Pick<CatalogBook, Details> {
  bookId: string;
  /** The catalog's hash, which tells editions apart. */
  sha256: string;
  pageCount: number;
  lastPage: number;
  lastReadAt: string | null;
  pdf: FileRef;
}

/** Describes readable books. A book and its `pdf` each stay the same object until they change. */
export function createDescriber() {
  const steadyBook = createSteady<ReadyBook>();
  const steadyFile = createSteady<FileRef>();
  /** The whole library is listed again after each write to any record. */
  const unchanged = new WeakMap<LocalBook, { copy: Copy; details: CatalogBook; ready: ReadyBook }>();

  return (book: LocalBook, copy: Copy, listed: CatalogBook | undefined): ReadyBook => {
    // The catalog may have mended the details of this very file.
    const details = listed?.sha256 === copy.source.sha256 ? listed : copy.source;
    const known = unchanged.get(book);
    if (known?.copy === copy && known.details === details) return known.ready;

    const ready = steadyBook(book.bookId, {
      bookId: book.bookId,
      title: details.title,
      subject: details.subject,
      gradeId: details.gradeId,
      language: details.language,
      ttsEnabled: details.ttsEnabled,
      simulationIds: details.simulationIds,
      edition: copy.source.edition,
      sha256: copy.source.sha256,
      pageCount: copy.pageCount,
      lastPage: Math.min(book.lastPage, copy.pageCount),
      lastReadAt: book.lastReadAt,
      pdf: steadyFile(book.bookId, fileOf(copy, 'pdf')),
    });
    unchanged.set(book, { copy, details, ready });
    return ready;
  };
}
