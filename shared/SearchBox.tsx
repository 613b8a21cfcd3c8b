import { useState } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/lib/i18n';
import { radius, size, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export function SearchBox(props: InputProps & { placeholder: string }) {
  const t = useCommonText();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, focused && styles.focused]}>
      <Icon name="search" size={18} color="muted" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={1.5}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="x" color="muted" label={t('clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, minHeight: size.target + 2 },
}));
