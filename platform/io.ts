import type { Services, Volumes } from '@/lib/services';

type Io = Pick<Services, 'files' | 'transfer' | 'network' | 'background'>;

const connection = { online: true, metered: false };

export const createVolumes = () => ({}) as Volumes;
export const createIo = (_volumes: Volumes) =>
  ({ network: { current: () => connection, subscribe: () => () => {} } }) as Partial<Io> as Io;
