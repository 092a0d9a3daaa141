import { useEffect } from 'react';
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

export function useRefreshOnReturn(host: Host): void {
  useEffect(() => {
    const watch = AppState.addEventListener('change', status => {
      if (status === 'active') void refreshAccount(host);
    });
    return () => watch.remove();
  }, [host]);
}
