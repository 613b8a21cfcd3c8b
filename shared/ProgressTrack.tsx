import { View } from 'react-native';
import { radius, themedStyles, useColors, type ColorName } from '@/theme';

interface ProgressTrackProps {
  /** 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressTrack({ value, label, color = 'accent', height = 4 }: ProgressTrackProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.min(100, Math.max(0, value * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  fill: { borderRadius: radius.pill },
}));
