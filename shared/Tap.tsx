import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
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
      style={[style, rest.disabled && { opacity: 0.4 }]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
