import type { StorageRoot } from './files';

export interface Volume {
  root: StorageRoot;
  /** Where adapters find the root: an absolute folder on a phone, a private folder's name on the web. */
  location: string;
  freeBytes: number;
  totalBytes: number;
}

export interface Volumes {
  /** The volumes mounted now. Internal storage is always among them. */
  list(): Promise<Volume[]>;
  /** The root's location. Rejects with the `unavailable` storage fault when it is not mounted. */
  locate(root: StorageRoot): Promise<string>;
  /** Calls back when a card is inserted or removed. */
  subscribe(onChange: () => void): () => void;
}
