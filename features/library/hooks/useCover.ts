import { useEffect, useState } from 'react';
import { booksOf, type ReadyBook } from '@/features/downloads';
import { useFileUri, useServices, type FileRef } from '@/lib/services';

/** Pixels: sharp on half the width of a dense phone screen. */
const COVER_WIDTH = 540;

/** The address of a picture of the book's first page, which is made once and kept beside it. */
export function useCover({ bookId }: ReadyBook) {
  const services = useServices();
  const [file, setFile] = useState<FileRef | null>(null);
  const [remade, setRemade] = useState(false);

  useEffect(() => {
    booksOf(services)
      .derive(bookId, 'cover.jpg', ({ pdf }) => services.pdf.cover(pdf, COVER_WIDTH))
      .then(setFile, console.warn);
  }, [services, bookId, remade]);

  /** A picture that will not load is made again, once. */
  function onError(): void {
    setFile(null);
    if (file) services.files.remove(file).then(() => setRemade(true), console.warn);
  }

  return { uri: useFileUri(file).uri, onError };
}
