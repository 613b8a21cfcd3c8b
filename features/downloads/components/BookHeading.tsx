import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CatalogBook } from '@/features/catalog';
import { formatGrade, joinFacts } from '@/lib/i18n';
import { Text } from '@/shared';
import { space, themedStyles } from '@/theme';
import { wholeSize } from '../wording/progress';

/** Subject, edition and size, after the grade when that is not the student's own. */
export const bookFacts = (book: CatalogBook, ownGradeId?: string | null): string =>
  joinFacts(
    book.gradeId !== ownGradeId && formatGrade(book.gradeId),
    book.subject,
    book.edition,
    wholeSize(book.sizeBytes),
  );

interface BookHeadingProps {
  book: CatalogBook;
  readable: boolean;
  facts: string;
  children?: ReactNode;
}

/** A book's name beside a small drawn cover, which is inked in once the book can be read. */
export function BookHeading({ book, readable, facts, children }: BookHeadingProps) {
  const styles = useStyles();
  // Nearly every Arabic subject begins with the article.
  const [initial = ''] = book.subject.replace(/^ال(?=.)/, '').toUpperCase();
  return (
    <View style={styles.heading}>
      <View aria-hidden style={[styles.cover, readable && styles.inked]}>
        <Text variant="title" color={readable ? 'onAccent' : 'accent'} allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="book" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={3}>
          {facts}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  cover: {
    width: 38,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.xs,
    borderStartWidth: space.xs,
    borderColor: colors.pressed,
    backgroundColor: colors.accentWash,
  },
  inked: { backgroundColor: colors.accent },
  words: { flex: 1, marginStart: space.xs },
}));
