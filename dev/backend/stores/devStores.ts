import type { Usage } from '@vireo/contracts';
import type { Account, Stores } from '@vireo/server';

/** The server's stores, with the powers that only the control page may have. */
export interface DevStores extends Stores {
  listAccounts(periodStart: string): Promise<(Account & { email: string })[]>;
  setUsage(userId: string, periodStart: string, usage: Partial<Usage>): Promise<void>;
  dropSubscriptions(userId: string): Promise<void>;
  close(): Promise<void>;
}
