import { useRef, useState } from 'react';
import { downloadsOf, type ReadyBook } from '@/features/downloads';
import { useServices, type FileRef } from '@/lib/services';

/** The pages that could not be shown. The first failure has the book's file checked for damage. */
export function useFailedPages({ bookId, pdf }: ReadyBook) {
  const downloads = downloadsOf(useServices());
  const [failures, setFailures] = useState<readonly { pdf: FileRef; page: number }[]>([]);
  const checked = useRef<FileRef>(null);

  return {
    // A page that failed while its book was being moved gets another chance in the new place.
    has: (page: number) => failures.some((failure) => failure.pdf === pdf && failure.page === page),
    add(page: number) {
      setFailures((earlier) => [...earlier, { pdf, page }]);
      if (checked.current !== pdf) downloads.reportDamage(bookId).catch(console.warn);
      checked.current = pdf;
    },
  };
}
