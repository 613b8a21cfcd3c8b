import { join } from '../pdf/join';
import { bytesAt, cached, type Disk, type StoredFile } from '../worker/disk';
import { FlawError } from '../worker/flaw';
import { writeFile, type Output } from '../worker/output';
import type { Tools } from '../worker/serve';
import { Archive } from './archive';
import { chaptersOf, inNaturalOrder, isChapter, sizeOf, titleOf } from './chapters';

/** Joining keeps the chapters beside the book, which can be larger: it packs small objects less tightly. */
const JOIN_SPACE_FACTOR = 2.5;
const READ_AHEAD = { blockBytes: 512 * 1024, count: 2 };
const COMPARE_BYTES = 1024 * 1024;

interface Part {
  name: string;
  crc: number;
  file: Output;
}

async function withArchive<T>(tools: Tools, file: StoredFile, work: (archive: Archive) => T | Promise<T>) {
  const unrar = await tools.unrar();
  const source = await tools.disk.open(file);
  try {
    return await work(new Archive(unrar, cached(source, READ_AHEAD)));
  } finally {
    source.close?.();
  }
}

export async function measure(tools: Tools, file: StoredFile): Promise<number> {
  const chapters = await withArchive(tools, file, (archive) => chaptersOf(archive.members()));
  return Math.ceil(sizeOf(chapters) * (chapters.length > 1 ? JOIN_SPACE_FACTOR : 1));
}

async function unpack(disk: Disk, archive: Archive, folder: string): Promise<Part[]> {
  const chapters = chaptersOf(archive.members());
  const unpackNext = archive.unpacker(isChapter);
  const parts: Part[] = [];
  for (const { name, crc, unpSize } of chapters) {
    const file = await writeFile(disk, folder, `part-${parts.length}.pdf`, (output) =>
      unpackNext((bytes) => {
        // The limits were checked against the declared size, so no member may outgrow it.
        if (output.size + bytes.length > unpSize) throw new FlawError('archive_damaged');
        output.write(bytes);
      }),
    );
    if (file.size < unpSize) throw new FlawError('archive_damaged');
    parts.push({ name, crc, file });
  }
  unpackNext();
  return parts;
}

async function haveSameBytes(disk: Disk, one: StoredFile, other: StoredFile): Promise<boolean> {
  const [a, b] = await Promise.all([disk.openShared(one), disk.openShared(other)]);
  for (let at = 0; at < a.size; at += COMPARE_BYTES) {
    const expected = bytesAt(a, at, COMPARE_BYTES);
    if (bytesAt(b, at, COMPARE_BYTES).some((byte, index) => byte !== expected[index])) return false;
  }
  return true;
}

async function withoutCopies(disk: Disk, parts: Part[]): Promise<Part[]> {
  const seen = new Map<string, Part>();
  const distinct: Part[] = [];
  for (const part of parts) {
    const likeness = `${part.file.size} ${part.crc}`;
    const twin = seen.get(likeness);
    if (twin && (await haveSameBytes(disk, twin.file, part.file))) continue;
    seen.set(likeness, part);
    distinct.push(part);
  }
  return distinct;
}

/** Returns the name of the one PDF in `folder` that holds the whole book. */
export async function extract(tools: Tools, file: StoredFile, folder: string): Promise<string> {
  const { disk } = tools;
  const unpacked = await withArchive(tools, file, (archive) => unpack(disk, archive, folder));
  const parts = await withoutCopies(disk, inNaturalOrder(unpacked));
  const [first, second] = parts;
  if (first && !second) return first.file.fileName;

  const chapters = parts.map((part) => ({ title: titleOf(part.name), file: part.file }));
  const book = await writeFile(disk, folder, 'joined.pdf', (output) => join(tools, chapters, output));
  return book.fileName;
}
