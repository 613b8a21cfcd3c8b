import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { booksOf, type ReadyBook } from '@/features/downloads';
import { useServices } from '@/lib/services';
import { parsePage } from '../lib/pages';
import { clamp } from '../lib/zoom';
import { useReaderParams, type ReaderParams } from './useReaderParams';

/** The open page and the phrase marked on it. They live in the route, and the book remembers the page. */
export function usePlace({ bookId, lastPage, pageCount }: ReadyBook) {
  const books = booksOf(useServices());
  const navigation = useNavigation<{ setParams(params: Partial<ReaderParams>): void }>();
  const params = useReaderParams();
  const page = clamp(parsePage(String(params.page)) ?? lastPage, 1, pageCount);

  // Losing the bookmark is no reason to interrupt reading.
  useEffect(() => void books.rememberPage(bookId, page).catch(console.warn), [books, bookId, page]);

  const goTo = (next: number, find?: string) =>
    navigation.setParams({ page: String(clamp(next, 1, pageCount)), find });

  return { page, find: params.find ? String(params.find) : undefined, goTo };
}
