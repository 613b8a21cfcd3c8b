import { pulse } from './messages';

declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

export interface StoredFile {
  /** What the `Disk` in use finds the file by. */
  address: string;
  size: number;
}

export interface EngineFile extends StoredFile {
  /** Names the file wherever its volume is mounted. */
  key: string;
  modifiedAt: number;
}

/** Reads and writes are synchronous, because WebAssembly code calls them. */
export interface Source {
  size: number;
  /** Fills `into` completely, or throws. */
  read(into: Uint8Array, at: number): void;
  close?(): void;
}

export interface Sink {
  write(bytes: Uint8Array): void;
  close(): Promise<void>;
}

export interface Disk {
  /** For a file that stays open: the app can still move or delete it. */
  openShared(file: StoredFile): Promise<Source>;
  /** For a file that is read through and closed. */
  open(file: StoredFile): Promise<Source>;
  create(folder: string, name: string): Promise<Sink>;
}

export function fillFrom(buffer: ArrayBuffer, into: Uint8Array): void {
  if (buffer.byteLength !== into.length) throw new Error('The file changed while it was read');
  into.set(new Uint8Array(buffer));
}

export const blobSource = (blob: Blob): Source => ({
  size: blob.size,
  read: (into, at) =>
    fillFrom(new FileReaderSync().readAsArrayBuffer(blob.slice(at, at + into.length)), into),
});

/** Up to `length` bytes, fewer at the end of the file. */
export function bytesAt(source: Source, at: number, length: number): Uint8Array {
  const bytes = new Uint8Array(Math.min(length, source.size - at));
  source.read(bytes, at);
  pulse();
  return bytes;
}

/** Serves small reads from recent blocks, for a source whose every read is a trip to another process. */
export function cached(source: Source, { blockBytes, count }: { blockBytes: number; count: number }): Source {
  const blocks = new Map<number, Uint8Array>();

  /** A full cache reuses the memory of the block that has gone unread for longest. */
  function load(start: number): Uint8Array {
    const [oldest] = blocks.size < count ? [] : blocks;
    if (oldest) blocks.delete(oldest[0]);
    const block = oldest?.[1] ?? new Uint8Array(blockBytes);
    source.read(block.subarray(0, source.size - start), start);
    pulse();
    return block;
  }

  function blockAt(start: number): Uint8Array {
    const block = blocks.get(start) ?? load(start);
    blocks.delete(start);
    blocks.set(start, block);
    return block;
  }

  return {
    size: source.size,
    read(into, at) {
      if (into.length >= blockBytes || at + into.length > source.size) return source.read(into, at);
      for (let done = 0; done < into.length;) {
        const offset = (at + done) % blockBytes;
        const part = blockAt(at + done - offset).subarray(offset, offset + into.length - done);
        into.set(part, done);
        done += part.length;
      }
    },
  };
}
