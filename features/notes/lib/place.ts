import { commonText, joinFacts } from '@/lib/i18n';

export const placeOf = (bookTitle: string, page: number): string =>
  joinFacts(commonText('page', { page }), bookTitle);
