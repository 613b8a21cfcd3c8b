import { View } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { Icon, openBook, ProgressTrack, TapCard, Text } from '@/shared';
import { radius, size, space, themedStyles } from '@/theme';
import { useText } from '../strings';
import { Cover } from './Cover';

const COVER_WIDTH = 72;

export function ContinueCard({ book }: { book: ReadyBook }) {
  const t = useText();
  const styles = useStyles();
  const place = t('place', { page: book.lastPage, total: book.pageCount });
  return (
    <TapCard testID="continue-reading" onPress={() => openBook(book.bookId)} style={styles.card}>
      <Cover book={book} width={COVER_WIDTH} />
      <View style={styles.words}>
        <Text variant="caption" color="accent">
          {t('continue')}
        </Text>
        <Text variant="book" numberOfLines={2}>
          {book.title}
        </Text>
        <View aria-hidden style={styles.track}>
          <ProgressTrack value={book.lastPage / book.pageCount} label={place} />
        </View>
        <Text variant="caption" color="muted">
          {place}
        </Text>
      </View>
      <View style={styles.go}>
        <Icon name="arrow-right" color="onSolid" mirrored />
      </View>
    </TapCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginBottom: space.xl,
    padding: space.md,
  },
  words: { flex: 1, gap: 2 },
  track: { paddingVertical: space.xs },
  go: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    backgroundColor: colors.solid,
  },
}));
