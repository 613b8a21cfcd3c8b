import { useTranslation } from 'react-i18next';
import { i18n } from './instance';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
type Stem<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
type ArabicKey<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? `${Base}_${PluralForm}` : Key;

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/**
 * Registers a feature's strings. The types demand an Arabic text for each English one, and all six
 * Arabic forms of each plural. `useText` is for components and `text` for code outside them.
 */
export function defineStrings<Key extends string>(
  namespace: string,
  en: Record<Key, string>,
  ar: Record<ArabicKey<NoInfer<Key>>, string>,
) {
  i18n.addResourceBundle('en', namespace, en);
  i18n.addResourceBundle('ar', namespace, ar);
  return {
    text: i18n.getFixedT(null, namespace) as Translate<Stem<Key>>,
    useText: () => useTranslation(namespace).t as Translate<Stem<Key>>,
  };
}
