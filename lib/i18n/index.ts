export { commonText, useCommonText } from './common';
export { defineStrings, type Translate } from './defineStrings';
export { directionOf, hasArabic, withoutIsolates } from './direction';
export { formatBytes, formatClock, formatDate, formatGrade, joinFacts, MB } from './format';
export { currentLanguage, i18n, useIsRtl, useLanguage, type Language } from './instance';
