import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { booksOf } from '@/features/downloads';
import { fetchDrawing } from '@/features/ink';
import { keepEngineFiles } from '@/lib/runtimeFiles';
import { useConnection, useServices } from '@/lib/services';

/** Lets the first screen go first. */
const DELAY_MS = 1000;

/** Once there is a book, fetches what reading and drawing need, so that both outlast the connection. */
export function useOfflineEngines(): void {
  const books = booksOf(useServices());
  const hasBooks = useSelector(() => books.allReady().length > 0);
  const { online } = useConnection();
  useEffect(() => {
    if (!hasBooks || !online) return;
    const timer = setTimeout(() => Promise.allSettled([keepEngineFiles(), fetchDrawing()]), DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasBooks, online]);
}
