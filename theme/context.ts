import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DAY, NIGHT, type Colors } from './colors';

export interface Theme {
  night: boolean;
  colors: Colors;
}

export const THEMES: Record<'day' | 'night', Theme> = {
  day: { night: false, colors: DAY },
  night: { night: true, colors: NIGHT },
};

export const ThemeContext = createContext(THEMES.day);

export const useColors = (): Colors => useContext(ThemeContext).colors;

/** Builds a style sheet for each palette once, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = new Map<Colors, T>();
  const sheetFor = (colors: Colors) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
