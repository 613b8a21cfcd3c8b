import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import type { CatalogBook } from '@/features/catalog';
import { useServices } from '@/lib/services';
import { booksOf, downloadsOf, type BookView, type ReadyBook } from '../lib';

export function useBookView(bookId: string): BookView | undefined {
  const downloads = downloadsOf(useServices());
  return useSelector(() => downloads.view(bookId));
}

export function useReadyBook(bookId: string): ReadyBook | undefined {
  const books = booksOf(useServices());
  return useSelector(() => books.ready(bookId));
}

export function useReadyBooks(gradeId: string | null): readonly ReadyBook[] {
  const books = booksOf(useServices());
  const ready = useSelector(() => books.allReady());
  return useMemo(() => ready.filter((book) => book.gradeId === gradeId), [ready, gradeId]);
}

/** The grade's books that lie on a card that is out. */
export function useMissingBooks(gradeId: string | null): readonly CatalogBook[] {
  const downloads = downloadsOf(useServices());
  return useSelector(() => downloads.missingOfGrade(gradeId));
}
