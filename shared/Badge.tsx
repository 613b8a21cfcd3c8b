import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/theme';
import { useFill, type Tone } from './fills';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon, style, testID, ...rest }: BadgeProps) {
  const { ink, surface } = useFill(tone);
  return (
    <View style={[styles.badge, surface, style]} {...rest}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="caption" color={ink} style={styles.label} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
