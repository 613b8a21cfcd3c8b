import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './context';

/** Paper's theme, filled from the app's tokens. */
export function paperTheme({ colors, night }: Theme): MD3Theme {
  const base = night ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentWash,
      onPrimaryContainer: colors.accent,
      background: colors.canvas,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.well,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.solid,
      inverseOnSurface: colors.onSolid,
      inversePrimary: colors.onSolid,
      outline: colors.edge,
      outlineVariant: colors.line,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}
