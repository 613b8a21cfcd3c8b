import { useSelector } from '@legendapp/state/react';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/lib/services';
import { notesOf } from '../lib/notes';

/** Every note, newest first. They are read from storage when a screen first asks. */
export function useNotes() {
  const store = notesOf(useServices());
  const notes = useSelector(store.all);
  const loaded = useSelector(store.isLoaded);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!failed) store.load().catch(() => setFailed(true));
  }, [store, failed]);

  return { notes, loaded, failed, retry: () => setFailed(false) };
}

/** How many notes each page of a book has. */
export function useNoteCounts(bookId: string): ReadonlyMap<number, number> {
  const { notes } = useNotes();
  return useMemo(() => {
    const counts = new Map<number, number>();
    for (const note of notes)
      if (note.bookId === bookId) counts.set(note.page, (counts.get(note.page) ?? 0) + 1);
    return counts;
  }, [notes, bookId]);
}
