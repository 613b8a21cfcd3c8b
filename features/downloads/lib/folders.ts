import * as v from 'valibot';
import { perApp, StorageError, type FileRef, type WorkOptions } from '@/lib/services';
import { createTurns } from '@/lib/turns';
import { ManifestSchema, type Copy, type Manifest } from './localBook';
import { fileOf, FILES, inside, keyOf, type Place } from './paths';

const StoredManifest = v.pipe(v.string(), v.parseJson(), ManifestSchema);

/** File work on editions' folders. Whoever changes a folder does so in that folder's turn. */
export const foldersOf = perApp(({ files, pdf }) => {
  const turns = createTurns();

  async function remove(folder: FileRef): Promise<void> {
    await pdf.close(inside(folder, FILES.pdf));
    await files.remove(folder);
  }

  async function sizeOf(folder: FileRef): Promise<number> {
    let bytes = 0;
    for (const entry of await files.list(folder)) {
      bytes += entry.isFolder ? await sizeOf(inside(folder, entry.name)) : entry.size;
    }
    return bytes;
  }

  const writeManifest = (folder: FileRef, manifest: Manifest) =>
    files.write(inside(folder, FILES.manifest), JSON.stringify(v.parse(ManifestSchema, manifest)));

  return {
    remove,
    writeManifest,
    sizeOf,
    inTurn: <T>(folder: FileRef, task: () => Promise<T>): Promise<T> => turns(keyOf(folder), task),

    partialSize: async (place: Place): Promise<number> =>
      (await files.stat(fileOf(place, 'partial')))?.size ?? 0,

    /** Deletes the temporary files. */
    tidy: (folder: FileRef): Promise<void> => files.remove(inside(folder, FILES.work)),

    /** Renames a checked PDF into place. The manifest goes first, so a book always says what it is. */
    async putInPlace(checked: FileRef, folder: FileRef, manifest: Manifest): Promise<Copy> {
      const target = inside(folder, FILES.pdf);
      await writeManifest(folder, manifest);
      await pdf.close(target);
      await files.rename(checked, target);
      const placed = await files.stat(target);
      if (!placed) throw new StorageError('not_found');
      return { ...manifest, root: folder.root, modifiedAt: placed.modifiedAt };
    },

    async readManifest(folder: FileRef): Promise<Manifest | null> {
      const file = inside(folder, FILES.manifest);
      if (!(await files.stat(file))) return null;
      const parsed = v.safeParse(StoredManifest, await files.readText(file));
      return parsed.success ? parsed.output : null;
    },

    /** The folder's PDF as a copy, if it has the size and then the hash that the manifest says. */
    async prove(folder: FileRef, manifest: Manifest, options?: WorkOptions): Promise<Copy | null> {
      const file = inside(folder, FILES.pdf);
      const found = await files.stat(file);
      if (found?.size !== manifest.size) return null;
      const sha256 = await files.sha256(file, options);
      if (manifest.sha256 !== null && manifest.sha256 !== sha256) return null;
      return { ...manifest, sha256, root: folder.root, modifiedAt: found.modifiedAt };
    },
  };
});
