export const STORAGE_ROOTS = ['internal', 'external'] as const;
export type StorageRoot = (typeof STORAGE_ROOTS)[number];

/** A file or folder. The path is relative to its root, whose location can change between launches. */
export interface FileRef {
  root: StorageRoot;
  path: string;
}

export interface FileEntry {
  name: string;
  isFolder: boolean;
  size: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** Base64 is decoded by the system, which spares a phone's JavaScript thread. */
export type Bytes = Uint8Array | { base64: string };

export interface WorkOptions {
  signal?: AbortSignal;
  onProgress?: (bytesDone: number) => void;
}

export type StorageFault = 'full' | 'unavailable' | 'not_found' | 'io';

/** `unavailable` means the volume is not mounted, so nothing is known about the file. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  constructor(
    readonly fault: StorageFault,
    detail: string = fault,
  ) {
    super(detail);
  }
}

/** Every method rejects with a `StorageError`. Writers create missing parent folders. */
export interface FileStore {
  /** Null when nothing is there. */
  stat(file: FileRef): Promise<FileEntry | null>;
  /** The folder's direct children; none when it does not exist. */
  list(folder: FileRef): Promise<FileEntry[]>;
  readText(file: FileRef): Promise<string>;
  /** Replaces a small file. A kill never leaves part of the old content or of the new. */
  write(file: FileRef, content: string | Uint8Array): Promise<void>;
  /** Adds to the end of a file, creating it when absent. */
  append(file: FileRef, bytes: Bytes): Promise<void>;
  /** Renames a file within one root, replacing what is at `to`. On a phone a kill can leave only `from`. */
  rename(from: FileRef, to: FileRef): Promise<void>;
  /** Streams a file to any root. A failed or aborted copy can leave part of `to` behind. */
  copy(from: FileRef, to: FileRef, options?: WorkOptions): Promise<void>;
  /** Deletes a file, or a folder with all it holds. Succeeds when nothing is there. */
  remove(target: FileRef): Promise<void>;
  /** Lower-case hex digest of the bytes on disk. */
  sha256(file: FileRef, options?: WorkOptions): Promise<string>;
  /** An address that images, players and the page view can load until it is released. */
  openUri(file: FileRef): Promise<{ uri: string; release(): void }>;
}
