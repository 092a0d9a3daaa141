import { createStore, type StoreApi } from 'zustand';
import { defineService, within, type Voice } from '../../host';

const LIST_TIMEOUT_MS = 2000;

interface VoiceList {
  /** Null until the device has answered, or has been waited for long enough. */
  state: StoreApi<{ voices: readonly Voice[] | null }>;
  refresh(): Promise<void>;
}

/** The device's voices, kept in memory so that a tap need not ask for them. */
export const voiceListOf = defineService<VoiceList>(host => {
  const state = createStore<{ voices: readonly Voice[] | null }>(() => ({ voices: null }));

  async function refresh(): Promise<void> {
    const listed = host.voices.list().then(voices => state.setState({ voices }));
    await Promise.allSettled([within(LIST_TIMEOUT_MS, listed)]);
    if (!state.getState().voices) state.setState({ voices: [] });
  }

  host.voices.onListChange(() => void refresh());
  void refresh();
  return { state, refresh };
});
