import * as v from 'valibot';
import { CatalogBookSchema, type CatalogBook } from '@/features/catalog';
import { STORAGE_ROOTS, type FileRef } from '@/lib/services';
import { folderOf, type Place } from './paths';
import { PROBLEMS } from './problems';

export const DOWNLOAD_STATES = [
  'not_downloaded',
  'queued',
  'downloading',
  'paused',
  'extracting',
  'ready',
  'failed',
  'corrupt',
] as const;
export type DownloadState = (typeof DOWNLOAD_STATES)[number];

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const root = v.picklist(STORAGE_ROOTS);
const time = v.nullable(v.pipe(v.string(), v.isoTimestamp()));

/** A PDF that passed its checks. Its size and hash are the catalog's unless it came out of an archive. */
export const ManifestSchema = v.object({
  source: CatalogBookSchema,
  pageCount: v.pipe(count, v.minValue(1)),
  size: count,
  /** Null for a moment after unpacking: the archive's checksums vouch for the PDF, so no one waits for this. */
  sha256: v.nullable(v.string()),
});
export type Manifest = v.InferOutput<typeof ManifestSchema>;

const CopySchema = v.object({ ...ManifestSchema.entries, root, modifiedAt: v.number() });
export type Copy = v.InferOutput<typeof CopySchema>;

export const LocalBookSchema = v.object({
  bookId: v.string(),
  edition: v.string(),
  state: v.picklist(DOWNLOAD_STATES),
  /** As of the last stop. The partial file on disk has the last word. */
  bytesDone: count,
  archivePath: v.nullable(v.string()),
  pdfPath: v.nullable(v.string()),
  /** Where the download is written or, once ready, where the first copy lies. */
  storageRoot: root,
  lastPage: count,
  downloadedAt: time,
  error: v.nullable(v.picklist(PROBLEMS)),
  httpStatus: v.nullable(count),
  neededBytes: v.nullable(count),
  lastReadAt: time,
  /** The catalog's record of the edition last asked for. */
  source: CatalogBookSchema,
  /** Place in the queue, lowest first. */
  order: v.number(),
  /** How often this download has begun again by itself. */
  restarts: count,
  /** The installed edition, at most once for each volume, internal first. It stays during an update. */
  copies: v.array(CopySchema),
  /** The only copy failed a check, and is kept until the student deletes or replaces it. */
  damaged: v.boolean(),
  /** Folders of copies given up but not yet deleted, as when their card is out. */
  trash: v.array(v.object({ root, path: v.string() })),
});
export type LocalBook = v.InferOutput<typeof LocalBookSchema>;

export const NO_PROBLEM = { error: null, httpStatus: null, neededBytes: null } as const;

export function blankBook(source: CatalogBook): LocalBook {
  return {
    ...NO_PROBLEM,
    bookId: source.id,
    edition: source.edition,
    state: 'not_downloaded',
    bytesDone: 0,
    archivePath: null,
    pdfPath: null,
    storageRoot: 'internal',
    lastPage: 1,
    downloadedAt: null,
    lastReadAt: null,
    source,
    order: 0,
    restarts: 0,
    copies: [],
    damaged: false,
    trash: [],
  };
}

/** A download or an update was asked for, and has neither finished nor been cancelled. */
export const isPending = (book: LocalBook): boolean =>
  book.state !== 'not_downloaded' && book.state !== 'ready' && !book.damaged;

export const goodCopies = (book: LocalBook | undefined): readonly Copy[] =>
  book && !book.damaged ? book.copies : [];

export const downloadPlace = (book: LocalBook): Place => ({ source: book.source, root: book.storageRoot });

export const downloadFolders = (book: LocalBook): FileRef[] =>
  isPending(book) ? [folderOf(downloadPlace(book))] : [];

export const heldFolders = (book: LocalBook): FileRef[] => [
  ...book.copies.map(folderOf),
  ...downloadFolders(book),
];
