import { fold } from '@/lib/folding';
import { startOfDay } from './days';
import type { Note } from './note';

export interface NoteFilter {
  query: string;
  bookId: string | null;
  type: Note['type'] | null;
  colorTag: Note['colorTag'] | null;
  /** Local days as YYYY-MM-DD. Both ends are included. */
  from: string | null;
  to: string | null;
}

export const NO_FILTER: NoteFilter = {
  query: '',
  bookId: null,
  type: null,
  colorTag: null,
  from: null,
  to: null,
};

const NOTES_A_TURN = 200;

const foldedWords = new WeakMap<Note, string>();

function wordsOf(note: Note): string {
  let words = foldedWords.get(note);
  // A folded query holds no line break, so no match runs from the title into the body.
  if (words === undefined) foldedWords.set(note, (words = `${fold(note.title)}\n${fold(note.body)}`));
  return words;
}

/** Folds the notes a few at a time, so that the first keystroke need not. Returns the way to stop. */
export function prepareSearch(notes: readonly Note[]): () => void {
  let timer = setTimeout(foldFrom, 0, 0);
  function foldFrom(first: number): void {
    notes.slice(first, first + NOTES_A_TURN).forEach(wordsOf);
    if (first + NOTES_A_TURN < notes.length) timer = setTimeout(foldFrom, 0, first + NOTES_A_TURN);
  }
  return () => clearTimeout(timer);
}

/** The notes that pass every part of the filter, in the order given. */
export function filterNotes(notes: readonly Note[], filter: NoteFilter): Note[] {
  const { bookId, type, colorTag } = filter;
  const query = fold(filter.query).trim();
  const from = filter.from && startOfDay(filter.from).toISOString();
  const before = filter.to && startOfDay(filter.to, 1).toISOString();
  return notes.filter(
    (note) =>
      (!bookId || note.bookId === bookId) &&
      (!type || note.type === type) &&
      (!colorTag || note.colorTag === colorTag) &&
      (!from || note.createdAt >= from) &&
      (!before || note.createdAt < before) &&
      (!query || wordsOf(note).includes(query)),
  );
}
