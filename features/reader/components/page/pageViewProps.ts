import type { Size } from '@/lib/geometry';
import type { FileRef } from '@/lib/services';

export interface PageViewProps {
  pdf: FileRef;
  page: number;
  /** The size to show it at, which has the page's proportions. */
  paper: Size;
  /** The page's width over that of the book's first page. */
  relativeWidth: number;
  onShown(): void;
  onError(): void;
}
