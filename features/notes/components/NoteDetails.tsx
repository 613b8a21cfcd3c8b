import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DownloadPrompt, useReadyBook } from '@/features/downloads';
import { useCommonText } from '@/lib/i18n';
import {
  Banner,
  Button,
  Card,
  goBack,
  Group,
  GroupRow,
  IconButton,
  openBook,
  ScrollScreen,
  showFailure,
  Text,
} from '@/shared';
import { space } from '@/theme';
import { useNoteActions } from '../hooks/useNoteActions';
import { noteFile, pictureOf, type Note } from '../lib/note';
import { placeOf } from '../lib/place';
import { useText } from '../strings';
import { NoteEditor } from './NoteEditor';
import { NoteKind } from './NoteKind';
import { Picture } from './Picture';
import { Player } from './Player';

export function NoteDetails({ note }: { note: Note }) {
  const t = useText();
  const common = useCommonText();
  const { share, remove } = useNoteActions(note);
  const [editing, setEditing] = useState(false);
  // A lesson stops playing when the Reader opens over this screen.
  const focused = useIsFocused();
  const media = noteFile(note.mediaPath);
  const { bookId, bookTitle, page, sharedUrl } = note;

  const actions = (
    <View style={styles.actions}>
      <IconButton icon="edit-2" tone="card" label={t('edit')} onPress={() => setEditing(true)} />
      <IconButton icon="share-2" tone="card" label={common('share')} onPress={share} />
    </View>
  );

  return (
    <ScrollScreen title={t(note.type)} actions={actions}>
      {media && note.type === 'recording' && focused && (
        <Player file={media} picture={pictureOf(note)} hasVideo={note.hasVideo} />
      )}
      <Card style={styles.card}>
        <NoteKind note={note} />
        {note.title !== '' && (
          <Text variant="title" align="natural" selectable>
            {note.title}
          </Text>
        )}
        {note.body !== '' && (
          <Text align="natural" selectable>
            {note.body}
          </Text>
        )}
        <Divider />
        <Text variant="book">{placeOf(bookTitle, page)}</Text>
        <WayToPage note={note} />
      </Card>
      {media && note.type === 'snapshot' && <Picture file={media} label={t('pictureOf', { page })} />}
      <Group>
        {sharedUrl && (
          <GroupRow
            role="link"
            icon="external-link"
            label={t('openLink')}
            detail={sharedUrl}
            onPress={() => void Linking.openURL(sharedUrl).catch(showFailure)}
          />
        )}
        <GroupRow danger icon="trash-2" label={common('delete')} end={null} onPress={() => remove(goBack)} />
      </Group>
      {editing && (
        <NoteEditor
          book={{ bookId, title: bookTitle }}
          page={page}
          note={note}
          onClose={() => setEditing(false)}
        />
      )}
    </ScrollScreen>
  );
}

function WayToPage({ note: { bookId, page } }: { note: Note }) {
  const t = useText();
  const book = useReadyBook(bookId);
  if (!book) return <DownloadPrompt bookId={bookId} />;
  if (page > book.pageCount) return <Banner icon="alert-triangle" message={t('orphanedMessage', { page })} />;
  return <Button icon="book-open" label={t('goToPage')} onPress={() => openBook(bookId, { page })} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  card: { gap: space.md },
});
