import { receiptRequestSchema } from '@vireo/contracts';
import { Hono } from 'hono';
import { entitlementOf, loadAccount, signedIn } from '../account';
import { configured, limitJson, parseJson, Refusal, type SignedIn } from '../http';
import type { Services } from '../services';

export function subscriptionRoutes({ stores, checkReceipt }: Services): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/entitlement', signedIn(stores), context => context.json(entitlementOf(context)))
    .post('/receipt', signedIn(stores), limitJson)
    .post('/receipt', parseJson(receiptRequestSchema), async context => {
      const check = configured(checkReceipt, 'store to confirm receipts with');
      const receipt = await check(context.req.valid('json').receipt);
      if (!receipt) throw new Refusal('bad-receipt', 'The store did not issue this receipt.');
      const { account, period } = context.var;
      await stores.subscriptions.claim(account.userId, receipt, period.periodStart);
      await loadAccount(context, stores);
      return context.json(entitlementOf(context));
    });
}
