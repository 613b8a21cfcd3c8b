import { BadFileError, type Extractor, type FileStore } from '@/lib/services';
import { besideCatalog } from './hostAddress';
import { FIXTURE_NAME } from './hostSwitches';
import { switches } from './switches';

async function fetchFixture(): Promise<Uint8Array> {
  const response = await fetch(besideCatalog(FIXTURE_NAME));
  return new Uint8Array(await response.arrayBuffer());
}

const refuse = () => Promise.reject(new BadFileError('archive_damaged'));

/** The extractor that the panel has chosen: the real one, one that copies a fixture PDF, or one that fails. */
export function switchedExtractor(real: Extractor, files: FileStore): Extractor {
  const fixture: Extractor = {
    measure: async () => (await fetchFixture()).length,
    async extract(_archive, { root, path }) {
      const pdf = { root, path: `${path}/${FIXTURE_NAME}` };
      await files.write(pdf, await fetchFixture());
      return pdf;
    },
  };
  const chosen = (): Extractor =>
    ({ real, fixture, failing: { measure: refuse, extract: refuse } })[switches.get().extractor];
  return {
    measure: (archive) => chosen().measure(archive),
    extract: (archive, outDir, options) => chosen().extract(archive, outDir, options),
  };
}
