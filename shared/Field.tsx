import { useState } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '@/theme';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FieldProps extends InputProps {
  label: string;
  /** Shown at the end of the label's line, such as "12/80". */
  counter?: string;
  error?: string;
}

export function Field({ label, counter, error, style, ...rest }: FieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.caption}>
        <Text variant="label" color="muted" style={styles.label}>
          {label}
        </Text>
        {counter && (
          <Text variant="caption" color={error ? 'danger' : 'muted'}>
            {counter}
          </Text>
        )}
      </View>
      <Input
        aria-label={label}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        style={[styles.input, focused && styles.focused, !!error && styles.invalid, style]}
        {...rest}
      />
      {error && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  input: {
    minHeight: size.target,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
