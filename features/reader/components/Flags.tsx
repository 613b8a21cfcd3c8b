import { StyleSheet } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { useInkedPages } from '@/features/ink';
import { useNoteCounts } from '@/features/notes';
import { useCommonText } from '@/lib/i18n';
import { Button } from '@/shared';
import { space } from '@/theme';
import { useText } from '../strings';

interface FlagProps {
  book: ReadyBook;
  onPress(): void;
}

/** Shows on a page that has notes. */
export function NotesFlag({ book, page, onPress }: FlagProps & { page: number }) {
  const common = useCommonText();
  const count = useNoteCounts(book.bookId).get(page);
  if (!count) return null;
  return (
    <Button
      compact
      tone="accent"
      icon="file-text"
      label={String(count)}
      aria-label={`${common('notes')}: ${count}`}
      onPress={onPress}
      style={styles.tight}
    />
  );
}

/** Shows while the book has ink on pages that a new edition dropped. */
export function OrphansFlag({ book, onPress }: FlagProps) {
  const t = useText();
  const orphaned = useInkedPages(book.bookId).some((page) => page > book.pageCount);
  if (!orphaned) return null;
  return (
    <Button
      compact
      tone="warning"
      icon="alert-triangle"
      label={t('orphanedMarks')}
      onPress={onPress}
      style={styles.tight}
    />
  );
}

const styles = StyleSheet.create({ tight: { gap: space.xs, paddingHorizontal: space.md } });
