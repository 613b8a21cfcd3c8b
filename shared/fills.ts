import type { ViewStyle } from 'react-native';
import { useColors, type ColorName } from '@/theme';

interface Fill {
  ink: ColorName;
  ground?: ColorName;
  border?: ColorName;
}

const FILLS = {
  solid: { ground: 'solid', ink: 'onSolid' },
  card: { ground: 'card', ink: 'text', border: 'line' },
  soft: { ground: 'well', ink: 'text' },
  plain: { ink: 'text' },
  neutral: { ground: 'well', ink: 'muted' },
  accent: { ground: 'accentWash', ink: 'accent' },
  success: { ground: 'successWash', ink: 'success' },
  warning: { ground: 'warningWash', ink: 'warning' },
  danger: { ground: 'dangerWash', ink: 'danger' },
} satisfies Record<string, Fill>;

/** A ground with the ink that reads on it. */
export type Tone = keyof typeof FILLS;

export function useFill(tone: Tone): { ink: ColorName; surface: ViewStyle } {
  const colors = useColors();
  const { ink, ground, border }: Fill = FILLS[tone];
  return {
    ink,
    surface: {
      backgroundColor: ground && colors[ground],
      ...(border && { borderWidth: 1, borderColor: colors[border] }),
    },
  };
}
