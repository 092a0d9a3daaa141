import type * as Clipboard from 'expo-clipboard';
import type { ShareStatic } from 'react-native';
import type { Sharing } from '../host';

export function createSharing(clipboard: typeof Clipboard, sheet: ShareStatic): Sharing {
  return {
    copy: async text => void (await clipboard.setStringAsync(text)),
    share: async message => void (await sheet.share({ message })),
  };
}
