import { useLocalSearchParams } from 'expo-router';
import { Button, EmptyState, goToTab, ScrollScreen } from '@/shared';
import { NoteDetails } from '../components/NoteDetails';
import { NotesPending } from '../components/NotesPending';
import { useNotes } from '../hooks/useNotes';
import { useText } from '../strings';

export function NoteView() {
  const t = useText();
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const { notes, loaded, ...pending } = useNotes();
  const note = notes.find(({ id }) => id === noteId);

  if (note) return <NoteDetails note={note} />;
  return (
    <ScrollScreen title={t('text')}>
      {loaded ? (
        <EmptyState icon="trash-2" tone="neutral" title={t('gone')}>
          <Button label={t('toNotes')} onPress={() => goToTab('notes')} />
        </EmptyState>
      ) : (
        <NotesPending {...pending} />
      )}
    </ScrollScreen>
  );
}
