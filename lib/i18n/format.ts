import { commonText } from './common';
import { isolate } from './direction';
import { currentLanguage, type Language } from './instance';

/** Sizes are decimal, as in the storage settings of Android and iOS. */
export const MB = 1_000_000;

export function formatBytes(bytes: number): string {
  const rounded = (amount: number) => (amount < 10 ? Math.round(amount * 10) / 10 : Math.round(amount));
  if (bytes >= 999.5 * MB) return commonText('gigabytes', { amount: rounded(bytes / (1000 * MB)) });
  if (bytes > 0.999 * MB) return commonText('megabytes', { amount: rounded(bytes / MB) });
  return commonText('kilobytes', { amount: Math.ceil(bytes / 1000) });
}

/** Minutes and seconds, such as 4:07. */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-u-ca-gregory-nu-latn' };
const dateFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

export function formatDate(date: Date | string): string {
  const language = currentLanguage();
  dateFormats[language] ??= new Intl.DateTimeFormat(DATE_LOCALES[language], {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return dateFormats[language].format(new Date(date));
}

export function formatGrade(gradeId: string): string {
  return gradeId === 'kg' ? commonText('kindergarten') : commonText('grade', { grade: gradeId });
}

/** Short facts on one line, such as "Math · 2024", each keeping its own direction. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  const inRtl = currentLanguage() === 'ar';
  return facts.flatMap((fact) => (fact ? [isolate(fact, inRtl)] : [])).join(' · ');
}
