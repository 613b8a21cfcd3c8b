import type { FileRef } from './files';

export interface Sharer {
  /** Hands a file to the system's share sheet, under a name made from `title`. */
  shareFile(file: FileRef, title: string): Promise<void>;
  shareText(text: string, title: string): Promise<void>;
}

export interface MediaServices {
  sharer: Sharer;
}
