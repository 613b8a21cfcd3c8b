import { useMemo } from 'react';
import { useLanguage } from '@/lib/i18n';
import { SIMULATIONS, type Simulation } from '../lib/simulations';

/** Every simulation, in the interface's language where it is offered. */
export function useSimulations(): readonly Simulation[] {
  const arabic = useLanguage() === 'ar';
  return useMemo(
    () => (arabic ? SIMULATIONS.map((one) => ({ ...one, ...one.arabic })) : SIMULATIONS),
    [arabic],
  );
}
