/** The pen's and highlighter's colours. Pages are white by night too, so there is one set. */
export const INKS = {
  black: '#1D1B18',
  blue: '#1A4FE0',
  red: '#E02424',
  green: '#149447',
  yellow: '#FFC800',
  orange: '#F57A0F',
  pink: '#EE4FA0',
  purple: '#8438D6',
} as const;

export type InkColor = keyof typeof INKS;
