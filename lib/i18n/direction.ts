const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3\uFB50-\uFDFF\uFE70-\uFEFC]/;
const LATIN_LETTER = /[A-Za-z\u00C0-\u024F]/;

export const hasArabic = (text: string): boolean => ARABIC_LETTER.test(text);

/** The direction of a text's first letter; null when it has none. */
export function directionOf(text: string): 'ltr' | 'rtl' | null {
  const arabic = text.search(ARABIC_LETTER);
  const latin = text.search(LATIN_LETTER);
  if (arabic < 0) return latin < 0 ? null : 'ltr';
  return latin >= 0 && latin < arabic ? 'ltr' : 'rtl';
}

/** Keeps a text of the other direction from reordering the sentence around it. */
export function isolate(text: string, inRtl: boolean): string {
  return (inRtl ? LATIN_LETTER : ARABIC_LETTER).test(text) ? `\u2068${text}\u2069` : text;
}

export const withoutIsolates = (text: string): string => text.replace(/\u2068[^\u2068\u2069]*\u2069/g, '');
