import { randomUUID } from 'expo-crypto';
import { Table } from '@/lib/persistence';
import { perApp, type FileRef } from '@/lib/services';
import { draftFrom, draftsOf, noteFieldsFrom, type Draft } from './draft';
import { noteFile, NoteSchema, type Note, type NoteBook } from './note';

interface Recording {
  id: string;
  book: NoteBook;
  page: number;
  title: string;
  file: FileRef;
  picture: FileRef | null;
  hasVideo: boolean;
  durationSec: number;
}

function newNote(book: NoteBook, page: number, type: Note['type']): Note {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    bookId: book.bookId,
    bookTitle: book.title,
    page,
    type,
    ...noteFieldsFrom(draftFrom()),
    mediaPath: null,
    picturePath: null,
    hasVideo: false,
    durationSec: null,
    createdAt: now,
    updatedAt: now,
  };
}

const newestFirst = (a: Note, b: Note) =>
  a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0;

/** The user's notes. Its getters are tracked by Legend State. */
export const notesOf = perApp((services) => {
  const { keyValue, files } = services;
  const table = new Table(keyValue, 'note', NoteSchema);
  let listed: Record<'stored' | 'notes', readonly Note[]> = { stored: [], notes: [] };
  /** Deleted in this run, with the timers that end their chance of an undo. */
  const undoable = new Map<string, ReturnType<typeof setTimeout>>();

  const change = (id: string, patch: Partial<Note>) =>
    table.update(id, (note) => note && { ...note, ...patch });

  /** The record goes last, so that a purge that is cut short is finished by the next load. */
  async function purge({ id, mediaPath, picturePath }: Note): Promise<void> {
    for (const file of [noteFile(mediaPath), noteFile(picturePath)]) if (file) await files.remove(file);
    await draftsOf(services).remove(id);
    await table.remove(id);
  }

  function purgeDeleted(): void {
    void Promise.allSettled(
      table
        .all()
        .filter((note) => note.deleted && !undoable.has(note.id))
        .map(purge),
    );
  }

  return {
    load: () => table.load().then(purgeDeleted),
    isLoaded: () => table.isLoaded(),

    /** Newest first. */
    all(): readonly Note[] {
      const stored = table.all();
      if (stored !== listed.stored) {
        // Starting from the last order leaves the sort only the changed notes to place.
        const changed = new Set(stored.filter((note) => !note.deleted));
        const unchanged = listed.notes.filter((note) => changed.delete(note));
        listed = { stored, notes: [...changed, ...unchanged].sort(newestFirst) };
      }
      return listed.notes;
    },

    /** How many notes each page of a book has. */
    countByPage(bookId: string): ReadonlyMap<number, number> {
      const counts = new Map<number, number>();
      for (const { page } of table.all().filter((note) => note.bookId === bookId && !note.deleted)) {
        counts.set(page, (counts.get(page) ?? 0) + 1);
      }
      return counts;
    },

    addText(book: NoteBook, page: number, draft: Draft): Promise<void> {
      const note = { ...newNote(book, page, 'text'), ...noteFieldsFrom(draft) };
      return table.put(note.id, note);
    },

    async addSnapshot(book: NoteBook, page: number, png: Uint8Array): Promise<void> {
      const note = newNote(book, page, 'snapshot');
      const file: FileRef = { root: 'internal', path: `notes/${note.id}.png` };
      await files.write(file, png);
      try {
        await table.put(note.id, { ...note, mediaPath: file.path });
      } catch (error) {
        await files.remove(file);
        throw error;
      }
    },

    /** Points a note at files already in the notes folder. Repeating it with one id changes nothing. */
    addRecording({ book, page, file, picture, durationSec, ...rest }: Recording): Promise<void> {
      const note = {
        ...newNote(book, page, 'recording'),
        ...rest,
        mediaPath: file.path,
        picturePath: picture?.path ?? null,
        durationSec: Math.round(durationSec),
      };
      return table.update(note.id, (stored) => stored ?? note);
    },

    edit: (id: string, draft: Draft) =>
      change(id, { ...noteFieldsFrom(draft), updatedAt: new Date().toISOString() }),

    /** Hides the note now, and deletes it with its media unless it is restored in time. */
    async remove(id: string, undoMs: number): Promise<void> {
      clearTimeout(undoable.get(id));
      const expire = () => {
        undoable.delete(id);
        purgeDeleted();
      };
      undoable.set(id, setTimeout(expire, undoMs));
      await change(id, { deleted: true });
    },

    async restore(id: string): Promise<void> {
      if (!undoable.has(id)) throw new Error('The note has been deleted for good.');
      clearTimeout(undoable.get(id));
      await change(id, { deleted: undefined });
      undoable.delete(id);
    },
  };
});
