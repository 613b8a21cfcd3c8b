import { View } from 'react-native';
import { Tap, Text } from '@/shared';
import { radius, size, space, themedStyles } from '@/theme';
import { useText } from '../strings';

/** A switch whose label is part of its target. */
export function InsideToggle({ on, onChange }: { on: boolean; onChange(on: boolean): void }) {
  const t = useText();
  const styles = useStyles();
  return (
    <Tap
      testID="search-inside"
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
      <Text variant="label" color={on ? 'text' : 'muted'} style={styles.label}>
        {t('inside')}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  track: {
    flexDirection: 'row',
    width: 36,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
  },
  trackOn: { justifyContent: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 16, height: 16, borderRadius: radius.pill, backgroundColor: colors.card },
  label: { flexShrink: 1 },
}));
