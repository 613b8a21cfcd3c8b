import type { Services } from '@/lib/services';
import { downloadsOf, shelfOf } from '../lib';
import { createSteady } from '../lib/steady';

const steady = createSteady<readonly string[]>();

export const pausedIds = (services: Services): string[] =>
  shelfOf(services)
    .all()
    .filter(({ state }) => state === 'paused')
    .sort((a, b) => a.order - b.order)
    .map(({ bookId }) => bookId);

export function idsOfOtherGrades(services: Services, gradeId: string | null): readonly string[] {
  const own = new Set(downloadsOf(services).idsOfGrade(gradeId));
  const books = shelfOf(services).all();
  const others = books.filter(({ bookId, state }) => state !== 'not_downloaded' && !own.has(bookId));
  return steady('', others.map(({ bookId }) => bookId).sort());
}
