import { useMemo } from 'react';
import type { ReadyBook } from '@/features/downloads';
import type { Finger, Ink } from '@/features/ink';
import { useReadAloud } from '@/features/read-aloud';
import type { Scene } from '../lib/zoom';

/** Reads what is highlighted, and gives the finger that selects text meanwhile. */
export function useReadingAloud(book: ReadyBook, { page, paper }: Scene, { strokes }: Ink) {
  const highlights = useMemo(() => strokes.filter(({ tool }) => tool === 'highlighter'), [strokes]);
  const aloud = useReadAloud(book, page, highlights, paper);
  const selector: Finger = { move: ({ start, to }) => aloud.select(start, to) };
  return { aloud, selector };
}
