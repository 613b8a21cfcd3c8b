export const FILE_FLAWS = [
  'pdf_damaged',
  'pdf_password',
  'not_an_archive',
  'archive_damaged',
  'archive_password',
  'archive_split',
  'archive_unsupported',
  'archive_no_pdf',
  'archive_too_large',
  'archive_too_many_members',
] as const;
export type FileFlaw = (typeof FILE_FLAWS)[number];

/**
 * The file itself is at fault. Any other error from the extractor or the PDF engine (a dead engine,
 * a full disk, a card taken out) says nothing about the file, and the work can be tried again.
 */
export class BadFileError extends Error {
  override readonly name = 'BadFileError';
  constructor(readonly flaw: FileFlaw) {
    super(flaw);
  }
}
