import { catalogOf, type CatalogBook } from '@/features/catalog';
import { GRADE_IDS } from '@/lib/grades';
import { perApp, STORAGE_ROOTS, type FileRef, type Services, type StorageRoot } from '@/lib/services';
import { createTurns } from '@/lib/turns';
import { foldersOf } from './folders';
import { checkCopy } from './integrity';
import { blankBook, downloadFolders, goodCopies, heldFolders } from './localBook';
import { BOOKS_FOLDER, FILES, folderOf, inside, isAmong, isEditionFolder } from './paths';
import { shelfOf } from './shelf';
import { canAdopt } from './transition';

/** Scans, clean-ups and moves take turns, since each judges files that another may be making. */
export const upkeepOf = perApp(() => {
  const turns = createTurns();
  return <T>(task: () => Promise<T>): Promise<T> => turns('', task);
});

/** A file that cannot be read now is left for the next scan. */
const leaveForLater = () => undefined;

/** A book with no record, as after a lost record or on another phone's card, joins the library. */
async function adoptBook(services: Services, folder: FileRef): Promise<void> {
  const shelf = shelfOf(services);
  const folders = foldersOf(services);
  const manifest = await folders.readManifest(folder);
  if (!manifest) return;
  const { source } = manifest;
  const place = { source, root: folder.root };
  if (folderOf(place).path !== folder.path || !canAdopt(shelf.get(source.id) ?? blankBook(source), place))
    return;
  const copy = await folders.prove(folder, manifest);
  if (!copy) return folders.remove(folder);
  await folders.tidy(folder);
  shelf.setLoss(folder, undefined);
  await shelf.apply(source, { type: 'adopt', copy });
}

/** A partial file whose record was lost becomes a paused download. Any other is an orphan. */
async function adoptPartial(services: Services, folder: FileRef, source: CatalogBook | undefined) {
  const shelf = shelfOf(services);
  const folders = foldersOf(services);
  const { root } = folder;
  const bytesDone = source && !shelf.get(source.id) ? await folders.partialSize({ source, root }) : 0;
  if (source && bytesDone > 0) await shelf.apply(source, { type: 'adopt_partial', root, bytesDone });
  else await folders.remove(folder);
}

async function sweep(services: Services, root: StorageRoot): Promise<void> {
  const { files } = services;
  const shelf = shelfOf(services);
  const folders = foldersOf(services);
  const byPath = (sources: readonly CatalogBook[]) =>
    new Map(sources.map((source) => [folderOf({ source, root }).path, source]));
  const parent = { root, path: BOOKS_FOLDER };
  const entries = await files.list(parent);
  const recorded = byPath(shelf.all().flatMap((book) => [book, ...book.copies].map(({ source }) => source)));
  let listed: Map<string, CatalogBook> | undefined;
  const sourceOf = ({ path }: FileRef) =>
    recorded.get(path) ?? (listed ??= byPath(GRADE_IDS.flatMap(catalogOf(services).ofGrade))).get(path);

  for (const { name } of entries) {
    if (!isEditionFolder(name)) continue;
    const folder = inside(parent, name);
    const source = sourceOf(folder);
    const isNamedBy = (named: typeof heldFolders) => {
      const book = source && shelf.get(source.id);
      return book !== undefined && isAmong(named(book), folder);
    };
    // A running download keeps its folder's turn until it ends, so it is passed over beforehand too.
    if (isNamedBy(downloadFolders)) continue;
    const visit = async () => {
      if (isNamedBy(downloadFolders)) return;
      if (isNamedBy(heldFolders)) await folders.tidy(folder);
      else if (await files.stat(inside(folder, FILES.pdf))) await adoptBook(services, folder);
      else await adoptPartial(services, folder, source);
    };
    await folders.inTurn(folder, visit).catch(leaveForLater);
  }
}

/** Squares the records with the mounted volumes: at launch, and when a card comes or goes. */
export function scan(services: Services): Promise<void> {
  const shelf = shelfOf(services);
  return upkeepOf(services)(async () => {
    for (const root of STORAGE_ROOTS) {
      if (!(await shelf.probe(root))) continue;
      for (const { bookId, source, trash } of shelf.all()) {
        for (const folder of trash) if (folder.root === root) void shelf.clear(source, folder);
        const copy = goodCopies(shelf.get(bookId)).find((held) => held.root === root);
        if (copy) await checkCopy(services, copy).catch(leaveForLater);
      }
      await sweep(services, root).catch(leaveForLater);
    }
  });
}
