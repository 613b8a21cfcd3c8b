import { AppState } from 'react-native';
import type { FileStore, Services, Volumes } from '@/lib/services';
import { createEngineServices } from './engineServices';
import { pathOf } from './locate';
import { createEnginePage } from './phone/enginePage';
import { unpackPage } from './phone/enginePageFile';
import { engineViewOf } from './phone/engineView';
import { toUri } from './phone/uris';

/** Android delivers nothing to a view while the app is hidden, and iOS suspends the page. */
const isAsleep = () => AppState.currentState === 'background';

export function createEngine(volumes: Volumes, files: FileStore) {
  const page = createEnginePage(() => unpackPage(volumes, files));
  return {
    ...createEngineServices({ ...page.host, isAsleep }, files, (file) => pathOf(volumes, file).then(toUri)),
    overlays: [engineViewOf(page)],
  } satisfies Partial<Services>;
}
