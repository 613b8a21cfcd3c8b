import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, Tap } from '@/shared';
import { radius, space } from '@/theme';
import { useBookView } from '../hooks/useBooks';
import type { BookView } from '../lib';
import { useBookText } from '../strings/book';
import { bookFacts, BookHeading } from './BookHeading';
import { BookStatus } from './BookStatus';

interface RowProps {
  gradeId: string | null;
  onOptions(bookId: string): void;
}

/** Draws changes at low priority, so that many rows changing at once hold up no tap or scroll. */
export function BookRow({ bookId, ...props }: RowProps & { bookId: string }) {
  const latest = useBookView(bookId);
  const deferred = useDeferredValue(latest);
  // A recycled row must show its new book at once.
  const view = deferred?.book.id === bookId ? deferred : latest;
  return view ? <BookCard view={view} {...props} /> : null;
}

const BookCard = memo(function BookCard({ view, ...props }: RowProps & { view: BookView }) {
  const { book, readable, hasUpdate } = view;
  return (
    <Card testID={`book-${book.id}`} style={styles.card}>
      <Top book={book} readable={readable} hasUpdate={hasUpdate} {...props} />
      <BookStatus view={view} badgeID={`state-${book.id}`} />
    </Card>
  );
});

type TopProps = RowProps & Pick<BookView, 'book' | 'readable' | 'hasUpdate'>;

/** The book's name, under a button of the same size that opens its options. */
const Top = memo(function Top({ book, readable, hasUpdate, gradeId, onOptions }: TopProps) {
  const t = useBookText();
  return (
    <View style={styles.top}>
      <BookHeading book={book} readable={readable} facts={bookFacts(book, gradeId)}>
        {(book.isNew || hasUpdate) && <Badge label={t('new')} tone="solid" style={styles.centred} />}
      </BookHeading>
      <Tap
        aria-label={t('options', { title: book.title })}
        onPress={() => onOptions(book.id)}
        style={styles.options}
      >
        <Icon name="more-vertical" color="muted" />
      </Tap>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: 0,
    paddingBottom: space.sm,
    paddingHorizontal: space.md,
  },
  top: {
    marginHorizontal: -space.md,
    paddingVertical: space.md,
    paddingStart: space.md,
    paddingEnd: space.xxl + space.sm,
  },
  options: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.card,
  },
  centred: { alignSelf: 'center' },
});
