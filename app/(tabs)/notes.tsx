export { NotesView as default } from '@/features/notes';
