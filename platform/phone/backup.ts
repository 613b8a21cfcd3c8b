import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Volumes } from '@/lib/services';
import { pathOf } from '../locate';
import { makeFolder } from './disk';

/** Books can be downloaded again, so iCloud should not hold them. Android has backup rules for this. */
export async function keepBooksOutOfBackup(volumes: Volumes): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const books = await pathOf(volumes, { root: 'internal', path: 'books' });
  await makeFolder(books);
  // blob-util puts "file://" in front and parses the result as an address.
  await BlobUtil.ios.excludeFromBackupKey(encodeURI(books));
}
