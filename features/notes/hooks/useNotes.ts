import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { useServices } from '@/lib/services';
import { notesOf } from '../lib/notes';

/** Notes are read from storage when a screen first asks for them. */
function useNoteStore() {
  const store = notesOf(useServices());
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) store.load().catch(() => setFailed(true));
  }, [store, failed]);
  return { store, failed, retry: () => setFailed(false) };
}

/** Every note, newest first. */
export function useNotes() {
  const { store, ...loading } = useNoteStore();
  return { notes: useSelector(store.all), loaded: useSelector(store.isLoaded), ...loading };
}

export function useNoteCounts(bookId: string): ReadonlyMap<number, number> {
  const { store } = useNoteStore();
  return useSelector(() => store.countByPage(bookId));
}
