import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharer, Volumes } from '@/lib/services';
import { pathOf } from '../locate';
import { shareName } from '../shareName';
import { disk, makeFolder, sizeOf } from './disk';
import { toPath, toUri } from './uris';

/** A video goes under its stored name, since a copy would take long and might not fit. */
const LARGEST_COPY_BYTES = 20_000_000;

/** The receiver may read the copy long after the sheet has closed, so it stays until the next one. */
async function namedCopy(path: string, title: string): Promise<string> {
  const folder = `${toPath(Paths.cache.uri)}/shared`;
  const copy = `${folder}/${shareName(title, path)}`;
  await disk.remove(folder);
  await makeFolder(folder);
  await disk.copy(path, copy, {});
  return copy;
}

/** Android lends other apps only the documents and cache folders, never a card. Note media is in the first. */
export function createSharer(volumes: Volumes): Sharer {
  return {
    async shareFile(file, title) {
      const stored = await pathOf(volumes, file);
      const path = (await sizeOf(stored)) > LARGEST_COPY_BYTES ? stored : await namedCopy(stored, title);
      await shareAsync(toUri(path), { dialogTitle: title });
    },
    shareText: async (message, title) => void (await Share.share({ message, title }, { subject: title })),
  };
}
