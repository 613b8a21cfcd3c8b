export { sha256Of } from './content';
export { CATALOG } from './faultPlan';
export * as faults from './faults';
export { startHost, type Host } from './host';
export { noise } from './noise';
export { largePdf } from './pdf/largePdf';
export { makePdf } from './pdf/smallPdf';
export { largeRar, makeRar } from './rar';
