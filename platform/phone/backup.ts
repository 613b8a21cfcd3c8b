import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Volumes } from '@/lib/services';
import { pathOf } from '../locate';
import { makeFolder } from './disk';

const REPLACEABLE_FOLDERS = ['books', 'engine'];

/** Keeps what can be fetched or made again out of iCloud. Android has backup rules for this. */
export async function trimBackup(volumes: Volumes): Promise<void> {
  if (Platform.OS !== 'ios') return;
  for (const path of REPLACEABLE_FOLDERS) {
    const folder = await pathOf(volumes, { root: 'internal', path });
    await makeFolder(folder);
    // blob-util puts "file://" in front and parses the result as an address.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(folder));
  }
}
