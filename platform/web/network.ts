import type { Network } from '@/lib/services';
import { trackConnection } from '../connection';

/** The Network Information API, which only some browsers have. */
type Link = EventTarget & { type?: string };

export function createNetwork(): Network {
  const link = (navigator as { connection?: Link }).connection;
  const read = () => ({ online: navigator.onLine, metered: link?.type === 'cellular' });
  return trackConnection(read(), (report) => {
    const onChange = () => report(read());
    addEventListener('online', onChange);
    addEventListener('offline', onChange);
    link?.addEventListener('change', onChange);
  });
}
