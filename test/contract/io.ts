import { background, network, volumes } from './device';
import { files } from './files';
import { transfer } from './transfer';

export const suites = { files, transfer, volumes, network, background };
