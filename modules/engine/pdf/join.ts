import type { StoredFile } from '../worker/disk';
import type { Output } from '../worker/output';
import type { Tools } from '../worker/serve';
import { soundPageCount } from './countPages';
import { closing, Pdf } from './document';
import { JoinedBook } from './joinedBook';
import { outlineOf } from './layout';
import { copyPages } from './pageRun';

const RUN_BYTES = 8 * 1024 * 1024;

function addPages(book: JoinedBook, chapter: Pdf, pageCount: number): void {
  const { size } = chapter.source;
  let runLength = Math.ceil((pageCount * RUN_BYTES) / size);
  let bytesCopied = 0;
  for (let first = 1; first <= pageCount;) {
    const last = Math.min(first + runLength - 1, pageCount);
    const range = `${first}-${last}`;
    bytesCopied += book.addRun(last - first + 1, (seed, write) => copyPages(chapter, range, seed, write));
    first = last + 1;
    // Pages that all share one list of pictures bring every picture into each run. One last run ends that.
    if (bytesCopied > size * 0.9) runLength = pageCount;
  }
}

/** PDFium holds in memory all the pages that it copies, so it is given a few megabytes of them at a time. */
export async function join(tools: Tools, chapters: { title: string; file: StoredFile }[], output: Output) {
  const book = new JoinedBook(output);
  for (const { title, file } of chapters) {
    closing(await Pdf.open(tools, file), (chapter) => {
      const pageCount = soundPageCount(chapter);
      const outline = outlineOf(chapter);
      book.addHeadings(outline.length > 0 ? outline : [{ title, page: 1, depth: 0 }]);
      addPages(book, chapter, pageCount);
    });
  }
  book.finish();
}
