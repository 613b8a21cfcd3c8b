const FIRST_BYTES = 128 * 1024;
const MIN_BYTES = 32 * 1024;
const MAX_BYTES = 16 * 1024 * 1024;
const STEADY_SECONDS = 4;
/** A cut loses the range in flight. After one, ranges shrink to a second or this share of the file. */
const SHAKY_SHARE = 1 / 600;

interface RangeNeed {
  /** The partial file's size on disk. */
  offset: number;
  size: number;
  /** `rest`: all that remains. `piece`: a few seconds' worth. `whole`: no range, for a host that botches them. */
  reach: 'rest' | 'piece' | 'whole';
  /** The speed of the last request; 0 before the first. */
  bytesPerSecond: number;
  /** This download has been cut before. */
  shaky: boolean;
}

export interface ByteRange {
  start: number;
  length: number;
  headers: Record<string, string>;
}

function pieceLength({ size, bytesPerSecond, shaky }: RangeNeed): number {
  if (bytesPerSecond === 0 && !shaky) return FIRST_BYTES;
  const steady = bytesPerSecond * STEADY_SECONDS;
  const length = shaky ? Math.min(steady, Math.max(bytesPerSecond, size * SHAKY_SHARE)) : steady;
  return Math.round(Math.min(MAX_BYTES, Math.max(MIN_BYTES, length)));
}

/** Never sends If-Range: in a browser it forces a preflight, which a plain file host may refuse. */
export function chooseRange(need: RangeNeed): ByteRange {
  const { offset: start, size, reach } = need;
  if (reach === 'whole') return { start: 0, length: size, headers: {} };
  if (reach === 'rest') return { start, length: size - start, headers: { Range: `bytes=${start}-` } };
  const length = Math.min(pieceLength(need), size - start);
  return { start, length, headers: { Range: `bytes=${start}-${start + length - 1}` } };
}
