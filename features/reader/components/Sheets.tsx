import { useState } from 'react';
import type { ReadyBook } from '@/features/downloads';
import { OrphanSheet } from '@/features/ink';
import { PageNotes } from '@/features/notes';
import { BookSearchSheet } from '@/features/search';
import { LinkedSimulationsSheet } from '@/features/simulations';
import type { OutlineEntry } from '@/lib/services';
import type { Scene } from '../lib/zoom';
import { ContentsSheet } from './ContentsSheet';
import { GoToPageSheet } from './GoToPageSheet';

export type SheetName = 'goToPage' | 'contents' | 'myPages' | 'search' | 'addNote' | 'notes' | 'simulations';

interface SheetsProps {
  name: SheetName;
  book: ReadyBook;
  scene: Scene;
  outline: readonly OutlineEntry[] | null;
  find?: string;
  goTo(page: number, find?: string): void;
  onClose(): void;
}

export function Sheets({ name, book, scene: { page, paper }, outline, find, goTo, onClose }: SheetsProps) {
  const [orphan, setOrphan] = useState<number | null>(null);
  const shared = { book, page, onClose };

  function pick(picked: number, phrase?: string) {
    if (picked > book.pageCount) return setOrphan(picked);
    goTo(picked, phrase);
    onClose();
  }

  switch (name) {
    case 'goToPage':
      return <GoToPageSheet {...shared} pageCount={book.pageCount} onPick={pick} />;
    case 'contents':
    case 'myPages':
      return (
        <>
          <ContentsSheet {...shared} outline={outline} firstTab={name} onPick={pick} />
          {orphan !== null && (
            <OrphanSheet
              bookId={book.bookId}
              page={orphan}
              pageSize={paper}
              onClose={() => setOrphan(null)}
            />
          )}
        </>
      );
    case 'search':
      return (
        <BookSearchSheet
          book={book}
          find={find}
          onPick={(hit) => pick(hit.page, hit.find)}
          onClose={onClose}
        />
      );
    case 'addNote':
    case 'notes':
      return <PageNotes {...shared} mode={name === 'addNote' ? 'add' : 'list'} />;
    case 'simulations':
      return <LinkedSimulationsSheet {...shared} />;
  }
}
