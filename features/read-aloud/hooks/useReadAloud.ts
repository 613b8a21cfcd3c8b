import { useMemo, useState } from 'react';
import type { ReadyBook } from '@/features/downloads';
import { usePageText } from '@/features/search';
import type { Point, Size } from '@/lib/geometry';
import { draggedWords, highlightedWords, type Highlight } from '../lib/selection';
import { sentencesOf } from '../lib/sentences';
import { wordsOf } from '../lib/words';
import { useSpeaking } from './useSpeaking';

type Selection = 'highlights' | 'page' | { from: Point; to: Point };

/** Reads out the words that were dragged over on a page, or else those that are highlighted on it. */
export function useReadAloud(
  book: ReadyBook,
  page: number,
  highlights: readonly Highlight[],
  pageSize: Size,
) {
  const [opened, setOpened] = useState(false);
  const [selection, setSelection] = useState<Selection>('highlights');
  const active = opened && book.ttsEnabled;
  const loaded = usePageText(book, page, active);
  const pageText = loaded === 'failed' ? null : loaded;
  const aspect = pageSize.width / pageSize.height;

  const words = useMemo(() => (pageText ? wordsOf(pageText) : []), [pageText]);
  const chosen = useMemo(() => {
    if (selection === 'page' || words.length === 0) return words;
    if (selection === 'highlights') return highlightedWords(words, highlights, aspect);
    return draggedWords(words, selection.from, selection.to);
  }, [words, selection, highlights, aspect]);
  const sentences = useMemo(() => pageText && sentencesOf(pageText, chosen), [pageText, chosen]);
  const { start, stop, fault, ...speaking } = useSpeaking(loaded === 'failed' ? [] : sentences);

  const reset = () => {
    stop();
    setSelection('highlights');
  };
  const [lastPage, setLastPage] = useState(page);
  if (page !== lastPage) {
    setLastPage(page);
    reset();
  }

  function problem(): typeof fault | 'unreadable' | 'no_text' {
    if (loaded === 'failed') return 'unreadable';
    return pageText && !/[a-z]/i.test(pageText.text) ? 'no_text' : fault;
  }

  return {
    ...speaking,
    active,
    sentences,
    problem: problem(),
    stop,
    /** Speaks the selection, or the whole page when nothing is selected. */
    speak(): void {
      if (sentences?.length === 0) setSelection('page');
      start();
    },
    select(from: Point, to: Point): void {
      const next = draggedWords(words, from, to);
      // A finger reports many moves within one word, and each change draws the Reader again.
      const isSame = next.length === chosen.length && next.every((word, index) => word === chosen[index]);
      if (pageText && isSame) return;
      stop();
      setSelection({ from, to });
    },
    open(): void {
      setOpened(true);
      start();
    },
    close(): void {
      setOpened(false);
      reset();
    },
  };
}

export type ReadAloud = ReturnType<typeof useReadAloud>;
