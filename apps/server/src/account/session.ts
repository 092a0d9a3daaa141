import { METER_HEADERS, type Entitlement, type Usage } from '@vireo/contracts';
import type { Context, MiddlewareHandler } from 'hono';
import { Refusal, type SignedIn } from '../http';
import type { Stores } from '../stores';
import { sha256 } from './secrets';

export function reportUsage(context: Context<SignedIn>, usage: Usage): void {
  const { periodStart, secondsUntilReset } = context.get('period');
  context.header(METER_HEADERS.charsUsed, String(usage.charsUsed));
  context.header(METER_HEADERS.aiUsed, String(usage.aiUsed));
  context.header(METER_HEADERS.periodStart, periodStart);
  context.header(METER_HEADERS.secondsUntilReset, String(secondsUntilReset));
}

/** Reads the account as it stands. From here on any reply carries its usage. */
export async function loadAccount(context: Context<SignedIn>, { accounts }: Stores): Promise<void> {
  const { periodStart } = context.get('period');
  const account = await accounts.findBySession(context.get('tokenHash'), periodStart);
  if (!account) throw new Refusal('signed-out', 'This session has ended. Sign in again.');
  context.set('account', account);
  reportUsage(context, account.usage);
}

export function signedIn(stores: Stores): MiddlewareHandler<SignedIn> {
  return async (context, next) => {
    const token = /^Bearer +(\S+)$/i.exec(context.req.header('authorization') ?? '')?.[1];
    if (!token) throw new Refusal('signed-out', 'Send Authorization: Bearer <token>.');
    context.set('tokenHash', sha256(token));
    await loadAccount(context, stores);
    await next();
  };
}

function isSubscribed(context: Context<SignedIn>): boolean {
  const { expiresAt } = context.get('account');
  return expiresAt !== null && expiresAt > context.get('arrivedAt');
}

export function requireSubscription(context: Context<SignedIn>): void {
  if (!isSubscribed(context)) throw new Refusal('no-subscription', 'This needs a subscription.');
}

export const subscribed: MiddlewareHandler<SignedIn> = (context, next) => {
  requireSubscription(context);
  return next();
};

export function entitlementOf(context: Context<SignedIn>): Entitlement {
  const { expiresAt, usage } = context.get('account');
  return {
    active: isSubscribed(context),
    expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString(),
    ...usage,
    ...context.get('period'),
  };
}
