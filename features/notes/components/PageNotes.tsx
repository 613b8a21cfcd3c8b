import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Overline, Sheet, Text } from '@/shared';
import { space } from '@/theme';
import { useNotes } from '../hooks/useNotes';
import type { NoteBook } from '../lib/note';
import { useText } from '../strings';
import { NoteCard } from './NoteCard';
import { NoteEditor } from './NoteEditor';

interface PageProps {
  book: NoteBook;
  page: number;
  onClose(): void;
}

/** The Reader's sheets: the editor for a new note, or the book's notes with this page's first. */
export function PageNotes({ mode, ...props }: PageProps & { mode: 'add' | 'list' }) {
  const [adding, setAdding] = useState(mode === 'add');
  return adding ? <NoteEditor {...props} /> : <BookNotes {...props} onAdd={() => setAdding(true)} />;
}

function BookNotes({ book, page, onClose, onAdd }: PageProps & { onAdd(): void }) {
  const t = useText();
  const { notes } = useNotes();
  const listed = useMemo(() => {
    const rank = (other: number) => (other === page ? 0 : other);
    return notes.filter((note) => note.bookId === book.bookId).sort((a, b) => rank(a.page) - rank(b.page));
  }, [notes, book.bookId, page]);
  const firstElsewhere = listed.find((note) => note.page !== page);

  return (
    <Sheet
      title={t('onPage', { page })}
      subtitle={book.title}
      scroll={false}
      onClose={onClose}
      footer={<Button icon="plus" label={t('add')} onPress={onAdd} />}
    >
      <FlashList
        data={listed}
        keyExtractor={(note) => note.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          listed[0]?.page === page ? null : (
            <Text color="muted" style={styles.heading}>
              {t('noneOnPage')}
            </Text>
          )
        }
        renderItem={({ item }) => (
          <>
            {item === firstElsewhere && (
              <View style={styles.heading}>
                <Overline>{t('elsewhere')}</Overline>
              </View>
            )}
            <NoteCard note={item} onOpen={onClose} />
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  heading: { paddingVertical: space.sm },
});
