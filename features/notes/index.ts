export { PageNotes } from './components/PageNotes';
export { Player } from './components/Player';
export { useNoteCounts } from './hooks/useNotes';
export { notesOf } from './lib/notes';
export { NotesView } from './views/NotesView';
export { NoteView } from './views/NoteView';
