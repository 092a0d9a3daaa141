import { fromByteArray } from 'base64-js';
import type * as Fs from 'react-native-fs';
import type * as Connectivity from 'react-native-watch-connectivity';
import type { Watch } from '../host';
import { onReturn, type AppState } from './appState';

type Link = Omit<Watch, 'thumbnail'>;

type AppleLibrary = Pick<
  typeof Connectivity,
  | 'getIsPaired'
  | 'getIsWatchAppInstalled'
  | 'getApplicationContext'
  | 'updateApplicationContext'
  | 'watchEvents'
>;

/** The Kotlin module in modules/wear-link. */
export interface WearModule {
  countWatches(): Promise<{ connected: number; withApp: number; nearby: number }>;
  send(message: string): Promise<void>;
  addListener(event: 'onChange', listener: () => void): unknown;
}

export const appleLink = (
  library: AppleLibrary,
  fs: Pick<typeof Fs, 'mkdir' | 'LibraryDirectoryPath'>
): Link => ({
  async pairing() {
    if (!(await library.getIsPaired())) return 'none';
    return (await library.getIsWatchAppInstalled()) ? 'ready' : 'noApp';
  },
  onChange(listener) {
    library.watchEvents.addListener('paired', listener);
    library.watchEvents.addListener('installed', listener);
  },
  async send(list) {
    // The session keeps a copy of the list in this folder, which iCloud would back up.
    await fs.mkdir(`${fs.LibraryDirectoryPath}/Application Support`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    // The time makes each context new, so that a reinstalled watch app gets an unchanged list too.
    library.updateApplicationContext({ list, sentAt: Date.now() });
    // The call reports nothing, but the session keeps only a context that it has accepted.
    const kept = await library.getApplicationContext();
    if (kept?.list !== list) throw new Error('The watch session refused the list');
  },
});

export const wearLink = (module: WearModule): Link => ({
  async pairing() {
    const { connected, withApp, nearby } = await module.countWatches();
    if (nearby > 0) return 'ready';
    if (withApp > 0) return 'away';
    return connected > 0 ? 'noApp' : 'none';
  },
  onChange: listener => void module.addListener('onChange', listener),
  send: message => module.send(message),
});

export const createWatch = (
  link: Link,
  appState: AppState,
  redraw: (uri: string, maxSide: number) => Promise<Uint8Array>
): Watch => ({
  ...link,
  onChange(listener) {
    link.onChange(listener);
    // A watch may have come or gone while the app was suspended.
    onReturn(appState, listener);
  },
  thumbnail: async (uri, maxSide) => fromByteArray(await redraw(uri, maxSide)),
});
