import { View } from 'react-native';
import { formatBytes, formatGrade, joinFacts } from '@/lib/i18n';
import { Icon, TapCard, Text } from '@/shared';
import { radius, space, themedStyles } from '@/theme';
import type { StoredBook } from '../lib';
import { useVolumeText } from '../strings/volumes';

interface BookChoiceProps {
  book: StoredBook;
  chosen: boolean;
  onToggle(): void;
}

export function BookChoice({ book, chosen, onToggle }: BookChoiceProps) {
  const t = useVolumeText();
  const styles = useStyles();
  return (
    <TapCard
      role="checkbox"
      aria-checked={chosen}
      onPress={onToggle}
      style={[styles.row, chosen && styles.chosen]}
    >
      <View style={[styles.box, chosen && [styles.chosen, styles.ticked]]}>
        {chosen && <Icon name="check" size={16} color="onAccent" />}
      </View>
      <View style={styles.words}>
        <Text variant="book" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="small" color="muted">
          {joinFacts(
            formatGrade(book.gradeId),
            formatBytes(book.bytes),
            book.roots.length > 1 && t('onBoth'),
          )}
        </Text>
      </View>
    </TapCard>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    paddingVertical: space.md,
  },
  box: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.edge,
  },
  chosen: { borderColor: colors.accent },
  ticked: { backgroundColor: colors.accent },
  words: { flex: 1 },
}));
