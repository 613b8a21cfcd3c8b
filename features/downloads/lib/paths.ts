import type { CatalogBook } from '@/features/catalog';
import type { FileRef, StorageRoot } from '@/lib/services';

export const BOOKS_FOLDER = 'books';

/** What one edition's folder holds. All that is temporary lies under `work`. */
export const FILES = {
  pdf: 'book.pdf',
  manifest: 'book.json',
  derived: 'derived',
  work: 'work',
  partial: 'work/download.part',
  unpacked: 'work/unpacked',
  draft: 'work/draft.part',
} as const;

/** One edition of a book on one volume. */
export interface Place {
  source: CatalogBook;
  root: StorageRoot;
}

/** 64-bit FNV-1a. */
function fingerprint(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (let index = 0; index < text.length; index++) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(text.charCodeAt(index))) * 0x100000001b3n);
  }
  return hash.toString(16).padStart(16, '0');
}

const paths = new WeakMap<CatalogBook, string>();

/** Named in lower-case hex alone, so that no id steers a path and no two editions share a file. */
export function folderOf({ source, root }: Place): FileRef {
  const path = paths.get(source) ?? `${BOOKS_FOLDER}/${fingerprint(source.id)}-${source.sha256.slice(0, 16)}`;
  paths.set(source, path);
  return { root, path };
}

export const isEditionFolder = (name: string): boolean => /^[\da-f]{16}-[\da-f]{16}$/.test(name);

export const inside = ({ root, path }: FileRef, name: string): FileRef => ({ root, path: `${path}/${name}` });

export const fileOf = (place: Place, file: keyof typeof FILES): FileRef =>
  inside(folderOf(place), FILES[file]);

export const keyOf = ({ root, path }: FileRef): string => `${root}:${path}`;

export const isAmong = (files: readonly FileRef[], { root, path }: FileRef): boolean =>
  files.some((file) => file.root === root && file.path === path);
