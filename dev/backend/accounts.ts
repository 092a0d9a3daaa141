import { periodAt, type Usage } from '@vireo/contracts';
import { expiryFor } from './shop';
import type { DevStores } from './stores';

export const PLANS = ['none', 'active', 'expired'] as const;

interface AccountChange extends Partial<Usage> {
  email: string;
  plan?: (typeof PLANS)[number];
}

const TEST_LOGINS: AccountChange[] = [
  { email: 'new@example.com', plan: 'none' },
  { email: 'subscribed@example.com', plan: 'active' },
  { email: 'limit@example.com', plan: 'active', charsUsed: 49_990, aiUsed: 100 },
  { email: 'expired@example.com', plan: 'expired' },
];

/** Creates the account if need be, and changes only what is named. */
export async function setAccount(
  stores: DevStores,
  { email, plan, ...usage }: AccountChange,
  now: number
): Promise<void> {
  const userId = await stores.accounts.ensure(email);
  const { periodStart } = periodAt(now);
  if (plan) await stores.dropSubscriptions(userId);
  if (plan && plan !== 'none') {
    const terms = {
      subscriptionId: `dev:${userId}`,
      issuedAt: now,
      expiresAt: expiryFor(plan, now),
    };
    await stores.subscriptions.claim(userId, terms, periodStart);
  }
  await stores.setUsage(userId, periodStart, usage);
}

/** Logins that a database already holds are left as they are. */
export async function addTestLogins(stores: DevStores, now: number): Promise<void> {
  const known = await stores.listAccounts(periodAt(now).periodStart);
  for (const login of TEST_LOGINS) {
    if (!known.some(({ email }) => email === login.email)) await setAccount(stores, login, now);
  }
}
