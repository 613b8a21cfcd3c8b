import { View } from 'react-native';
import { Tap, Text } from '@/shared';
import { radius, size, space, themedStyles } from '@/theme';
import { COLOR_TAGS, type Note } from '../lib/note';
import { useText } from '../strings';
import { TagDot } from './TagDot';

interface TagPickerProps {
  value: Note['colorTag'];
  onChange(tag: Note['colorTag']): void;
}

export function TagPicker({ value, onChange }: TagPickerProps) {
  const t = useText();
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <Text variant="label" color="muted">
        {t('tag')}
      </Text>
      <View role="radiogroup" aria-label={t('tag')} style={styles.swatches}>
        {COLOR_TAGS.map((tag) => (
          <Tap
            key={tag}
            role="radio"
            aria-checked={tag === value}
            aria-label={t(tag)}
            onPress={() => onChange(tag)}
            style={[styles.swatch, tag === value && styles.chosen]}
          >
            <TagDot tag={tag} size={32} />
          </Tap>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { gap: space.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  swatch: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { borderWidth: 2, borderColor: colors.text },
}));
