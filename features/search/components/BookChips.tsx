import { ScrollView, StyleSheet } from 'react-native';
import { joinFacts } from '@/lib/i18n';
import { Chip } from '@/shared';
import { space } from '@/theme';
import type { Hit } from '../lib/findings';

interface BookChipsProps {
  hits: readonly Hit[];
  chosen: string | null;
  onChoose(bookId: string | null): void;
}

const MAX_TITLE = 28;
const shortened = (title: string) => (title.length > MAX_TITLE ? `${title.slice(0, MAX_TITLE - 1)}…` : title);

/** Narrows hits to one book, so that a common word in the first book does not bury the others. */
export function BookChips({ hits, chosen, onChoose }: BookChipsProps) {
  const totals = new Map<Hit['book'], number>();
  for (const { book } of hits) totals.set(book, (totals.get(book) ?? 0) + 1);
  if (totals.size < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {[...totals].map(([{ bookId, title }, total]) => (
        <Chip
          key={bookId}
          label={joinFacts(shortened(title), String(total))}
          selected={bookId === chosen}
          onPress={() => onChoose(bookId === chosen ? null : bookId)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm } });
