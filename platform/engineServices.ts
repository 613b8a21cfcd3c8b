import {
  BadFileError,
  StorageError,
  type Extractor,
  type FileRef,
  type FileStore,
  type PdfEngine,
} from '@/lib/services';
import { EngineError, Lane, type EngineFile, type EngineHost } from '@/modules/engine';

const keyOf = ({ root, path }: FileRef) => `${root}/${path}`;
const inside = (folder: FileRef, name: string): FileRef => ({ ...folder, path: `${folder.path}/${name}` });

/** The extractor and the PDF engine on a host's workers, which find a file by `addressOf` it. */
export function createEngineServices(
  host: EngineHost,
  files: FileStore,
  addressOf: (file: FileRef) => Promise<string>,
): { extractor: Extractor; pdf: PdfEngine } {
  // A worker each, so that a page never waits for an extraction or for indexing.
  const reading = new Lane(host);
  const background = new Lane(host);
  const unpacking = new Lane(host);

  async function describe(ref: FileRef): Promise<EngineFile> {
    const [entry, address] = await Promise.all([files.stat(ref), addressOf(ref)]);
    if (!entry) throw new StorageError('not_found', ref.path);
    return { key: keyOf(ref), address, size: entry.size, modifiedAt: entry.modifiedAt };
  }

  /** Blames a file only when it is still there, unchanged, after the engine has found fault with it. */
  async function on<T>(ref: FileRef, call: (file: EngineFile) => Promise<T>): Promise<T> {
    const file = await describe(ref);
    try {
      return await call(file);
    } catch (error) {
      if (!(error instanceof EngineError)) throw error;
      const { size, modifiedAt } = await describe(ref);
      if (size !== file.size || modifiedAt !== file.modifiedAt) {
        throw new StorageError('io', `${ref.path} changed while it was read`);
      }
      if (error.reason === 'disk_full') throw new StorageError('full');
      throw error.reason === 'engine' ? error : new BadFileError(error.reason);
    }
  }

  return {
    extractor: {
      measure: (archive) => on(archive, (file) => unpacking.call('measure', [file])),
      extract: (archive, outDir, options) =>
        on(archive, async (file) => {
          const book = await unpacking.call('extract', [file, await addressOf(outDir)], {
            ...options,
            interrupt: true,
            async store({ name, isFirst, base64 }) {
              if (isFirst) await files.remove(inside(outDir, name));
              await files.append(inside(outDir, name), { base64 });
            },
          });
          return inside(outDir, book);
        }),
    },
    pdf: {
      // The first real call meets the same failure, and reports it.
      warmUp: () => void reading.call('warmUp', []).catch(() => {}),
      countPages: (pdf) => on(pdf, (file) => reading.call('countPages', [file])),
      pageSize: (pdf, page) => on(pdf, (file) => reading.call('pageSize', [file, page])),
      pageText: (pdf, page) => on(pdf, (file) => reading.call('pageText', [file, page])),
      render: (pdf, { signal, ...picture }) =>
        on(pdf, (file) => reading.call('render', [file, picture], { signal })),
      layout: (pdf) => on(pdf, (file) => background.call('layout', [file])),
      texts: (pdf, firstPage, count) => on(pdf, (file) => background.call('texts', [file, firstPage, count])),
      cover: (pdf, width) => on(pdf, (file) => background.call('cover', [file, width])),
      close: async (pdf) => [reading, background].forEach((lane) => lane.forget(keyOf(pdf))),
    },
  };
}
