import type { TokenStore } from '@vireo/mobile/host';

const KEY = 'vireo-session';

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async token => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
