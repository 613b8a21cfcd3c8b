import type { ReadyBook } from '@/features/downloads';
import { spellingsOf } from './matches';
import { partsOf, type Pages, type Part } from './textStore';

/** A search stops past this many pages. */
export const MAX_HITS = 500;

/** A page on which the query occurs. */
export interface Hit {
  book: ReadyBook;
  page: number;
  text: string;
}

export interface SearchResult {
  query: string;
  /** `indexing` while the search waits for text to be taken from a PDF. */
  stage: 'reading' | 'indexing' | 'done';
  /** The share of pages searched so far, 0 to 1. */
  progress: number;
  /** In the order of the books, then of their pages. */
  hits: Hit[];
  /** More pages match than `hits` holds. */
  capped: boolean;
  /** Books with no text on any page, such as scans. */
  textless: ReadyBook[];
  /** Books with pages that could not be searched. */
  failed: ReadyBook[];
}

/** What one search has found so far. Parts can be added in any order. */
export function createFindings(books: readonly ReadyBook[], query: string) {
  const spellings = spellingsOf(query);
  const parts = books.flatMap(partsOf);
  const pageTotal = books.reduce((sum, book) => sum + book.pageCount, 0);
  const hitsByPart = new Map<Part, Hit[]>();
  const blankPages = new Map<ReadyBook, number>();
  const failed = new Set<ReadyBook>();
  let pagesSeen = 0;
  let hitCount = 0;

  return {
    parts,
    isFull: () => hitCount > MAX_HITS,
    fail: (part: Part) => void failed.add(part.book),

    add(part: Part, pages: Pages): void {
      const { book, firstPage } = part;
      const hits: Hit[] = [];
      pages.forEach(({ text, folded }, index) => {
        if (folded === '') blankPages.set(book, (blankPages.get(book) ?? 0) + 1);
        if (spellings.some((one) => folded.includes(one))) hits.push({ book, page: firstPage + index, text });
      });
      hitsByPart.set(part, hits);
      hitCount += hits.length;
      pagesSeen += pages.length;
    },

    result: (stage: SearchResult['stage']): SearchResult => ({
      query,
      stage,
      progress: pagesSeen / pageTotal,
      hits: parts.flatMap((part) => hitsByPart.get(part) ?? []).slice(0, MAX_HITS),
      capped: hitCount > MAX_HITS,
      textless: books.filter((book) => blankPages.get(book) === book.pageCount),
      failed: [...failed],
    }),
  };
}
