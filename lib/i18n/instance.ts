// Hermes has no Intl.PluralRules, which Arabic's six plural forms need.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolate } from './direction';

export type Language = 'en' | 'ar';

export const i18n = createInstance();

export const currentLanguage = (): Language => (i18n.language === 'ar' ? 'ar' : 'en');

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: true, escape: (value) => isolate(value, currentLanguage() === 'ar') },
});
