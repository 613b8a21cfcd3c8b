export type { ColorName } from './colors';
export { ThemeContext, themedStyles, THEMES, useColors, type Theme } from './context';
export { motion, radius, size, space } from './metrics';
export { paperTheme } from './paper';
export { SERIF, typeScales, type TypeRole } from './type';
export { TAG_COLORS } from './tags';
