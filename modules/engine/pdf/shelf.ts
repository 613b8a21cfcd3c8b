import type { EngineFile } from '../worker/disk';
import type { Tools } from '../worker/serve';
import { Pdf } from './document';

/** Keeps the last PDF open between calls, for as long as its file stays the same. */
export function createShelf(tools: Tools) {
  let kept: { key: string; version: string; pdf: Pdf } | undefined;

  function clear(): void {
    kept?.pdf.close();
    kept = undefined;
  }

  return {
    async withPdf<T>(file: EngineFile, work: (pdf: Pdf) => T): Promise<T> {
      const version = `${file.address} ${file.size} ${file.modifiedAt}`;
      if (kept?.version !== version) {
        clear();
        kept = { key: file.key, version, pdf: await Pdf.open(tools, file) };
      }
      return kept.pdf.use(work);
    },

    forget(key: string): void {
      if (kept?.key === key) clear();
    },
  };
}
