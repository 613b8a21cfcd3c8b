import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Connection } from './network';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('No services were handed in. Launch the app through start().');
  return services;
}

/** Makes a store that is built on first use, once for each set of services. */
export function perApp<T>(create: (services: Services) => T): (services: Services) => T {
  const instances = new WeakMap<Services, T>();
  return (services) => {
    const instance = instances.get(services) ?? create(services);
    instances.set(services, instance);
    return instance;
  };
}

export function useConnection(): Connection {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.current);
}
