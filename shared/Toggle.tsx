import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

/** The picture of a switch. The row around it is the control, so its label is part of the target. */
export function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    width: 40,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
  },
  trackOn: { justifyContent: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.card },
}));
