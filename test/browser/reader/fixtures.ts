import { makePdf } from '@/test/host';
import type { NewBook } from '@/test/host/shelf';
import { test as base } from '../support';
import { driveReader } from './driver';

type Reader = ReturnType<typeof driveReader> & {
  /** Downloads a book with the id "book" by default, and opens it from the Library. */
  open(book?: Partial<NewBook>): Promise<void>;
  /** Opens it again from the Library. */
  reopen(): Promise<void>;
};

export const test = base.extend<{ reader: Reader }>({
  async reader({ app, host, page }, provide) {
    const reader = driveReader(page);
    const reopen = () =>
      page
        .getByRole('button', { name: /Fractions/ })
        .first()
        .click();
    async function open(book = {}) {
      const { id } = host.publish({ id: 'book', title: 'Fractions', file: makePdf({ pages: 16 }), ...book });
      await app.open('/downloads', { gradeId: '5' });
      await app.download(id);
      await app.tab('library');
      await reopen();
      await reader.expectPage(1);
    }
    await provide({ ...reader, open, reopen });
  },
});
