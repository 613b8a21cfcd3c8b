import { Platform } from 'react-native';
import { StorageError, type FileRef, type FileStore, type Volume, type Volumes } from '@/lib/services';
import { CARD_BYTES, switches, type Switches } from '../switches';

const FREE_BYTES = { plenty: CARD_BYTES, little: 5e6, none: 0 };
const WIPE_CHUNK = 1024 * 1024;

/** An SD card made of a folder on the device. It is given the file store late, since that is built on it. */
export function createCard(device: Volumes, files: () => FileStore) {
  const folder = async () => (Platform.OS === 'web' ? 'external' : `${await device.locate('internal')}/card`);

  async function contents(path = ''): Promise<(FileRef & { size: number })[]> {
    const entries = await files().list({ root: 'external', path });
    const found = entries.map(({ name, isFolder, size }) =>
      isFolder ? contents(`${path}${name}/`) : [{ root: 'external' as const, path: path + name, size }],
    );
    return (await Promise.all(found)).flat();
  }

  /** Negative when a write has gone past the limit. Rejects while the card is out. */
  async function room(): Promise<number> {
    const used = (await contents()).reduce((sum, { size }) => sum + size, 0);
    return switches.get().cardLimit - used;
  }

  /** Turns a file into zeros and keeps its size. */
  async function wipe(file: FileRef): Promise<void> {
    const size = (await files().stat(file))?.size ?? 0;
    await files().remove(file);
    for (let left = size; left > 0; left -= WIPE_CHUNK) {
      await files().append(file, new Uint8Array(Math.min(left, WIPE_CHUNK)));
    }
  }

  async function list(): Promise<Volume[]> {
    const real = (await device.list()).filter(({ root }) => root === 'internal');
    try {
      const left = await room();
      const used = switches.get().cardLimit - left;
      return [
        // The card's files lie on the device, where a real card's would take no space.
        ...real.map((volume) => ({
          ...volume,
          freeBytes: Math.min(volume.totalBytes, volume.freeBytes + used),
        })),
        { root: 'external', location: await folder(), freeBytes: Math.max(0, left), totalBytes: CARD_BYTES },
      ];
    } catch (error) {
      if (error instanceof StorageError && error.fault === 'unavailable') return real;
      throw error;
    }
  }

  const volumes: Volumes = {
    list,
    async locate(root) {
      if (root === 'internal') return device.locate(root);
      if (!(await switches.load()).cardInserted) throw new StorageError('unavailable');
      return folder();
    },
    subscribe: (onChange) => switches.subscribe(['cardInserted', 'cardLimit'], onChange),
  };

  return {
    volumes,
    room,
    wipe,
    /** Fills the card with other people's files, until this much is left. */
    async fill(cardSpace: Switches['cardSpace']): Promise<void> {
      const used = switches.get().cardLimit - (await room());
      await switches.change({ cardSpace, cardLimit: Math.min(CARD_BYTES, used + FREE_BYTES[cardSpace]) });
    },
    /** Resolves to the number of books that it damaged. */
    async damageBooks(): Promise<number> {
      const books = (await contents()).filter(({ path }) => path.endsWith('.pdf'));
      for (const book of books) await wipe(book);
      return books.length;
    },
  };
}

export type Card = ReturnType<typeof createCard>;
