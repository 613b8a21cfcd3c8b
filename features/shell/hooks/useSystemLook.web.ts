import { useEffect } from 'react';
import { commonText, type Language } from '@/lib/i18n';
import type { Theme } from '@/theme';

/** Carries the chosen look and language to what the browser draws: the tab, scroll bars and pickers. */
export function useSystemLook({ colors, night }: Theme, language: Language): void {
  useEffect(() => {
    const page = document.documentElement;
    document.title = commonText('appName');
    page.lang = language;
    page.dir = language === 'ar' ? 'rtl' : 'ltr';
    page.style.colorScheme = night ? 'dark' : 'light';
    page.style.backgroundColor = colors.canvas;
  }, [colors, language, night]);
}
