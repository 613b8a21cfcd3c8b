import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts } from '@/lib/i18n';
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
      <OptionsButton book={book} readable={readable} hasUpdate={hasUpdate} {...props} />
      <BookStatus view={view} badgeID={`state-${book.id}`} />
    </Card>
  );
});

type OptionsButtonProps = RowProps & Pick<BookView, 'book' | 'readable' | 'hasUpdate'>;

const OptionsButton = memo(function OptionsButton(props: OptionsButtonProps) {
  const { book, readable, hasUpdate, gradeId, onOptions } = props;
  const t = useBookText();
  const facts = bookFacts(book, gradeId);
  const isNew = book.isNew || hasUpdate;
  return (
    <Tap
      aria-label={joinFacts(t('options', { title: book.title }), facts, isNew && t('new'))}
      onPress={() => onOptions(book.id)}
      style={styles.heading}
    >
      <BookHeading book={book} readable={readable} facts={facts}>
        {isNew && <Badge label={t('new')} tone="solid" style={styles.centred} />}
        <Icon name="more-vertical" color="muted" />
      </BookHeading>
    </Tap>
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
