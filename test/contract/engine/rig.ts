import type { Services } from '@/lib/services';
import { internal, type Rig } from '../support';

export interface EngineRig extends Rig, Pick<Services, 'extractor' | 'pdf'> {
  /** A file from `samples`. */
  sample(name: string): Promise<Uint8Array>;
  killEngine(): void;
}

export async function put({ files, sample }: EngineRig, name: string, to = internal(`books/${name}`)) {
  await files.write(to, await sample(name));
  return to;
}

/** The flaw or storage fault that the work failed with, or else its error's name. */
export const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'done',
    (error) => error.flaw ?? error.fault ?? error.name,
  );
