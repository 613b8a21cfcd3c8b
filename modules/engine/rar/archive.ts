import { Extractor, UnrarError, type FailReason, type FileHeader, type SeekMethod } from 'node-unrar-js';
// The package's own factories take a whole archive in memory. A subclass needs the module they load.
import { getUnrar } from 'node-unrar-js/esm/js/unrar.singleton';
import { bytesAt, type Sink, type Source } from '../worker/disk';
import { FlawError, type Flaw } from '../worker/flaw';
import { pulse } from '../worker/messages';
import { Trap } from '../worker/trap';

export interface Unrar {
  HEAPU8: Uint8Array;
  extractor: Extractor;
}

export const loadUnrar = async (url: string): Promise<Unrar> =>
  getUnrar({ wasmBinary: await (await fetch(url)).arrayBuffer() });

const MAX_MEMBERS = 10_000;
const SIGNATURE = 'Rar!';
const [NO_FILE, ARCHIVE, MEMBER] = [0, 1, 2];

/** Other reasons mean damage. A real read error never gets here: the trap holds it. */
const FLAWS: Partial<Record<FailReason, Flaw>> = {
  ERAR_UNKNOWN_FORMAT: 'archive_unsupported',
  ERAR_EREFERENCE: 'archive_unsupported',
  ERAR_MISSING_PASSWORD: 'archive_password',
  ERAR_BAD_PASSWORD: 'archive_password',
};

/** UnRAR reading from a source and writing to sinks. It never sees a real path. */
export class Archive extends Extractor {
  protected _filePath = 'archive.rar';
  declare protected unrar: Unrar;
  private readonly trap = new Trap();
  private position = 0;
  private output?: Sink['write'];

  constructor(
    unrar: Unrar,
    private readonly source: Source,
  ) {
    super(unrar);
    unrar.extractor = this;
  }

  members(): FileHeader[] {
    return this.run(() => {
      const { arcHeader, fileHeaders } = this.getFileList();
      if (arcHeader.flags.volume) throw new FlawError('archive_split');
      const members: FileHeader[] = [];
      for (const member of fileHeaders) {
        if (members.push(member) > MAX_MEMBERS) throw new FlawError('archive_too_many_members');
      }
      // UnRAR skips over a member that is cut off, and takes that for the archive's end.
      if (this.position > this.source.size) throw new FlawError('archive_damaged');
      return members;
    });
  }

  /** Each call of the result unpacks the next wanted member. One more call frees UnRAR's dictionary. */
  unpacker(isWanted: (member: FileHeader) => boolean): (output?: Sink['write']) => void {
    const { files } = this.run(() => this.extract({ files: isWanted }));
    return (output) => {
      this.output = output;
      this.run(() => files.next());
    };
  }

  private run<T>(work: () => T): T {
    try {
      return this.trap.around(work);
    } catch (error) {
      if (!(error instanceof UnrarError) || error.reason === 'ERAR_NO_MEMORY') throw error;
      const isRar = String.fromCharCode(...bytesAt(this.source, 0, SIGNATURE.length)) === SIGNATURE;
      throw new FlawError(FLAWS[error.reason] ?? (isRar ? 'archive_damaged' : 'not_an_archive'));
    }
  }

  protected open(name: string): number {
    this.position = 0;
    return name === this._filePath ? ARCHIVE : NO_FILE;
  }

  protected create(): number {
    return MEMBER;
  }

  protected closeFile(): void {}

  protected read(_file: number, pointer: number, wanted: number): number {
    return this.trap.attempt(() => {
      const length = Math.max(0, Math.min(wanted, this.source.size - this.position));
      if (length > 0) this.source.read(this.unrar.HEAPU8.subarray(pointer, pointer + length), this.position);
      this.position += length;
      pulse();
      return length;
    }, -1);
  }

  protected write(_file: number, pointer: number, length: number): boolean {
    return this.trap.attempt(() => {
      this.output?.(this.unrar.HEAPU8.subarray(pointer, pointer + length));
      return true;
    }, false);
  }

  protected tell(file: number): number {
    return file === ARCHIVE ? this.position : 0;
  }

  protected seek(file: number, offset: number, method: SeekMethod): boolean {
    if (file === ARCHIVE)
      this.position = offset + { SET: 0, CUR: this.position, END: this.source.size }[method];
    return this.position >= 0;
  }
}
