import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import type { StringKey } from '../i18n';
import { storageOf } from '../storage';

export interface Notice {
  key: StringKey;
  values?: Record<string, string | number>;
}

interface Notices {
  state: StoreApi<{ notice: Notice | null }>;
  /** Shows a line that goes by itself and blocks nothing. */
  show(key: StringKey, values?: Notice['values']): void;
  dismiss(): void;
}

export const noticesOf = defineService<Notices>(host => {
  const state = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  const show: Notices['show'] = (key, values) => state.setState({ notice: { key, values } });

  const storage = storageOf(host).state;
  const follow: Parameters<typeof storage.subscribe>[0] = (now, before) => {
    if (now.failedWrites > before.failedWrites) show('storage.writeFailed');
    if (before.usable && !now.usable && !now.successor) show('storage.unusable');
  };
  storage.subscribe(follow);
  // Storage may have failed before anything asked for the notices.
  follow(storage.getState(), storage.getInitialState());

  return { state, show, dismiss: () => state.setState({ notice: null }) };
});
