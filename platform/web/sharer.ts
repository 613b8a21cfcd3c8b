import type { Sharer, Volumes } from '@/lib/services';
import { pathOf } from '../locate';
import { shareName } from '../shareName';
import { fileAt } from './opfs';

function save(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

/** Many desktop browsers have no share sheet, and those that have one refuse large files. */
async function shareOrSave(data: ShareData, file: File): Promise<void> {
  if (!navigator.canShare?.(data)) return save(file);
  await navigator.share(data).catch((error: Error) => error.name !== 'AbortError' && save(file));
}

export function createSharer(volumes: Volumes): Sharer {
  return {
    async shareFile(ref, title) {
      const stored = await (await fileAt(await pathOf(volumes, ref))).getFile();
      const file = new File([stored], shareName(title, ref.path), { type: stored.type });
      await shareOrSave({ title, files: [file] }, file);
    },
    shareText: (text, title) => shareOrSave({ title, text }, new File([text], shareName(title, '.txt'))),
  };
}
