import { useEffect, useState } from 'react';
import { useReadyBooks } from '@/features/downloads';
import { useSetting } from '@/lib/settings';
import { createIndexer } from '../lib/indexer';
import { useTextStore } from './useTextStore';

/** Keeps the grade's books searchable, in the background. */
export function useIndexing(): void {
  const store = useTextStore();
  const [index] = useState(() => createIndexer(store));
  const books = useReadyBooks(useSetting('gradeId'));
  useEffect(() => index(books), [index, books]);
}
