import * as v from 'valibot';
import type { FileRef } from '@/lib/services';

export const NOTE_TYPES = ['text', 'snapshot', 'recording'] as const;
export const COLOR_TAGS = ['yellow', 'red', 'green', 'blue', 'purple', 'grey'] as const;

/** Deleting a note deletes these paths, so they can name nothing outside the notes folder. */
const mediaPath = v.nullable(v.pipe(v.string(), v.regex(/^notes(\/\w[\w.-]*)+$/)));
const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const NoteSchema = v.object({
  id: v.string(),
  bookId: v.string(),
  /** Kept here, so that the note still names its book after the book leaves the catalog. */
  bookTitle: v.string(),
  page: v.number(),
  type: v.picklist(NOTE_TYPES),
  title: v.string(),
  body: v.string(),
  colorTag: v.picklist(COLOR_TAGS),
  mediaPath,
  /** The page as it was during a recording. */
  picturePath: mediaPath,
  hasVideo: v.boolean(),
  durationSec: v.nullable(v.number()),
  sharedUrl: v.nullable(v.string()),
  createdAt: timestamp,
  updatedAt: timestamp,
  /** Set while a deletion can still be undone. */
  deleted: v.optional(v.literal(true)),
});

export type Note = v.InferOutput<typeof NoteSchema>;

export interface NoteBook {
  bookId: string;
  title: string;
}

export const noteFile = (path: string | null): FileRef | null => (path ? { root: 'internal', path } : null);

export const pictureOf = (note: Note): FileRef | null =>
  noteFile(note.type === 'snapshot' ? note.mediaPath : note.picturePath);
