import { AppState } from 'react-native';
import type { Host } from '../host';
import { billingOf } from './billing';
import { entitlementOf } from './entitlement';
import { accountRecordOf } from './record';

/** With no account, this asks nothing of the server or the store. */
export async function refreshAccount(host: Host): Promise<void> {
  if (!accountRecordOf(host).state.getState().signedIn) return;
  await Promise.all([entitlementOf(host).refresh(), billingOf(host).catchUp()]);
}

/** Refreshes now, and on every return to the app. */
export function keepAccountFresh(host: Host): void {
  void refreshAccount(host);
  AppState.addEventListener('change', status => {
    if (status === 'active') void refreshAccount(host);
  });
}
