import { perApp, StorageError, type FileRef, type Services } from '@/lib/services';
import { createTurns } from '@/lib/turns';
import { foldersOf } from './folders';
import type { Job } from './job';
import type { Copy } from './localBook';
import { fileOf, folderOf, type Place } from './paths';
import { shelfOf } from './shelf';
import { spaceOf } from './space';

/** One archive is unpacked at a time, so a kill interrupts at most one. */
const extractionsOf = perApp(createTurns);

async function unpack(services: Services, job: Job, place: Place): Promise<FileRef> {
  const { extractor, files } = services;
  const archive = fileOf(place, 'partial');
  const outDir = fileOf(place, 'unpacked');
  job.throwIfInterrupted();
  // A phone's engine answers only while the app is on screen. A kill during that wait cuts no extraction.
  const declared = await extractor.measure(archive);
  await shelfOf(services).apply(place.source, { type: 'extract' });
  job.enter('extracting');
  await files.remove(outDir);
  const stillNeeded = () => Math.ceil(declared * (1 - job.unpacked));
  await spaceOf(services).reserve(place.source.id, place.root, stillNeeded);
  job.throwIfInterrupted();
  const onProgress = (written: number) => (job.unpacked = Math.min(1, written / Math.max(1, declared)));
  return extractor.extract(archive, outDir, { signal: job.signal, onProgress });
}

async function openAndPlace(services: Services, job: Job, place: Place, pdf: FileRef, sha256: string | null) {
  const pageCount = await services.pdf.countPages(pdf);
  const file = await services.files.stat(pdf);
  if (!file) throw new StorageError('not_found');
  job.throwIfInterrupted();
  const manifest = { source: place.source, pageCount, size: file.size, sha256 };
  return foldersOf(services).putInPlace(pdf, folderOf(place), manifest);
}

/** Turns a download whose hash is right into the book's PDF, once that is seen to open. */
export async function install(services: Services, job: Job, place: Place): Promise<Copy> {
  const { format, sha256 } = place.source;
  if (format === 'pdf') return openAndPlace(services, job, place, fileOf(place, 'partial'), sha256);
  return extractionsOf(services)('', async () => {
    try {
      return await openAndPlace(services, job, place, await unpack(services, job, place), null);
    } catch (error) {
      job.unpacked = 0;
      await services.files.remove(fileOf(place, 'unpacked'));
      throw error;
    }
  });
}

/** The book that an earlier run put in place but could not record. A damaged one makes way. */
export async function findInstalled(services: Services, job: Job, place: Place): Promise<Copy | null> {
  const folders = foldersOf(services);
  const folder = folderOf(place);
  if (!(await services.files.stat(fileOf(place, 'pdf')))) return null;
  const manifest = await folders.readManifest(folder);
  if (!manifest) return null;
  const copy = await folders.prove(folder, { ...manifest, source: place.source }, { signal: job.signal });
  if (!copy) await folders.remove(folder);
  return copy;
}
