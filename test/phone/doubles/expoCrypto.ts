import { webcrypto } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm, bytes) {
  if (bytes.length > 16 * 2 ** 20) throw new Error('OutOfMemoryError');
  return webcrypto.subtle.digest(algorithm, bytes);
}
