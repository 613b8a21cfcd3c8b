import type { Services } from '@/lib/services';
import { createServices, createVolumes } from '@/platform';
import { createCatalogClient } from '@/platform/catalogClient';
import { createCard } from './card/card';
import { limitWrites } from './card/limitWrites';
import { switchedExtractor } from './extractor';
import { CATALOG_URL } from './hostAddress';
import { switchedNetwork } from './network';
import { FaultPanel } from './panel/FaultPanel';
import { switches } from './switches';

/** The real services, with the stand-ins that the fault panel controls. */
export function createDevServices(): Services {
  void switches.load();
  const card = createCard(createVolumes(), () => real.files);
  const real: Services = createServices({ catalogUrl: CATALOG_URL, volumes: card.volumes });
  return {
    ...real,
    ...limitWrites(card, { ...real, extractor: switchedExtractor(real.extractor, real.files) }),
    catalog: createCatalogClient(CATALOG_URL, CATALOG_URL),
    network: switchedNetwork(real.network),
    overlays: [...real.overlays, () => <FaultPanel card={card} />],
  };
}
