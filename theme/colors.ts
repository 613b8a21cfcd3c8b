export const DAY = {
  canvas: '#F1EFEA',
  card: '#FFFFFF',
  /** A field, track or tile set into a card or the canvas. */
  well: '#E7E4DD',
  line: '#DCD8CF',
  /** The edge of a control that has no fill. */
  edge: '#8A8479',
  text: '#1D1B18',
  muted: '#5F5A51',
  /** Near-black buttons, the tab bar's pill and the reader's capsule. */
  solid: '#1D1B18',
  onSolid: '#FBFAF7',
  accent: '#2547B8',
  onAccent: '#FFFFFF',
  accentWash: '#E4E9FA',
  success: '#1C663F',
  successWash: '#DFF0E5',
  warning: '#7D4E00',
  warningWash: '#FAECCF',
  danger: '#AD261B',
  dangerWash: '#FBE5E1',
  pressed: 'rgba(128, 122, 110, 0.22)',
  scrim: 'rgba(29, 27, 24, 0.48)',
  /** A book's page, which is white by night too. */
  page: '#FFFFFF',
  /** Behind a video. */
  cinema: '#000000',
};

export type Colors = typeof DAY;
export type ColorName = keyof Colors;

export const NIGHT: Colors = {
  canvas: '#161513',
  card: '#22201D',
  well: '#302D29',
  line: '#38352F',
  edge: '#858075',
  text: '#F2EFE8',
  muted: '#B0AA9E',
  solid: '#F2EFE8',
  onSolid: '#1D1B18',
  accent: '#9FB5FF',
  onAccent: '#111B3D',
  accentWash: '#252D4A',
  success: '#86D3A5',
  successWash: '#1B3427',
  warning: '#EFC06A',
  warningWash: '#3B2F15',
  danger: '#FF9D90',
  dangerWash: '#44211D',
  pressed: 'rgba(150, 144, 132, 0.26)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  page: '#FFFFFF',
  cinema: '#000000',
};
