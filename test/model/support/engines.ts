import { BadFileError, StorageError } from '@/lib/services';
import { noise } from '@/test/host/noise';
import { sleep } from './clock';
import type { Drives } from './drives';

const RAR_SIGNATURE = Buffer.from('Rar!\x1a\x07\x00');
const UNPACK_MS = 300;

/** A book for these engines. Its first line says what they will find in it. */
export function mockPdf(size: number, seed: string, facts: object = {}): Buffer {
  const head = Buffer.from(`%PDF-${JSON.stringify({ pages: 16, ...facts })}\n`);
  return Buffer.concat([head, noise(size - head.length, seed)]);
}

export const mockRar = (pdf: Buffer) => Buffer.concat([RAR_SIGNATURE, pdf]);

/** The extractor and the PDF engine, failing as the real ones do. */
export function memoryEngines(drives: Drives, files, state: { deaths: number; open: Set<string> }) {
  const pathOf = ({ root, path }) => `${root}/${path}`;

  async function load(file) {
    const bytes = (await files.stat(file)) && drives.read(pathOf(file));
    if (!bytes) throw new StorageError('not_found');
    if (state.deaths > 0 && state.deaths--) throw new Error('The engine died.');
    const facts = JSON.parse(bytes.toString('utf8', bytes.indexOf('{'), bytes.indexOf('\n')));
    if (facts.flaw) throw new BadFileError(facts.flaw);
    return { bytes, ...facts };
  }

  return {
    extractor: {
      measure: (archive) => load(archive).then(({ bytes, declared }) => declared ?? bytes.length),
      async extract(archive, outDir, { signal, onProgress }) {
        const pdf = (await load(archive)).bytes.subarray(RAR_SIGNATURE.length);
        const output = { ...outDir, path: `${outDir.path}/0.pdf` };
        await files.append(output, pdf.subarray(0, pdf.length >> 1));
        onProgress(pdf.length >> 1);
        await sleep(UNPACK_MS, signal);
        if (signal.aborted) throw new Error('Aborted');
        await files.append(output, pdf.subarray(pdf.length >> 1));
        return output;
      },
    },
    pdf: {
      warmUp() {},
      countPages: (pdf) => load(pdf).then(({ pages }) => pages),
      close: async (pdf) => void state.open.delete(pathOf(pdf)),
    },
  };
}
