import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';

/** Floats its children over the foot of the page, side by side where they fit. */
export function Dock(props: ViewProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  const clear = { bottom: bottom + space.md, paddingHorizontal: Math.max(left, right, space.xs - 1) };
  return <View style={[styles.dock, clear]} {...props} />;
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: space.sm,
    columnGap: space.xs,
    pointerEvents: 'box-none',
  },
});
