export { Lane, type EngineHost } from './lane';
export { death, EngineError, type FromWorker } from './protocol';
export type { EngineFile } from './worker/disk';
export { fromBase64, type FromPage, type ToPage } from './page/bridge';
