import type { FileRef, WorkOptions } from './files';

/** Both methods reject with a `BadFileError` when the archive is at fault. */
export interface Extractor {
  /** The most space that `extract` will take, from the sizes the archive declares. Unpacks nothing. */
  measure(archive: FileRef): Promise<number>;
  /**
   * Unpacks the archive's PDFs into `outDir` and returns one PDF. Several are joined in natural name
   * order, identical copies once. Member names never choose a path. The caller removes `outDir`.
   */
  extract(archive: FileRef, outDir: FileRef, options?: WorkOptions): Promise<FileRef>;
}
