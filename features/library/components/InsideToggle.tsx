import { StyleSheet } from 'react-native';
import { Tap, Text, Toggle } from '@/shared';
import { radius, size, space } from '@/theme';
import { useText } from '../strings';

export function InsideToggle({ on, onChange }: { on: boolean; onChange(on: boolean): void }) {
  const t = useText();
  return (
    <Tap
      testID="search-inside"
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Toggle on={on} />
      <Text variant="label" color={on ? 'text' : 'muted'} maxFontSizeMultiplier={1.5} style={styles.label}>
        {t('inside')}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
