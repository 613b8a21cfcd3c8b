import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import { catalogOf } from '@/features/catalog';
import { useMissingBooks, useReadyBooks } from '@/features/downloads';
import type { GradeId } from '@/lib/grades';
import { useServices } from '@/lib/services';
import { arrangeShelf, type ShelfBook } from '../lib/shelf';

export function useShelf(gradeId: GradeId | null): ShelfBook[] {
  const catalog = catalogOf(useServices());
  const listed = useSelector(() => catalog.ofGrade(gradeId));
  const ready = useReadyBooks(gradeId);
  const missing = useMissingBooks(gradeId);
  return useMemo(() => arrangeShelf(ready, missing, listed), [ready, missing, listed]);
}
