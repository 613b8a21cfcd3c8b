import type { ComponentType } from 'react';
import type { Background } from './background';
import type { CatalogClient } from './catalogClient';
import type { Extractor } from './extractor';
import type { FileStore } from './files';
import type { KeyValueStore } from './keyValue';
import type { MediaServices } from './media';
import type { Network } from './network';
import type { PdfEngine } from './pdfEngine';
import type { Speech } from './speech';
import type { Transfer } from './transfer';
import type { Volumes } from './volumes';

/** All that features know of the device. An entry point chooses what implements it. */
export interface Services extends MediaServices {
  keyValue: KeyValueStore;
  /** Null in a build that was given no catalog address. */
  catalog: CatalogClient | null;
  volumes: Volumes;
  files: FileStore;
  transfer: Transfer;
  network: Network;
  background: Background;
  extractor: Extractor;
  pdf: PdfEngine;
  speech: Speech;
  /** Views that stay mounted above every screen, such as the phone's hidden engine page. */
  overlays: ComponentType[];
}
