export { background, network, volumes } from './device';
export { files } from './files';
export { transfer } from './transfer';
