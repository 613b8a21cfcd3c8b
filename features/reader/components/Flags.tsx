import type { ReadyBook } from '@/features/downloads';
import { useInkedPages } from '@/features/ink';
import { useNoteCounts } from '@/features/notes';
import { Button } from '@/shared';
import { useText } from '../strings';
import type { SheetName } from './Sheets';

interface FlagsProps {
  book: ReadyBook;
  page: number;
  onOpen(sheet: SheetName): void;
}

/** Points to the page's notes, and to ink whose pages a new edition dropped. */
export function Flags({ book, page, onOpen }: FlagsProps) {
  const t = useText();
  const count = useNoteCounts(book.bookId).get(page) ?? 0;
  const orphaned = useInkedPages(book.bookId).some((inked) => inked > book.pageCount);
  return (
    <>
      {orphaned && (
        <Button
          compact
          tone="warning"
          icon="alert-triangle"
          label={t('orphanedMarks')}
          onPress={() => onOpen('myPages')}
        />
      )}
      {count > 0 && (
        <Button
          compact
          tone="accent"
          icon="file-text"
          label={t('notes', { count })}
          onPress={() => onOpen('notes')}
        />
      )}
    </>
  );
}
