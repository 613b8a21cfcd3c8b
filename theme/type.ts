import type { TextStyle } from 'react-native';

export const SERIF = 'Lora_600SemiBold';

const LATIN = {
  display: { fontFamily: SERIF, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: SERIF, fontSize: 22, lineHeight: 29 },
  book: { fontFamily: SERIF, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TypeRole = keyof typeof LATIN;
export type TypeScale = Record<TypeRole, TextStyle>;

/** Lora has no Arabic. Arabic needs taller lines, and letter spacing would break its joins. */
const ARABIC: TypeScale = {
  display: { fontSize: 30, lineHeight: 46, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 34, fontWeight: '700' },
  book: { fontSize: 16, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 27 },
  strong: { fontSize: 16, lineHeight: 26, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 23 },
  caption: { fontSize: 12, lineHeight: 19, fontWeight: '500' },
  overline: { fontSize: 13, lineHeight: 20, fontWeight: '600' },
};

export const typeScales: Record<'latin' | 'arabic', TypeScale> = { latin: LATIN, arabic: ARABIC };
