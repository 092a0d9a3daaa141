import { createStore } from 'zustand';
import { defineService } from '../host';
import { pictureUri } from '../storage';

/** The address of each stored picture that has been sought, or null if it cannot be shown. */
export const userPicturesOf = defineService(host => {
  const state = createStore<Record<string, string | null>>(() => ({}));
  const sought = new Set<string>();

  async function locate(id: string): Promise<void> {
    if (sought.has(id)) return;
    sought.add(id);
    state.setState({ [id]: await pictureUri(host, id).catch(() => null) });
  }

  return { state, locate, giveUp: (id: string): void => state.setState({ [id]: null }) };
});
