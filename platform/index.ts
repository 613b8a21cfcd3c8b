import type { Services, Volumes } from '@/lib/services';
import { createCatalogClient } from './catalogClient';
import { createEngine } from './engine';
import { createIo, createVolumes } from './io';
import { keyValue } from './keyValue';
import { createMedia } from './media';
import { createSpeech } from './speech';

export { createVolumes };

interface ServiceOptions {
  catalogUrl: string | undefined;
  volumes?: Volumes;
}

/** The real services of this platform. */
export function createServices({ catalogUrl, volumes = createVolumes() }: ServiceOptions): Services {
  const io = createIo(volumes);
  return {
    keyValue,
    catalog: catalogUrl ? createCatalogClient(catalogUrl) : null,
    volumes,
    speech: createSpeech(),
    ...io,
    ...createEngine(volumes, io.files),
    ...createMedia(volumes, io.files),
  };
}
