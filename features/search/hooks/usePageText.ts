import { useEffect, useState } from 'react';
import type { ReadyBook } from '@/features/downloads';
import { useServices, type PageText } from '@/lib/services';

/** A page's text with its boxes. Null while it loads, and while it is not wanted. */
export function usePageText(book: ReadyBook, page: number, wanted: boolean): PageText | 'failed' | null {
  const { pdf } = useServices();
  const key = `${book.sha256}:${page}`;
  const [loaded, setLoaded] = useState<{ key: string; value: PageText | 'failed' } | null>(null);

  useEffect(() => {
    if (!wanted) return;
    let current = true;
    void pdf
      .pageText(book.pdf, page)
      .catch(() => 'failed' as const)
      .then((value) => current && setLoaded({ key, value }));
    return () => {
      current = false;
      setLoaded(null);
    };
  }, [pdf, book.pdf, page, key, wanted]);

  return wanted && loaded?.key === key ? loaded.value : null;
}
