export { commonText, useCommonText } from './common';
export { defineStrings } from './defineStrings';
export { directionOf, hasArabic, withoutIsolates } from './direction';
export { formatBytes, formatClock, formatDate, formatGrade, joinFacts, MB } from './format';
export { i18n, type Language } from './instance';
export { LanguageContext, useIsRtl, useLanguage } from './language';
