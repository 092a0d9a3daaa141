import type * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../host';

const service = 'app.vireo.mobile.session';

export function createTokenStore(keychain: typeof Keychain): TokenStore {
  return {
    async read() {
      const stored = await keychain.getGenericPassword({ service });
      return stored ? stored.password : null;
    },
    async write(token) {
      const accessible = keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      if (!(await keychain.setGenericPassword('session', token, { service, accessible })))
        throw new Error('The keychain refused the token');
    },
    clear: async () => void (await keychain.resetGenericPassword({ service })),
  };
}
