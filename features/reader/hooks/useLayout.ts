import { useEffect, useEffectEvent, useState } from 'react';
import { booksOf, type ReadyBook } from '@/features/downloads';
import type { Size } from '@/lib/geometry';
import { useServices, type PdfLayout, type Services } from '@/lib/services';
import { withNeighbours } from '../lib/pages';

const LAYOUT_FILE = 'layout.json';
const NO_LAYOUT: PdfLayout = { pageSizes: [], outline: [] };

async function loadLayout(services: Services, bookId: string, onAbsent: () => void): Promise<PdfLayout> {
  const books = booksOf(services);
  const kept = await books.findDerived(bookId, LAYOUT_FILE);
  if (!kept) onAbsent();
  const make = async ({ pdf }: ReadyBook) => JSON.stringify(await services.pdf.layout(pdf));
  return JSON.parse(await services.files.readText(kept ?? (await books.derive(bookId, LAYOUT_FILE, make))));
}

/**
 * The book's page sizes and outline, worked out once and kept beside it. While that is under way, the
 * pages in view are measured one by one, so a long book opens as fast as a short one.
 */
export function useLayout(
  { bookId, pdf, pageCount }: ReadyBook,
  page: number,
  onError: (page: number) => void,
) {
  const services = useServices();
  const [layout, setLayout] = useState<PdfLayout | null>(null);
  const [absent, setAbsent] = useState(false);
  const [measured, setMeasured] = useState<Record<number, Size>>({});
  const fail = useEffectEvent(onError);

  useEffect(() => {
    loadLayout(services, bookId, () => setAbsent(true)).then(setLayout, () => setLayout(NO_LAYOUT));
  }, [services, bookId]);

  const measuring = layout ? layout === NO_LAYOUT : absent;
  useEffect(() => {
    if (!measuring) return;
    for (const wanted of new Set([1, page, ...withNeighbours(page, pageCount)])) {
      services.pdf.pageSize(pdf, wanted).then(
        (size) => setMeasured((sizes) => (sizes[wanted] ? sizes : { ...sizes, [wanted]: size })),
        () => fail(wanted),
      );
    }
  }, [services, measuring, pdf, page, pageCount]);

  return {
    /** Null until known. */
    outline: layout?.outline ?? null,
    sizeOf: (wanted: number): Size | undefined => layout?.pageSizes[wanted - 1] ?? measured[wanted],
  };
}

export type Layout = ReturnType<typeof useLayout>;
