import * as v from 'valibot';
import { CatalogError, type CatalogReply } from '@/lib/services';
import { isSecureUrl, resolveUrl } from '@/lib/urls';
import { CatalogBookSchema, type CatalogBook } from './catalogBook';

export interface ParsedCatalog {
  books: CatalogBook[];
  /** Records left out as invalid, or as a second book under one id. */
  skipped: number;
}

// Trimming also removes a byte order mark.
const ListSchema = v.pipe(v.string(), v.trim(), v.parseJson(), v.array(v.unknown()));

function parseBook(record: unknown, catalogUrl: string): CatalogBook | null {
  const parsed = v.safeParse(CatalogBookSchema, record, { abortEarly: true });
  if (!parsed.success) return null;
  const fileUrl = resolveUrl(parsed.output.fileUrl, catalogUrl)?.href;
  const usable =
    fileUrl && isSecureUrl(fileUrl, catalogUrl) && v.is(CatalogBookSchema.entries.fileUrl, fileUrl);
  return usable ? { ...parsed.output, fileUrl } : null;
}

/** Throws when the reply is not a list of books, so that it never replaces the saved catalog. */
export function parseCatalog({ url, body }: CatalogReply): ParsedCatalog {
  const list = v.safeParse(ListSchema, body);
  if (!list.success) throw new CatalogError('unreadable');

  const books = new Map<string, CatalogBook>();
  for (const record of list.output) {
    const book = parseBook(record, url);
    if (book && !books.has(book.id)) books.set(book.id, book);
  }
  const skipped = list.output.length - books.size;
  if (books.size === 0 && skipped > 0) throw new CatalogError('unreadable');
  return { books: [...books.values()], skipped };
}
