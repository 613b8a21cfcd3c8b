import * as v from 'valibot';
import { Table } from '@/lib/persistence';
import { perApp } from '@/lib/services';
import { resolveUrl } from '@/lib/urls';
import { COLOR_TAGS, type Note } from './note';

export const LIMITS = { title: 80, body: 5000, link: 2000 } as const;
export type DraftField = keyof typeof LIMITS;

const DraftSchema = v.object({
  title: v.string(),
  body: v.string(),
  link: v.string(),
  colorTag: v.picklist(COLOR_TAGS),
});

/** What the editor holds. It may be over a limit: pasted text is never cut off. */
export type Draft = v.InferOutput<typeof DraftSchema>;

export const draftsOf = perApp(({ keyValue }) => new Table(keyValue, 'note-draft', DraftSchema));

export const draftFrom = (note?: Note): Draft => ({
  title: note?.title ?? '',
  body: note?.body ?? '',
  link: note?.sharedUrl ?? '',
  colorTag: note?.colorTag ?? 'yellow',
});

export const noteFieldsFrom = ({ title, body, link, colorTag }: Draft) => ({
  title: title.trim(),
  body: body.trim(),
  sharedUrl: link.trim() || null,
  colorTag,
});

export const sameDraft = (a: Draft, b: Draft): boolean =>
  JSON.stringify(noteFieldsFrom(a)) === JSON.stringify(noteFieldsFrom(b));

export const countCharacters = (text: string): number => Array.from(text.trim()).length;

type Problem = 'required' | 'tooLong' | 'notLink';

/** A snapshot or recording needs no words; a text note does. */
export function problemIn(draft: Draft, field: DraftField, type: Note['type']): Problem | null {
  const length = countCharacters(draft[field]);
  if (length > LIMITS[field]) return 'tooLong';
  if (length === 0) return field === 'body' && type === 'text' ? 'required' : null;
  return field === 'link' && resolveUrl(draft.link.trim())?.protocol !== 'https:' ? 'notLink' : null;
}

export const canSave = (draft: Draft, type: Note['type']): boolean =>
  (['title', 'body', 'link'] as const).every((field) => !problemIn(draft, field, type));
