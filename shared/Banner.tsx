import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '@/theme';
import { useFill, type Tone } from './fills';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps extends ViewProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function Banner({ icon, message, tone = 'warning', action, style, ...rest }: BannerProps) {
  const { ink, surface } = useFill(tone);
  return (
    <View role="status" aria-live="polite" style={[styles.banner, surface, style]} {...rest}>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="small" color={ink} style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: space.md },
});
