export * as faults from '@/test/host/faults';
export { finish, pass, seeded, sleep, until } from './clock';
export { createDevice, deviceWith } from './device';
export { mockPdf } from './engines';
export { SYSTEMS } from './transfer';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
