import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { directionOf, hasArabic, useIsRtl, withoutIsolates } from '@/lib/i18n';
import { typeScales, useColors, type ColorName, type TypeRole } from '@/theme';

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TypeRole;
  color?: ColorName;
  /** `start` and `end` follow the interface; `natural` follows the text, for paragraphs users wrote. */
  align?: 'start' | 'center' | 'end' | 'natural';
  /** The plain text, when the children are elements. It decides script and direction. */
  plain?: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  plain,
  style,
  ...rest
}: TextProps) {
  const colors = useColors();
  const rtl = useIsRtl();
  const content = plain ?? (typeof rest.children === 'string' ? rest.children : null);
  const arabic = content === null ? rtl : hasArabic(content);
  const writingDirection = directionOf(withoutIsolates(content ?? '')) ?? (rtl ? 'rtl' : 'ltr');
  const atEnd = align === 'natural' ? (writingDirection === 'rtl') !== rtl : align === 'end';
  // Phones swap left and right inside a right-to-left layout; browsers do not.
  const onRight = Platform.OS === 'web' && rtl ? !atEnd : atEnd;
  const textAlign = align === 'center' ? 'center' : onRight ? 'right' : 'left';
  const type = typeScales[arabic ? 'arabic' : 'latin'][variant];

  return (
    <NativeText {...rest} style={[type, { color: colors[color], textAlign, writingDirection }, style]} />
  );
}
