import { Platform, StyleSheet, View } from 'react-native';
import type { Rect } from '@/lib/geometry';
import { THEMES } from '@/theme';

interface TextMarksProps {
  /** Fractions of the page. */
  boxes: readonly Rect[];
  faint?: boolean;
  testID: string;
}

/** Tints parts of a page. It fills the page's box. */
export function TextMarks({ boxes, faint, testID }: TextMarksProps) {
  return (
    <View aria-hidden style={styles.layer}>
      {boxes.map(({ x, y, width, height }, index) => (
        <View
          key={index}
          testID={testID}
          style={[
            styles.mark,
            faint && styles.faint,
            { left: `${x * 100}%`, top: `${y * 100}%`, width: `${width * 100}%`, height: `${height * 100}%` },
          ]}
        />
      ))}
    </View>
  );
}

// A page is not mirrored in Arabic, and is white by night too.
const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    ...Platform.select({ native: { direction: 'ltr' } }),
  },
  mark: { position: 'absolute', borderRadius: 2, opacity: 0.34, backgroundColor: THEMES.day.colors.accent },
  faint: { opacity: 0.14 },
});
