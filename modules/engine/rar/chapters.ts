import type { FileHeader } from 'node-unrar-js';
import { FlawError } from '../worker/flaw';

const MAX_BOOK_BYTES = 2 * 1024 ** 3;

/** What macOS adds beside each file that it archives. */
const JUNK = /(^|[\\/])(__MACOSX[\\/]|\._[^\\/]*$)/;

export function isChapter({ name, flags, unpSize, packSize, unpVer }: FileHeader): boolean {
  // RAR5 stores a link, or a second copy of a member, as a header with no data.
  const isReference = packSize === 0 && unpVer === '5.0';
  return /\.pdf$/i.test(name) && !JUNK.test(name) && !flags.directory && unpSize > 0 && !isReference;
}

export const sizeOf = (members: FileHeader[]) => members.reduce((sum, { unpSize }) => sum + unpSize, 0);

/** The members that make up the book, in the archive's order. */
export function chaptersOf(members: FileHeader[]): FileHeader[] {
  const chapters = members.filter(isChapter);
  const needed = chapters.length > 0 ? chapters : members;
  if (needed.some(({ flags }) => flags.encrypted)) throw new FlawError('archive_password');
  if (chapters.length === 0) throw new FlawError('archive_no_pdf');

  // In a solid archive, the other members must be unpacked too, if only to be dropped.
  const otherBytes = members.some(({ flags }) => flags.solid) ? sizeOf(members) - sizeOf(chapters) : 0;
  if (Math.max(sizeOf(chapters), otherBytes) > MAX_BOOK_BYTES) throw new FlawError('archive_too_large');
  return chapters;
}

const stemOf = (name: string) => name.slice(0, -'.pdf'.length);

export const titleOf = (name: string) => stemOf(name).replace(/^.*[\\/]/, '');

/** Numeric collation compares digits of any script by value, so "٢" comes before "10". */
export function inNaturalOrder<T extends { name: string }>(items: T[]): T[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  return [...items].sort((a, b) => compare(stemOf(a.name), stemOf(b.name)));
}
