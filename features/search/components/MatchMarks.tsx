import { useMemo } from 'react';
import type { ReadyBook } from '@/features/downloads';
import { lineBoxes } from '@/lib/pageText';
import { usePageText } from '../hooks/usePageText';
import { findMatches } from '../lib/matches';
import { TextMarks } from './TextMarks';

interface MatchMarksProps {
  book: ReadyBook;
  page: number;
  find: string;
}

/** Marks each place on the page where a query occurs. */
export function MatchMarks({ book, page, find }: MatchMarksProps) {
  const pageText = usePageText(book, page, find !== '');
  const boxes = useMemo(() => {
    if (!pageText || pageText === 'failed') return [];
    return findMatches(pageText.text, find).flatMap((span) => lineBoxes(pageText, span));
  }, [pageText, find]);
  return <TextMarks boxes={boxes} testID="match-mark" />;
}
