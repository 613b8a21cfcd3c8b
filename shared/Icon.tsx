import Feather from '@expo/vector-icons/Feather';
import { StyleSheet } from 'react-native';
import { useIsRtl } from '@/lib/i18n';
import { useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Flips in Arabic: for icons that point along the line of reading. */
  mirrored?: boolean;
}

export function Icon({ name, size = 20, color = 'text', mirrored = false }: IconProps) {
  const colors = useColors();
  const flipped = useIsRtl() && mirrored;
  return (
    <Feather name={name} size={size} color={colors[color]} style={flipped && styles.flipped} aria-hidden />
  );
}

const styles = StyleSheet.create({ flipped: { transform: [{ scaleX: -1 }] } });
