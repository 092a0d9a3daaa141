import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '../host';

export function createNetwork(netInfo: typeof NetInfo): Network {
  let online = true;
  // Before anything else: by default, listening starts a request to Google every minute.
  netInfo.configure({ reachabilityShouldRun: () => false });
  netInfo.addEventListener(({ isConnected }) => (online = isConnected !== false));
  return { isOnline: () => online };
}
