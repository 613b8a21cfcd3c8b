import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { ask, Banner, Button, Field, Sheet, toast } from '@/shared';
import { useDraft } from '../hooks/useDraft';
import {
  canSave,
  countCharacters,
  draftFrom,
  LIMITS,
  problemIn,
  sameDraft,
  type DraftField,
} from '../lib/draft';
import type { Note, NoteBook } from '../lib/note';
import { notesOf } from '../lib/notes';
import { placeOf } from '../lib/place';
import { useText } from '../strings';
import { TagPicker } from './TagPicker';

interface NoteEditorProps {
  book: NoteBook;
  page: number;
  /** The note to edit; a new one without it. */
  note?: Note;
  onClose(): void;
}

export function NoteEditor({ book, page, note, onClose }: NoteEditorProps) {
  const t = useText();
  const common = useCommonText();
  const notes = notesOf(useServices());
  const type = note?.type ?? 'text';
  const original = draftFrom(note);
  const { draft, wasRestored, change, forget } = useDraft(note?.id ?? `${page}:${book.bookId}`, original);
  const [outcome, setOutcome] = useState<'refused' | 'failed'>();
  const saving = useRef(false);

  function close() {
    forget();
    onClose();
  }

  async function save() {
    if (saving.current) return;
    if (!canSave(draft, type)) return setOutcome('refused');
    saving.current = true;
    try {
      await (note ? notes.edit(note.id, draft) : notes.addText(book, page, draft));
      close();
      toast(t('saved'));
    } catch {
      saving.current = false;
      setOutcome('failed');
    }
  }

  async function leave() {
    if (sameDraft(draft, original)) return close();
    const answer = await ask({
      title: t('keepDraft'),
      choices: [
        { answer: 'save', label: common('save') },
        { answer: 'discard', label: common('discard'), tone: 'danger' },
      ],
    });
    if (answer === 'save') await save();
    if (answer === 'discard') close();
  }

  function bind(field: DraftField) {
    const problem = problemIn(draft, field, type);
    // An empty or half-typed field is no mistake until Save is tapped.
    const shown = problem === 'tooLong' || outcome === 'refused' ? problem : null;
    return {
      value: draft[field],
      onChangeText: (value: string) => change({ [field]: value }),
      counter: field === 'link' ? undefined : `${countCharacters(draft[field])}/${LIMITS[field]}`,
      error: shown ? t(shown, { limit: LIMITS[field] }) : undefined,
      testID: `note-${field}`,
    };
  }

  const footer = (
    <>
      {outcome === 'failed' && <Banner icon="alert-circle" tone="danger" message={t('saveFailed')} />}
      <Button label={common('save')} onPress={save} />
    </>
  );

  return (
    <Sheet
      title={t(note ? 'edit' : 'add')}
      subtitle={placeOf(book.title, page)}
      onClose={leave}
      footer={footer}
    >
      {wasRestored && <Banner icon="rotate-ccw" tone="accent" message={t('draftRestored')} />}
      <Field label={t('title')} {...bind('title')} />
      <Field
        label={t(type === 'text' ? 'body' : 'bodyOptional')}
        multiline
        style={styles.body}
        {...bind('body')}
      />
      {type === 'recording' && (
        <Field
          label={t('link')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...bind('link')}
        />
      )}
      <TagPicker value={draft.colorTag} onChange={(colorTag) => change({ colorTag })} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 132, maxHeight: 220 } });
