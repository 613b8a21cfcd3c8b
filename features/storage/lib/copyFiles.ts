import { fileOf, folderOf, foldersOf, inside, shelfOf, type Copy, type Place } from '@/features/downloads';
import {
  StorageError,
  type FileRef,
  type Services,
  type StorageRoot,
  type WorkOptions,
} from '@/lib/services';
import { MoveError } from './movePlan';

/** Copies under a temporary name, and verifies by size and then hash. Each half reports half the bytes. */
async function copyVerified(
  { files }: Services,
  from: FileRef,
  target: Place,
  { signal, onProgress, sha256 }: WorkOptions & { sha256?: string | null },
): Promise<FileRef> {
  const copy = fileOf(target, 'draft');
  const original = await files.stat(from);
  if (!original) throw new StorageError('not_found');
  await files.copy(from, copy, { signal, onProgress: (copied) => onProgress?.(copied / 2) });
  if ((await files.stat(copy))?.size !== original.size) throw new MoveError('bad_copy');
  const hashing = { signal, onProgress: (hashed: number) => onProgress?.((original.size + hashed) / 2) };
  const expected = sha256 ?? (await files.sha256(from, { signal }));
  if ((await files.sha256(copy, hashing)) !== expected) throw new MoveError('bad_copy');
  return copy;
}

/** Gives the book a verified, recorded second copy, with its cover and search text. */
export async function copyBook(services: Services, original: Copy, to: StorageRoot, options: WorkOptions) {
  const { files } = services;
  const shelf = shelfOf(services);
  const folders = foldersOf(services);
  const target = { source: original.source, root: to };
  const folder = folderOf(target);

  async function copyAll(): Promise<void> {
    for (const { name } of await files.list(fileOf(original, 'derived'))) {
      const derived = (place: Place) => inside(fileOf(place, 'derived'), name);
      const copied = await copyVerified(services, derived(original), target, { signal: options.signal });
      await files.rename(copied, derived(target));
    }
    const { sha256 } = original;
    const checked = await copyVerified(services, fileOf(original, 'pdf'), target, { ...options, sha256 });
    const copy = await folders.putInPlace(checked, folder, original);
    shelf.setLoss(folder, undefined);
    await shelf.apply(copy.source, { type: 'keep_copy', copy });
  }

  try {
    await folders.inTurn(folderOf(original), () => folders.inTurn(folder, copyAll));
  } finally {
    // Also deletes a copy that was not recorded, as when the book was deleted meanwhile.
    await shelf.clear(target.source, folder);
  }
}

/** Copies an unfinished download's partial file. The record goes on naming the original. */
export function copyPartial(services: Services, original: Place, to: StorageRoot, options: WorkOptions) {
  const target = { source: original.source, root: to };
  return foldersOf(services).inTurn(folderOf(target), async () => {
    const copied = await copyVerified(services, fileOf(original, 'partial'), target, options);
    await services.files.rename(copied, fileOf(target, 'partial'));
  });
}
