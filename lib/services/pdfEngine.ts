import type { Rect, Size } from '../geometry';
import type { FileRef } from './files';

export interface OutlineEntry {
  title: string;
  page: number;
  /** 0 for a top-level entry. */
  depth: number;
}

export interface PdfLayout {
  /** In points, as shown: cropped and rotated. */
  pageSizes: Size[];
  outline: OutlineEntry[];
}

export interface PageText {
  /** In reading order. Lines end in "\n"; a word split across lines keeps its "-\n". */
  text: string;
  /** One box for each UTF-16 unit of `text`, as fractions of the visible page. Empty for line breaks. */
  boxes: Rect[];
}

export interface RenderRequest {
  page: number;
  /** Size of the picture in pixels. */
  size: Size;
  /** The part of the visible page that fills the picture, as fractions. The whole page by default. */
  region?: Rect;
  /** `rgba` is raw rows of pixels, too bulky for a phone's bridge. */
  format: 'rgba' | 'png' | 'jpeg';
  /** Rejects the request with an `AbortError` if it has not started. */
  signal?: AbortSignal;
}

/** Pages count from 1. Methods reject with a `BadFileError` when the PDF is at fault. */
export interface PdfEngine {
  /** Starts loading the engine ahead of its first use. Never fails, and is cheap to repeat. */
  warmUp(): void;
  /** Opens the file afresh and leaves it closed. A cut-off file, or one with no pages, is damaged. */
  countPages(pdf: FileRef): Promise<number>;
  /** In points, as shown: cropped and rotated. */
  pageSize(pdf: FileRef, page: number): Promise<Size>;
  /** Background work, like `texts` and `cover`: it never holds up the other calls. */
  layout(pdf: FileRef): Promise<PdfLayout>;
  /** `PageText.text` for a run of pages, up to the book's end. */
  texts(pdf: FileRef, firstPage: number, count: number): Promise<string[]>;
  pageText(pdf: FileRef, page: number): Promise<PageText>;
  render(pdf: FileRef, request: RenderRequest): Promise<Uint8Array>;
  /** The first page as a JPEG of the given width. */
  cover(pdf: FileRef, width: number): Promise<Uint8Array>;
  /** Forgets a file that earlier calls kept open. Starts no engine. */
  close(pdf: FileRef): Promise<void>;
}
