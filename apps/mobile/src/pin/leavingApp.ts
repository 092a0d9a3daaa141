import type { AppStateStatus } from 'react-native';
import type { Host } from '../host';

const PICKING_MS = 60_000;

/** Makes a listener that tells when the app is left. A short trip to a picker does not count. */
export function onLeavingApp(host: Host, onLeft: () => void): (status: AppStateStatus) => void {
  let hiddenAt: number | undefined;
  return status => {
    // The wall clock, since the other stops while the device sleeps.
    const now = host.clock.now();
    if (status === 'background') {
      if (host.isBehindPicker?.()) hiddenAt ??= now;
      else onLeft();
    } else if (hiddenAt !== undefined) {
      if (now < hiddenAt || now - hiddenAt >= PICKING_MS) onLeft();
      hiddenAt = undefined;
    }
  };
}
