import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Host } from './host';

/** Gives a host's one instance of a feature's state and actions. */
export type Service<T> = (host: Host) => T;

/** Builds on first use and keeps no global state, so a new host is a freshly started app. */
export function defineService<T>(create: (host: Host) => T): Service<T> {
  const instances = new WeakMap<Host, T>();
  return host => {
    const instance = instances.get(host) ?? create(host);
    instances.set(host, instance);
    return instance;
  };
}

export const HostContext = createContext<Host | null>(null);

export function useHost(): Host {
  const host = useContext(HostContext);
  if (!host) throw new Error('This component must be rendered inside App');
  return host;
}

export const useService = <T>(service: Service<T>): T => service(useHost());

export function useServiceState<State, Part>(
  service: Service<{ state: StoreApi<State> }>,
  select: (state: State) => Part
): Part {
  return useStore(useService(service).state, select);
}
