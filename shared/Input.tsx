import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { directionOf, useIsRtl } from '@/lib/i18n';
import { useColors } from '@/theme';

export interface InputProps extends TextInputProps {
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

/** A bare text input that runs in the direction of what is typed. Its frame shows the focus. */
export function Input({ style, ...rest }: InputProps) {
  const colors = useColors();
  const rtl = useIsRtl();
  const writingDirection = directionOf(rest.value) ?? (rtl ? 'rtl' : 'ltr');
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text, writingDirection }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
