import { useSelector } from '@legendapp/state/react';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { perApp, useServices } from '@/lib/services';
import { toast } from '@/shared';
import { createBookInk, type BookInk } from '../lib/bookInk';
import { createInkRecords } from '../lib/inkRecords';
import { NO_STROKES, type Strokes } from '../lib/stroke';
import { text } from '../strings';

const inkOf = perApp(({ keyValue }) => {
  const books = new Map<string, BookInk>();
  return (bookId: string) => {
    const ink = books.get(bookId) ?? createBookInk(createInkRecords(keyValue, bookId, randomUUID));
    books.set(bookId, ink);
    return ink;
  };
});

export const useBookInk = (bookId: string): BookInk => inkOf(useServices())(bookId);

export const sayNotRead = () => toast(text('notRead'), { kind: 'problem' });

/** A page's strokes, saved or not. */
export function useStrokes(bookId: string, page: number): Strokes {
  const ink = useBookInk(bookId);
  useEffect(() => void ink.load(page).catch(sayNotRead), [ink, page]);
  return useSelector(() => ink.page(page)?.present ?? NO_STROKES);
}

export function useInkedPages(bookId: string): readonly number[] {
  const ink = useBookInk(bookId);
  return useSelector(() => ink.inkedPages());
}
