import type { Stores } from '../stores';
import { accountStore } from './accounts';
import type { Database } from './database';
import { ledgerStore } from './ledger';
import { mediaStore } from './media';
import { codeStore, counterStore } from './signIn';
import { subscriptionStore } from './subscriptions';

export function createPostgresStores(database: Database): Stores {
  return {
    accounts: accountStore(database),
    codes: codeStore(database),
    counters: counterStore(database),
    ledger: ledgerStore(database),
    subscriptions: subscriptionStore(database),
    media: mediaStore(database),
    async ping() {
      await database.query('SELECT 1');
    },
  };
}
