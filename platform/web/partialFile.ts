import { TransferError, type Verdict } from '@/lib/services/transfer';
import { digest } from './digest';
import { openExclusive, writeAt } from './opfs';

export interface PartialFile {
  write(chunk: Uint8Array): void;
  /** The digest of the whole file, if it has reached its full size. */
  finish(): Promise<string | undefined>;
  close(): void;
}

/**
 * Opens a download's partial file for a body. The hash follows the file from its start at its own pace,
 * so neither the bytes of an earlier attempt nor a slow core hold the connection up.
 */
export async function openPartial(
  path: string,
  verdict: Verdict,
  maxSize: number,
  signal: AbortSignal,
): Promise<PartialFile> {
  const handle = await openExclusive(path);
  if (verdict.action === 'replace') handle.truncate(0);
  let size = handle.getSize();
  let skip = verdict.action === 'append' ? verdict.skip : 0;
  let hashed = 0;
  let growing = true;
  let wake = () => {};

  const sha256 = digest(async (space) => {
    while (growing && hashed === size) await new Promise<void>((resolve) => (wake = resolve));
    signal.throwIfAborted();
    const count = handle.read(space, { at: hashed });
    hashed += count;
    return space.subarray(0, count);
  });
  // Closing an unfinished file fails the next read, which is how an unwanted hash ends.
  sha256.catch(() => {});

  const stopGrowing = () => {
    growing = false;
    wake();
  };

  return {
    write(chunk) {
      const fresh = chunk.subarray(skip);
      skip = Math.max(0, skip - chunk.length);
      const fitting = fresh.subarray(0, Math.max(0, maxSize - size));
      writeAt(handle, fitting, size);
      size += fitting.length;
      wake();
      if (fitting.length < fresh.length) throw new TransferError('overlong');
    },
    async finish() {
      stopGrowing();
      return size === maxSize ? sha256 : undefined;
    },
    close() {
      handle.close();
      stopGrowing();
    },
  };
}
