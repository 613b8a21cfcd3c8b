import { useEffect } from 'react';
import { commonText, useLanguage } from '@/lib/i18n';
import type { Theme } from '@/theme';

/** Carries the chosen look and language to what the browser draws: the tab, scroll bars and pickers. */
export function useSystemLook({ colors, night }: Theme): void {
  const language = useLanguage();
  useEffect(() => {
    const page = document.documentElement;
    document.title = commonText('appName');
    page.lang = language;
    page.dir = language === 'ar' ? 'rtl' : 'ltr';
    page.style.colorScheme = night ? 'dark' : 'light';
    page.style.backgroundColor = colors.canvas;
  }, [colors, language, night]);
}
