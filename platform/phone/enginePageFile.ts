import { Asset } from 'expo-asset';
import type { FileRef, FileStore, Volumes } from '@/lib/services';
import { failureOn, pathOf } from '../locate';
import { disk } from './disk';
import type { PageFile } from './enginePage';
import { toPath, toUri } from './uris';

const inEngineFolder = (name = ''): FileRef => ({ root: 'internal', path: `engine/${name}` });

/**
 * Copies the page out of the app, once for each version of it. iOS lets a page read only a folder that
 * it is in itself, and Android unpacks assets to a cache that it may clear at any time.
 */
export async function unpackPage(volumes: Volumes, files: FileStore): Promise<PageFile> {
  const asset = Asset.fromModule(require('../../modules/engine/dist/engine.html'));
  const page = inEngineFolder(`${asset.hash}.html`);
  if (!(await files.stat(page))) {
    const draft = inEngineFolder('draft');
    const { localUri, uri } = await asset.downloadAsync();
    // The folder itself stays: it carries the mark that keeps it out of backups.
    for (const { name } of await files.list(inEngineFolder())) await files.remove(inEngineFolder(name));
    await disk
      .copy(toPath(localUri ?? uri), await pathOf(volumes, draft), {})
      .catch(failureOn(volumes, draft, disk.faultOf));
    await files.rename(draft, page);
  }
  return { uri: toUri(await pathOf(volumes, page)), rootUri: toUri(`${await volumes.locate('internal')}/`) };
}
