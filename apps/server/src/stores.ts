import type { Usage } from '@vireo/contracts';

// Each method is one atomic step, and its caller names the limit, so the rules are written once
// and hold across processes. Times are epoch milliseconds from the server's clock.

export interface Account {
  userId: string;
  /** The latest expiry among the subscriptions that it holds. */
  expiresAt: number | null;
  usage: Usage;
}

export interface AccountStore {
  /** The id of this address's user, who is created if need be. */
  ensure(email: string): Promise<string>;
  addSession(userId: string, tokenHash: string): Promise<void>;
  removeSession(tokenHash: string): Promise<void>;
  findBySession(tokenHash: string, periodStart: string): Promise<Account | null>;
  /**
   * Erases the address, its sessions, media and earlier months. Subscriptions and this month's
   * counts stay under an id that now names nobody, so that restoring refills nothing.
   */
  remove(userId: string, periodStart: string): Promise<void>;
}

export interface CodeStore {
  /** Voids the address's earlier code. */
  replace(addressHash: string, codeHash: string, expiresAt: number): Promise<void>;
  /** Spends a try and gives the code's hash, or null if no live code has one left. */
  spendTry(addressHash: string, maxTries: number, now: number): Promise<string | null>;
  /** True for exactly one caller. */
  redeem(addressHash: string, codeHash: string): Promise<boolean>;
  removeExpired(now: number): Promise<void>;
}

export interface Rate {
  limit: number;
  /** The window opens with its first event. */
  windowMs: number;
}

export interface CounterStore {
  /** Counts one event if the rate has room for it. */
  take(key: string, rate: Rate, now: number): Promise<boolean>;
  giveBack(key: string): Promise<void>;
  removeExpired(now: number): Promise<void>;
}

export interface Charge {
  userId: string;
  periodStart: string;
  arrivedAt: number;
  cost: Usage;
  limits: Usage;
}

export interface LedgerStore {
  /**
   * Adds the cost if the total stays within the limits and the user still holds a subscription
   * that was live on arrival. Gives the new total, or null having changed nothing.
   */
  charge(charge: Charge): Promise<Usage | null>;
}

export interface Receipt {
  subscriptionId: string;
  issuedAt: number;
  expiresAt: number;
}

export interface SubscriptionStore {
  /**
   * Gives the subscription to this user, whose usage rises to at least its last holder's. A
   * receipt older than the one on record changes nothing; of two issued together, the earlier
   * expiry stands.
   */
  claim(userId: string, receipt: Receipt, periodStart: string): Promise<void>;
}

export interface Clip {
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface MediaStore {
  /** Gives the new clip's id, or null if `size` more would take the user past `limit`. */
  add(userId: string, clip: Clip, size: number, limit: number): Promise<string | null>;
  find(userId: string, id: string): Promise<Clip | null>;
  remove(userId: string, id: string): Promise<boolean>;
}

export interface Stores {
  accounts: AccountStore;
  codes: CodeStore;
  counters: CounterStore;
  ledger: LedgerStore;
  subscriptions: SubscriptionStore;
  media: MediaStore;
  /** Rejects while the stores cannot be reached. */
  ping(): Promise<void>;
}
