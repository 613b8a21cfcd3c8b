import { StyleSheet } from 'react-native';
import { radius, size, space } from '@/theme';
import { useFill, type Tone } from './fills';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  compact?: boolean;
  busy?: boolean;
}

/** A pill. Its label wraps, so that large text and long Arabic labels stay whole. */
export function Button({
  label,
  icon,
  tone = 'solid',
  compact,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { ink, surface } = useFill(tone);
  return (
    <Tap
      aria-label={label}
      disabled={disabled || busy}
      style={[styles.pill, compact && styles.compact, surface, style]}
      {...rest}
    >
      {busy ? <Spinner size={16} color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: 50,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    // Round ends would cut into a label of two lines.
    borderRadius: radius.sheet + space.sm,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
