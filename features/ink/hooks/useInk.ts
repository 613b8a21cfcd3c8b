import { useSelector } from '@legendapp/state/react';
import { useEffect, useMemo } from 'react';
import { toast } from '@/shared';
import { drawingFinger, erasingFinger } from '../lib/fingers';
import { redo, undo } from '../lib/history';
import { text } from '../strings';
import { sayNotRead, useBookInk, useStrokes } from './useBookInk';
import { usePencilCase } from './usePencilCase';
import { useSaving } from './useSaving';

const sayPageFull = () => toast(text('pageFull'), { kind: 'problem' });

/** Everything a screen needs to mark one page of a book. */
export function useInk(bookId: string, page: number) {
  const ink = useBookInk(bookId);
  const pencilCase = usePencilCase();
  const { tool, nib } = pencilCase;

  useEffect(() => void ink.open().catch(sayNotRead), [ink]);

  const finger = useMemo(() => {
    if (tool === 'eraser') return erasingFinger(ink, page);
    return nib && drawingFinger(ink, page, nib, sayPageFull);
  }, [ink, page, tool, nib]);

  return {
    ...useSaving(bookId, page),
    pencilCase,
    /** Null while no tool is in hand. */
    finger,
    strokes: useStrokes(bookId, page),
    canUndo: useSelector(() => !!ink.page(page)?.past.length),
    canRedo: useSelector(() => !!ink.page(page)?.future.length),
    undo: () => ink.edit(page, undo),
    redo: () => ink.edit(page, redo),
  };
}

export type Ink = ReturnType<typeof useInk>;
