import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import type { Language } from '@/lib/i18n';
import { useSetting } from '@/lib/settings';
import type { Theme } from '@/theme';

const SCHEMES = { system: 'unspecified', day: 'light', night: 'dark' } as const;

/** Carries the chosen look to what the system draws: the window, the keyboard and pickers. */
export function useSystemLook({ colors }: Theme, _language: Language): void {
  const appearance = useSetting('appearance');
  useEffect(() => Appearance.setColorScheme(SCHEMES[appearance]), [appearance]);
  useEffect(() => void setBackgroundColorAsync(colors.canvas), [colors]);
}
