import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DownloadPrompt, useReadyBook } from '@/features/downloads';
import { useCommonText } from '@/lib/i18n';
import { Badge, Card, Tap, Text } from '@/shared';
import { space } from '@/theme';
import type { Note } from '../lib/note';
import { useText } from '../strings';
import { NoteKind } from './NoteKind';
import { Thumbnail } from './Thumbnail';

/** More than the widest card can show, and far less to lay out than a whole note. */
const PREVIEW_CHARACTERS = 400;

export const NoteCard = memo(function NoteCard({ note, onOpen }: { note: Note; onOpen?(): void }) {
  const t = useText();
  const book = useReadyBook(note.bookId);
  const preview = note.body.slice(0, PREVIEW_CHARACTERS).replace(/\s+/g, ' ');
  const wordless = note.title === '' && preview === '';
  const page = useCommonText()('page', { page: note.page });
  const open = () => {
    onOpen?.();
    router.navigate({ pathname: '/note/[noteId]', params: { noteId: note.id } });
  };

  return (
    <Card style={styles.card} testID="note">
      <Tap onPress={open} style={styles.main}>
        <View style={styles.words}>
          <NoteKind note={note} />
          {(note.title !== '' || wordless) && (
            <Text variant="book" numberOfLines={2}>
              {note.title || page}
            </Text>
          )}
          {preview !== '' && (
            <Text variant="small" numberOfLines={note.title ? 2 : 3}>
              {preview}
            </Text>
          )}
          <View style={styles.place}>
            {!wordless && <Badge tone="accent" label={page} />}
            <Text variant="small" color="muted" numberOfLines={wordless ? 2 : 1} style={styles.book}>
              {note.bookTitle}
            </Text>
          </View>
          {book && note.page > book.pageCount && (
            <Badge tone="warning" icon="alert-triangle" label={t('orphaned')} />
          )}
        </View>
        {note.type !== 'text' && <Thumbnail note={note} />}
      </Tap>
      {!book && (
        <>
          <Divider />
          <View style={styles.prompt}>
            <DownloadPrompt bookId={note.bookId} />
          </View>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, marginBottom: space.md, overflow: 'hidden' },
  main: { flexGrow: 1, flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs + 2 },
  place: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  book: { flexGrow: 1, flexBasis: 80 },
  prompt: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
