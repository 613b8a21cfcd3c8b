import type { Services, WorkOptions } from '@/lib/services';
import { foldersOf } from './folders';
import { goodCopies, type Copy } from './localBook';
import { fileOf, folderOf, isAmong, type Place } from './paths';
import type { Loss } from './problems';
import { shelfOf } from './shelf';

interface CheckOptions extends WorkOptions {
  /** Hashes the file even when its size and date are as recorded. */
  rehash?: boolean;
}

async function examine(
  services: Services,
  copy: Copy,
  { rehash, ...options }: CheckOptions,
): Promise<Copy | Loss> {
  const folder = folderOf(copy);
  const file = await services.files.stat(fileOf(copy, 'pdf'));
  if (!file) {
    // A card without the book's folder is most likely another card.
    return copy.root === 'external' && !(await services.files.stat(folder)) ? 'card_missing' : 'file_missing';
  }
  if (!rehash && copy.sha256 && file.size === copy.size && file.modifiedAt === copy.modifiedAt) return copy;
  return (await foldersOf(services).prove(folder, copy, options)) ?? 'file_altered';
}

/**
 * Checks a recorded copy against its file and records what it finds. The right hash proves that the
 * PDF still opens, so no engine is needed. Rejects when the file cannot be read, which proves nothing.
 */
export function checkCopy(services: Services, place: Place, options: CheckOptions = {}): Promise<boolean> {
  const shelf = shelfOf(services);
  const folder = folderOf(place);
  return foldersOf(services).inTurn(folder, async () => {
    const copy = goodCopies(shelf.get(place.source.id)).find((held) => isAmong([folder], folderOf(held)));
    if (!copy) return false;
    const finding = await examine(services, copy, options);
    const sound = typeof finding === 'object';
    // A card pulled in the middle of a read can look like damage.
    if (!sound && !(await shelf.probe(copy.root))) return false;

    shelf.setLoss(folder, sound ? undefined : finding);
    if (sound && (!copy.sha256 || finding.modifiedAt !== copy.modifiedAt)) {
      if (!copy.sha256) await foldersOf(services).writeManifest(folder, finding);
      await shelf.apply(copy.source, { type: 'keep_copy', copy: finding });
    } else if (!sound && finding !== 'card_missing') {
      await shelf.apply(copy.source, { type: 'damage', copy, problem: finding });
    }
    return sound;
  });
}
