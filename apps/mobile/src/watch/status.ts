import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { defineService, useServiceState, type Pairing } from '../host';

export type WatchStatus = Pairing | 'unsupported' | 'failed' | 'full';

export const watchStatusOf = defineService(host => ({
  state: createStore<{ status: WatchStatus }>(() => ({
    status: host.watch ? 'none' : 'unsupported',
  })),
}));

export function useWatchStatusText(): string {
  const { t } = useTranslation();
  const status = useServiceState(watchStatusOf, state => state.status);
  return t(`watch.status.${status}`);
}
