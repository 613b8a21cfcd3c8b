import { View } from 'react-native';
import { size, space, themedStyles } from '@/theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tab` switches what the screen shows; `radio` picks a setting. */
  kind?: 'tab' | 'radio';
}

export function Segments<Value extends string>(props: SegmentsProps<Value>) {
  const { label, options, value, onChange, kind = 'radio' } = props;
  const styles = useStyles();
  return (
    <View role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role={kind}
            {...(kind === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? 'onSolid' : 'muted'} align="center">
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const INSET = 2;

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: INSET,
    borderRadius: size.target / 2 + INSET,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: size.target / 2,
  },
  chosen: { backgroundColor: colors.solid },
}));
