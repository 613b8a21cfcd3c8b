import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Tap } from '@/shared';
import { radius, space } from '@/theme';
import { useBookView } from '../hooks/useBooks';
import { useBookText } from '../strings/book';
import { bookFacts, BookHeading } from './BookHeading';
import { BookStatus } from './BookStatus';

interface BookRowProps {
  bookId: string;
  gradeId: string | null;
  onOptions(bookId: string): void;
}

export const BookRow = memo(function BookRow({ bookId, gradeId, onOptions }: BookRowProps) {
  const t = useBookText();
  const view = useBookView(bookId);
  if (!view) return null;
  const { book, hasUpdate } = view;
  const facts = bookFacts(book, gradeId);
  return (
    <Card testID={`book-${bookId}`} style={styles.card}>
      <Tap
        aria-label={`${t('options', { title: book.title })}, ${facts}`}
        onPress={() => onOptions(bookId)}
        style={styles.heading}
      >
        <BookHeading view={view} facts={facts}>
          {(book.isNew || hasUpdate) && <Badge label={t('new')} tone="solid" style={styles.centred} />}
          <Icon name="more-vertical" color="muted" />
        </BookHeading>
      </Tap>
      <BookStatus view={view} badgeID={`state-${bookId}`} />
    </Card>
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
  heading: { marginHorizontal: -space.md, padding: space.md, borderRadius: radius.card },
  centred: { alignSelf: 'center' },
});
