import { StyleSheet } from 'react-native';
import { radius, size, type ColorName } from '@/theme';
import { useFill, type Tone } from './fills';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  /** Overrides the tone's ink, for a plain button on a solid ground. */
  color?: ColorName;
  mirrored?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'plain',
  color,
  mirrored,
  style,
  ...rest
}: IconButtonProps) {
  const { ink, surface } = useFill(tone);
  return (
    <Tap aria-label={label} style={[styles.circle, surface, style]} {...rest}>
      <Icon name={icon} color={color ?? ink} mirrored={mirrored} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
