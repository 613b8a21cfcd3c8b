import { commonText, formatBytes } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { ask, openBook, showFailure, toast, type IconName, type Tone } from '@/shared';
import { downloadsOf, type BookAction, type BookView } from '../lib';
import { bookText } from '../strings/book';
import { useDownloadBooks } from './useDownloadBooks';

export type Action = BookAction | 'open';

export const ACTION_LOOKS: Record<Action, { icon: IconName; tone: Tone }> = {
  download: { icon: 'download', tone: 'accent' },
  update: { icon: 'arrow-up-circle', tone: 'accent' },
  resume: { icon: 'play', tone: 'accent' },
  retry: { icon: 'rotate-cw', tone: 'accent' },
  pause: { icon: 'pause', tone: 'soft' },
  next: { icon: 'chevrons-up', tone: 'soft' },
  open: { icon: 'book-open', tone: 'solid' },
  cancel: { icon: 'x-circle', tone: 'danger' },
  delete: { icon: 'trash-2', tone: 'danger' },
};

const confirm = (title: string, message: string, label: string) =>
  ask({ title, message, choices: [{ answer: 'yes', label, tone: 'danger' }] });

function mayCancel({ book: { title }, bytesDone, state }: BookView) {
  if (bytesDone === 0 || state === 'corrupt') return true;
  const message = bookText('cancelMessage', { title, size: formatBytes(bytesDone) });
  return confirm(bookText('cancelTitle'), message, bookText('discard'));
}

function mayDelete({ book: { title }, inCatalog, state }: BookView) {
  if (state === 'corrupt') return true;
  const message = bookText(inCatalog ? 'deleteMessage' : 'deleteWithdrawn', { title });
  return confirm(bookText('deleteTitle'), message, commonText('delete'));
}

/** Carries out an action on a book. One that would lose a sound file or downloaded bytes asks first. */
export function useBookActions(bookId: string): (action: Action) => void {
  const downloads = downloadsOf(useServices());
  const downloadBooks = useDownloadBooks();

  async function act(action: Action): Promise<void> {
    const view = downloads.view(bookId);
    if (!view) return;
    switch (action) {
      case 'open':
        return openBook(bookId);
      case 'download':
      case 'update':
        return downloadBooks([bookId]);
      case 'resume':
      case 'retry':
        return downloads.download([bookId]);
      case 'pause':
        return downloads.pause(bookId);
      case 'next':
        await downloads.downloadNext(bookId);
        return toast(bookText('isNext'));
      case 'cancel':
        if (await mayCancel(view)) await downloads.cancel(bookId);
        return;
      case 'delete':
        if (!(await mayDelete(view))) return;
        await downloads.remove(bookId);
        return toast(bookText('deleted'));
    }
  }

  return (action) => void act(action).catch(showFailure);
}
