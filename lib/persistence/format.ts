import type { KeyValueStore } from '../services';
import { KEY_PREFIX } from './keys';

const FORMAT_VERSION = 1;
const FORMAT_KEY = `${KEY_PREFIX}format`;

export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

/** Stamps a fresh store with this release's format, and refuses one that a later release wrote. */
export async function checkFormat(store: KeyValueStore): Promise<void> {
  const stored = await store.getItem(FORMAT_KEY);
  if (stored === null) await store.setItem(FORMAT_KEY, String(FORMAT_VERSION));
  else if (Number(stored) > FORMAT_VERSION) throw new NewerFormatError(`Stored data has format ${stored}.`);
}
