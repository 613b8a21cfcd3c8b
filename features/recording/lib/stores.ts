import { notesOf } from '@/features/notes';
import { delay } from '@/lib/delay';
import { perApp } from '@/lib/services';
import { createStudio, type Clock } from './studio';
import { createTakes } from './takes';

const CLOCK: Clock = {
  now: () => performance.now(),
  wait: delay,
};

export const takesOf = perApp((services) =>
  createTakes(services, ({ id, book, page, title, file, picture, hasVideo, durationSec }) =>
    notesOf(services).addRecording({ id, book, page, title, file, picture, hasVideo, durationSec }),
  ),
);

export const studioOf = perApp((services) => createStudio(services, takesOf(services), CLOCK));
