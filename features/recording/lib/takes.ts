import { observablePrimitive } from '@legendapp/state';
import * as v from 'valibot';
import { Table } from '@/lib/persistence';
import type { FileRef, Services } from '@/lib/services';

export const LIMIT_SEC = 30 * 60;

/** A smaller file holds headers and nothing to play. */
const SMALLEST_PLAYABLE_BYTES = 4096;

const TakeSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  book: v.object({ bookId: v.string(), title: v.string() }),
  page: v.number(),
  title: v.string(),
  hasVideo: v.boolean(),
  extension: v.pipe(v.string(), v.regex(/^\w+$/)),
  startedAt: v.number(),
  /** Null until the recording has stopped. */
  durationSec: v.nullable(v.number()),
});

/** A recording that is not in the notes yet. */
export type Take = v.InferOutput<typeof TakeSchema>;

export interface FinishedTake extends Take {
  durationSec: number;
  file: FileRef;
  picture: FileRef | null;
}

const internal = (path: string): FileRef => ({ root: 'internal', path });
const folderOf = ({ id }: Take) => internal(`recording/${id}`);
const draftFiles = (take: Take) => filesAt(`${folderOf(take).path}/lesson`, take);
const keptFiles = (take: Take) => filesAt(`notes/lessons/${take.id}`, take);

function filesAt(stem: string, { extension }: Take) {
  return { file: internal(`${stem}.${extension}`), picture: internal(`${stem}.png`) };
}

/** Looks after each recording from its first byte until it is a note or discarded, across kills. */
export function createTakes(
  { keyValue, files }: Pick<Services, 'keyValue' | 'files'>,
  addNote: (take: FinishedTake) => Promise<void>,
) {
  const table = new Table(keyValue, 'take', TakeSchema);
  const offered$ = observablePrimitive<readonly FinishedTake[]>([]);

  const offer = (take: FinishedTake) => offered$.set([...offered$.peek(), take]);
  const withdraw = (take: Take) => offered$.set(offered$.peek().filter(({ id }) => id !== take.id));

  async function moveFiles(take: Take, from: typeof draftFiles, to: typeof draftFiles): Promise<void> {
    for (const part of ['file', 'picture'] as const) {
      if (await files.stat(from(take)[part])) await files.rename(from(take)[part], to(take)[part]);
    }
  }

  /** Also ends a save, whose files have left the folder by then. */
  async function discard(take: Take): Promise<void> {
    await files.remove(folderOf(take));
    await table.remove(take.id);
    withdraw(take);
  }

  async function keep(take: Take & { durationSec: number }): Promise<void> {
    const { file, picture } = keptFiles(take);
    try {
      await moveFiles(take, draftFiles, keptFiles);
      await addNote({ ...take, file, picture: (await files.stat(picture)) && picture });
    } catch (error) {
      await moveFiles(take, keptFiles, draftFiles);
      throw error;
    }
    await discard(take);
  }

  /** Null when nothing playable was written; the take is then discarded. */
  async function finish(take: Take, measuredSec: number | null): Promise<FinishedTake | null> {
    const { file, picture } = draftFiles(take);
    const written = await files.stat(file);
    if (!written || written.size < SMALLEST_PLAYABLE_BYTES) return discard(take).then(() => null);
    const seconds = measuredSec ?? (written.modifiedAt - take.startedAt) / 1000;
    const durationSec = Math.min(LIMIT_SEC, Math.max(1, Math.floor(seconds)));
    // On a full disk the record stays as it was, and the next launch goes by the file's date.
    await table.put(take.id, { ...take, durationSec }).catch(console.warn);
    return { ...take, durationSec, file, picture: (await files.stat(picture)) && picture };
  }

  /** Completes interrupted saves and offers the other takes. Resolves with how many were cut off unplayable. */
  async function recover(): Promise<number> {
    await table.load();
    let lost = 0;
    for (const take of table.all()) {
      if (await files.stat(keptFiles(take).file)) {
        await keep({ ...take, durationSec: take.durationSec ?? 0 });
        continue;
      }
      const finished = await finish(take, take.durationSec);
      if (finished) offer(finished);
      else if (take.durationSec === null) lost++;
    }
    return lost;
  }

  let recovery: Promise<number> | undefined;

  return {
    /** Registers a take, and resolves with the file to record it to. */
    async open(take: Take): Promise<FileRef> {
      await table.put(take.id, take);
      return draftFiles(take).file;
    },
    setPicture: (take: Take, png: Uint8Array) => files.write(draftFiles(take).picture, png),
    finish,
    offer,
    /** Puts an offer off until the next launch. */
    withdraw,
    /** The take that waits for the user's choice. Tracked by Legend State. */
    offered: (): FinishedTake | undefined => offered$.get()[0],
    keep,
    discard,
    recover: () => (recovery ??= recover()),
  };
}

export type Takes = ReturnType<typeof createTakes>;
