import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { STORAGE_ROOTS, useServices, type Volume } from '@/lib/services';
import { showFailure } from '@/shared';
import { bytesOfBooks, moverOf } from '../lib';

/** The mounted volumes, measured again when a card or a book comes or goes. Null until first measured. */
export function useVolumes(): readonly Volume[] | null {
  const services = useServices();
  const [mounted, setMounted] = useState<readonly Volume[] | null>(null);
  const usage = useSelector(() => STORAGE_ROOTS.map((root) => bytesOfBooks(services, root)).join());
  const job = useSelector(() => moverOf(services).job());

  useEffect(() => {
    const measure = () => void services.volumes.list().then(setMounted, showFailure);
    measure();
    return services.volumes.subscribe(measure);
  }, [services, usage, job]);

  return mounted;
}
