import { emailSchema, periodAt } from '@vireo/contracts';
import { DateTime } from 'luxon';
import { sha256 } from '../account';
import { Fault } from '../faults';
import type { Stores } from '../stores';

interface Grant {
  email: string;
  expiresAt: number;
}

/** The day named is the last whole day of the plan, in UTC. */
export function parseGrant(words: string[]): Grant {
  const [address, day, ...extra] = words;
  if (!address || !day || extra.length > 0) {
    throw new Fault('Usage: npm run grant -w apps/server -- <email> <YYYY-MM-DD>');
  }
  const email = emailSchema.safeParse(address);
  if (!email.success) throw new Fault(`"${address}" is not an email address.`);
  const lastDay = DateTime.fromFormat(day.trim(), 'yyyy-M-d', { zone: 'utc' });
  if (!lastDay.isValid) throw new Fault(`"${day}" is not a date in the form YYYY-MM-DD.`);
  return { email: email.data, expiresAt: lastDay.endOf('day').toMillis() };
}

/** An address has one grant, so a new date replaces the old and refills nothing. */
export async function grantSubscription(
  { accounts, subscriptions }: Stores,
  { email, expiresAt }: Grant,
  now: number
): Promise<void> {
  const receipt = { subscriptionId: `grant:${sha256(email)}`, issuedAt: now, expiresAt };
  await subscriptions.claim(await accounts.ensure(email), receipt, periodAt(now).periodStart);
}
