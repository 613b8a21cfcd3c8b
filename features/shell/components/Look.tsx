import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Platform, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { i18n, LanguageContext } from '@/lib/i18n';
import { useSetting } from '@/lib/settings';
import { paperTheme, ThemeContext, THEMES, type Theme } from '@/theme';
import { useSystemLook } from '../hooks/useSystemLook';

function navigationTheme({ night, colors }: Theme) {
  const base = night ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.canvas } };
}

/** Applies the chosen palette, language and direction. A change needs no restart. */
export function Look({ children }: { children: ReactNode }) {
  const appearance = useSetting('appearance');
  const systemAppearance = useColorScheme() === 'dark' ? 'night' : 'day';
  const theme = THEMES[appearance === 'system' ? systemAppearance : appearance];
  const themes = useMemo(() => ({ paper: paperTheme(theme), navigation: navigationTheme(theme) }), [theme]);

  const chosenLanguage = useSetting('language');
  const systemLanguage = useLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
  const language = chosenLanguage === 'system' ? systemLanguage : chosenLanguage;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useSystemLook(theme, language);

  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const canvas = { flex: 1, backgroundColor: theme.colors.canvas };
  const directed =
    Platform.OS === 'web' ? { dir: direction, style: canvas } : { style: { ...canvas, direction } as const };

  return (
    <GestureHandlerRootView>
      <ThemeContext value={theme}>
        <PaperProvider theme={themes.paper}>
          <ThemeProvider value={themes.navigation}>
            <LocaleProvider direction={direction}>
              <StatusBar style={theme.night ? 'light' : 'dark'} />
              <LanguageContext value={language}>
                <View {...directed}>{children}</View>
              </LanguageContext>
            </LocaleProvider>
          </ThemeProvider>
        </PaperProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
