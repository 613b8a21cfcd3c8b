import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '@/theme';
import type { Tool } from '../lib/stroke';

interface ToolIconProps {
  tool: Tool;
  color: ColorName;
  /** The colour of the tip; that of the outline by default. */
  ink?: string;
}

/** Feather has no highlighter or eraser, so the three tools are drawn alike, in its line weight. */
export function ToolIcon({ tool, color, ink }: ToolIconProps) {
  const line = useColors()[color];
  return (
    <View style={styles.icon}>
      <View style={[styles.barrel, BARRELS[tool], { borderColor: line }]} />
      <View style={[TIPS[tool], { backgroundColor: ink ?? line }]} />
    </View>
  );
}

const rounded = (radius: number) => ({ borderBottomStartRadius: radius, borderBottomEndRadius: radius });

const BARRELS = StyleSheet.create({
  pen: { width: 7, height: 18, ...rounded(3.5) },
  highlighter: { width: 11, height: 16, ...rounded(4) },
  eraser: { width: 12, height: 13, ...rounded(0) },
});

const TIPS = StyleSheet.create({
  pen: { width: 3, height: 6, ...rounded(1.5) },
  highlighter: { width: 7, height: 7, ...rounded(1) },
  eraser: { width: 12, height: 7, ...rounded(3) },
});

const styles = StyleSheet.create({
  icon: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '45deg' }],
  },
  barrel: { borderWidth: 1.7, borderRadius: 2.5 },
});
