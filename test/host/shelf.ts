import type { CatalogBook } from '@/features/catalog';
import { contentOf, joined, sha256Of, type Content, type Source } from './content';
import { makePdf } from './pdf/smallPdf';

/** Fields that are left out get plain values. Size and hash come from the file unless they are given. */
export interface NewBook extends Partial<CatalogBook> {
  id: string;
  /** A three-page PDF by default. */
  file?: Source;
}

interface ShelvedBook {
  record: CatalogBook;
  content: Content;
}

const pathOf = (address: string) => new URL(address, 'http://localhost').pathname;

/** The published books: their catalog records and their files. */
export function createShelf() {
  let books = new Map<string, ShelvedBook>();

  function get(bookId: string): ShelvedBook {
    const book = books.get(bookId);
    if (!book) throw new Error(`No book "${bookId}" is published.`);
    return book;
  }

  function publish({ file, ...fields }: NewBook): CatalogBook {
    const { id, format = 'pdf' } = fields;
    const content = contentOf(file ?? makePdf());
    const record: CatalogBook = {
      gradeId: '5',
      subject: 'Math',
      title: id,
      edition: '2024',
      language: 'en',
      fileUrl: `books/${encodeURIComponent(id)}.${format}`,
      format,
      sizeBytes: content.size,
      sha256: fields.sha256 ?? sha256Of(content),
      isNew: false,
      ttsEnabled: false,
      simulationIds: [],
      ...fields,
    };
    books.set(id, { record, content });
    return record;
  }

  return {
    publish,
    /** The next edition: the same pages in a file with another size and hash. */
    revise(bookId: string, changes: Partial<NewBook> = {}): CatalogBook {
      const { record, content } = get(bookId);
      const { sizeBytes, sha256, ...kept } = record;
      const edition = String(Number(record.edition) + 1);
      // Readers of PDF and of RAR both ignore a short tail.
      const file = joined([content, Buffer.from(`%${edition}\n%%EOF\n`)]);
      return publish({ ...kept, edition, file, ...changes });
    },
    /** Returns what puts the books back as they are now. */
    checkpoint(): () => void {
      const saved = [...books];
      return () => void (books = new Map(saved));
    },
    withdraw: (bookId: string): void => void books.delete(bookId),
    records: () => [...books.values()].map(({ record }) => record),
    at: (path: string) => [...books.values()].find(({ record }) => pathOf(record.fileUrl) === path),
  };
}
