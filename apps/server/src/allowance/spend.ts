import { fitsAllowance, MONTHLY_LIMITS, type Usage } from '@vireo/contracts';
import type { Context } from 'hono';
import { loadAccount, reportUsage, requireSubscription } from '../account';
import { Refusal, type SignedIn } from '../http';
import type { Stores } from '../stores';

function allowanceUsed(): Refusal {
  return new Refusal('allowance-used', 'This would pass the monthly allowance. It cost nothing.');
}

/**
 * Check, generate, charge. The check only spares the engine: the charge decides. Nothing is
 * reserved meanwhile, so no failure or crash leaves anything to refund.
 */
export async function spendAllowance<Result>(
  context: Context<SignedIn>,
  stores: Stores,
  cost: Usage,
  generate: (gone: AbortSignal) => Promise<Result>
): Promise<Result> {
  const { account, arrivedAt, period, gone } = context.var;
  if (!fitsAllowance(account.usage, cost)) throw allowanceUsed();

  const result = await generate(gone);
  if (gone.aborted) throw new Refusal('bad-request', 'The client has gone.');

  const usage = await stores.ledger.charge({
    userId: account.userId,
    periodStart: period.periodStart,
    arrivedAt,
    cost,
    limits: MONTHLY_LIMITS,
  });
  if (!usage) {
    // Another request took the room, or another account the subscription.
    await loadAccount(context, stores);
    requireSubscription(context);
    throw allowanceUsed();
  }
  reportUsage(context, usage);
  return result;
}
