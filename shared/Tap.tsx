import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useColors } from '@/theme';

export interface TapProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed. It shows the press inside its own rounded shape. */
export function Tap({ children, style, ...rest }: TapProps) {
  const { pressed } = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      // Before Android 9, Paper's own ripple goes into the background and hides the fill.
      background={{ color: pressed, foreground: true }}
      style={[styles.tap, style, rest.disabled && styles.disabled]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Android draws no children in a clipped view whose border width has been taken away, so it always has one.
  tap: { borderWidth: 0 },
  disabled: { opacity: 0.4 },
});
