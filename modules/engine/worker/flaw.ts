export type Flaw =
  | 'not_an_archive'
  | `pdf_${'damaged' | 'password'}`
  | `archive_${'damaged' | 'password' | 'split' | 'unsupported' | 'no_pdf' | 'too_large' | 'too_many_members'}`;

/** The file's own bytes are at fault. */
export class FlawError extends Error {
  constructor(readonly flaw: Flaw) {
    super(flaw);
  }
}
