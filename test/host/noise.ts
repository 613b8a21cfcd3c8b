import { createCipheriv, createHash } from 'node:crypto';

/** Bytes with no pattern, the same for the same seed. A misplaced range of them always changes a hash. */
export function noise(size: number, seed: string | number = 0): Buffer {
  const key = createHash('sha256').update(String(seed)).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(size));
}
