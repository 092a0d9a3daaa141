export interface Network {
  /** What the system last reported. Finding out never sends a request. */
  isOnline(): boolean;
}

/** Keeps the session token out of the database and out of backups. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** What the store says of the subscription. The server confirms `receipt` before it counts. */
export type StorePlan =
  { state: 'none' | 'failed' } | { state: 'active' | 'expired'; receipt: string };

export interface BillingService {
  getPlan(): Promise<StorePlan>;
  buy(): Promise<StorePlan>;
  restore(): Promise<StorePlan>;
  onChange(listener: (plan: StorePlan) => void): () => void;
}
