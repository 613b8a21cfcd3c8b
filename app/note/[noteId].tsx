export { NoteView as default } from '@/features/notes';
