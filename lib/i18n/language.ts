import { createContext, useContext } from 'react';
import type { Language } from './instance';

/** Every text and icon asks for the language, and a context costs far less than `useTranslation`. */
export const LanguageContext = createContext<Language>('en');

export const useLanguage = (): Language => useContext(LanguageContext);

export const useIsRtl = (): boolean => useLanguage() === 'ar';
