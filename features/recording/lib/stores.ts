import { notesOf } from '@/features/notes';
import { perApp } from '@/lib/services';
import { createStudio, type Clock } from './studio';
import { createTakes } from './takes';

const CLOCK: Clock = {
  now: () => performance.now(),
  wait: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
};

export const takesOf = perApp((services) =>
  createTakes(services, ({ id, book, page, title, file, picture, hasVideo, durationSec }) =>
    notesOf(services).addRecording({ id, book, page, title, file, picture, hasVideo, durationSec }),
  ),
);

export const studioOf = perApp((services) => createStudio(services, takesOf(services), CLOCK));
