import type { FileRef, Services } from '@/lib/services';

/** One platform's adapters, and the levers that a case may pull on the system beneath them. */
export interface Rig extends Pick<Services, 'volumes' | 'files' | 'transfer' | 'network' | 'background'> {
  /** The address of a running `replyServer`. */
  server: string;
  /** Whether the system hands over the bytes of a body that was cut. */
  keepsCutBodies: boolean;
  load(uri: string): Promise<Uint8Array>;
  sha256(bytes: Uint8Array): Promise<string>;
  setCardMounted(mounted: boolean): void;
  setOnline(online: boolean): Promise<void>;
  /** Leaves room for a small file, and not for `LARGE` bytes. */
  fillDisk(): Promise<void>;
}

/** Cases by title. They assert with chai, since they run inside a browser page as well as under Jest. */
export type Suite<R = Rig> = Record<string, (rig: R) => Promise<void>>;

/** Several buffers long, and a multiple of none. */
export const LARGE = 5_000_003;

export const internal = (path: string): FileRef => ({ root: 'internal', path });
export const external = (path: string): FileRef => ({ root: 'external', path });

/** A stretch of one endless file, in which bytes out of place change the hash. */
export function sample(start: number, end: number) {
  const bytes = new Uint8Array(end - start);
  for (let at = start; at < end; at++) bytes[at - start] = at ^ (at >> 8) ^ (at >> 16);
  return bytes;
}

/** How the work failed, such as "StorageError full". */
export const failureOf = (work: Promise<unknown>) =>
  work.then(
    () => 'no failure',
    (error) => `${error.name} ${error.fault ?? error.message}`,
  );

export const nextChange = (source: { subscribe(onChange: () => void): () => void }) =>
  new Promise<void>((resolve) => {
    const unsubscribe = source.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
