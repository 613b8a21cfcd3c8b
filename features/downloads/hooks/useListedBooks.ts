import { useSelector } from '@legendapp/state/react';
import { useMemo, useState } from 'react';
import { useServices } from '@/lib/services';
import { downloadsOf } from '../lib';

export type Tab = 'all' | 'new';

/** Stands in the list for the heading over the books of other grades. No book has an empty id. */
export const OTHER_GRADES = '';

/** The chosen tab and its rows, in an order that no download changes. */
export function useListedBooks(gradeId: string | null) {
  const downloads = downloadsOf(useServices());
  const gradeIds = useSelector(() => downloads.idsOfGrade(gradeId));
  const newIds = useSelector(() => downloads.newIdsOfGrade(gradeId));
  const otherIds = useSelector(() => downloads.idsOfOtherGrades(gradeId));
  const [tab, setTab] = useState<Tab>('all');

  // A book that has just been updated is no longer new, but keeps its row until the tab is left.
  const [shownAsNew, setShownAsNew] = useState(() => new Set(newIds));
  if (newIds.some((id) => !shownAsNew.has(id))) setShownAsNew(new Set([...shownAsNew, ...newIds]));

  const bookIds = useMemo(
    () => (tab === 'new' ? gradeIds.filter((id) => shownAsNew.has(id)) : gradeIds),
    [tab, gradeIds, shownAsNew],
  );
  const rows = useMemo(
    () => (tab === 'all' && otherIds.length > 0 ? [...bookIds, OTHER_GRADES, ...otherIds] : bookIds),
    [tab, bookIds, otherIds],
  );

  function chooseTab(chosen: Tab): void {
    setShownAsNew(new Set(newIds));
    setTab(chosen);
  }

  return { tab, chooseTab, bookIds, rows, newCount: newIds.length };
}
