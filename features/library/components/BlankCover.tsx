import { View } from 'react-native';
import { Icon, useFill } from '@/shared';
import { radius, themedStyles, useColors } from '@/theme';

/** An exercise book with a cloth spine and a label, in place of a first page that is not at hand. */
export function BlankCover({ width, missing }: { width: number; missing: boolean }) {
  const styles = useStyles();
  const { ink, surface } = useFill(missing ? 'neutral' : 'accent');
  const backgroundColor = useColors()[ink];
  return (
    <View style={[styles.book, surface]}>
      <View style={[styles.spine, { backgroundColor }]} />
      <View style={styles.label}>
        <Icon name={missing ? 'hard-drive' : 'book-open'} size={Math.round(width / 6)} color={ink} />
        <View style={styles.lines} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  book: { position: 'absolute', inset: 0, flexDirection: 'row' },
  spine: { width: '9%', opacity: 0.28 },
  label: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    width: '61%',
    height: '40%',
    marginTop: '28%',
    marginStart: '15%',
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  lines: { width: '70%', height: '14%', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
}));
