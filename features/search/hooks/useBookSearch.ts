import { startTransition, useEffect, useState } from 'react';
import type { ReadyBook } from '@/features/downloads';
import type { SearchResult } from '../lib/findings';
import { createSearcher } from '../lib/searcher';
import { useTextStore } from './useTextStore';

/** The same search, run again, must not shorten the list under the reader's finger while it catches up. */
const isBehind = (next: SearchResult, shown: SearchResult | null) =>
  next.stage === 'reading' && next.query === shown?.query && next.progress < shown.progress;

/** Searches as the query changes. The last result stays until the next one arrives. */
export function useBookSearch(books: readonly ReadyBook[], query: string, paused: boolean) {
  const store = useTextStore();
  const [search, setSearch] = useState(() => createSearcher(store));
  const [result, setResult] = useState<SearchResult | null>(null);

  useEffect(() => {
    if (paused) return;
    const run = new AbortController();
    const onResult = (next: SearchResult) =>
      startTransition(() => setResult((shown) => (isBehind(next, shown) ? shown : next)));
    void search({ books, query, signal: run.signal, onResult });
    return () => run.abort();
  }, [search, books, query, paused]);

  return { result, retry: () => setSearch(() => createSearcher(store)) };
}
