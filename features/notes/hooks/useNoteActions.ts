import { commonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { showFailure, toast, TOAST_MS } from '@/shared';
import { noteFile, type Note } from '../lib/note';
import { notesOf } from '../lib/notes';
import { placeOf } from '../lib/place';
import { text } from '../strings';

export function useNoteActions(note: Note) {
  const services = useServices();
  const notes = notesOf(services);

  return {
    share(): void {
      const place = placeOf(note.bookTitle, note.page);
      const title = note.title || place;
      const file = noteFile(note.mediaPath);
      const words = [note.title, note.body, place].filter(Boolean).join('\n\n');
      (file ? services.sharer.shareFile(file, title) : services.sharer.shareText(words, title)).catch(
        showFailure,
      );
    },

    remove(onRemoved: () => void): void {
      const action = {
        label: commonText('undo'),
        onPress: () => void notes.restore(note.id).catch(showFailure),
      };
      // The note outlives the toast, so that Undo works for as long as it shows.
      notes.remove(note.id, TOAST_MS + 1000).then(() => {
        onRemoved();
        toast(text('deleted'), { action });
      }, showFailure);
    },
  };
}
