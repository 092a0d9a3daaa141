import { defineService, type StorePlan } from '../host';
import { storageOf } from '../storage';
import { entitlementOf } from './entitlement';
import { accountRecordOf } from './record';

/** `unconfirmed` is paid for but not yet seen by the server, and `refused` is seen and turned down. */
export type PurchaseOutcome = StorePlan['state'] | 'unconfirmed' | 'refused';

export type Purchase = 'buy' | 'restore';

interface Billing {
  purchase(kind: Purchase): Promise<PurchaseOutcome>;
  /** Gives the server a renewal, a refund or a purchase that it has not yet confirmed. */
  catchUp(): Promise<void>;
}

const FAILED: StorePlan = { state: 'failed' };

/** Carries the store's receipts to the server, which alone turns one into a plan. */
export const billingOf = defineService<Billing>(host => {
  const { billing } = host;
  const record = accountRecordOf(host);
  let settledReceipt: string | undefined;

  async function confirm(plan: StorePlan): Promise<PurchaseOutcome> {
    if (!('receipt' in plan)) return plan.state;
    const reply = await entitlementOf(host).confirm(plan.receipt);
    if (reply.failure && reply.failure !== 'bad-receipt') return 'unconfirmed';
    settledReceipt = plan.receipt;
    if (reply.failure) return 'refused';
    return reply.value.active ? 'active' : 'expired';
  }

  /** A receipt serves one account, so sending it for another would take the buyer's plan away. */
  function isBuyer(): boolean {
    const { signedIn, email, buyer } = record.state.getState();
    return signedIn && buyer === email;
  }

  async function passOn(plan: StorePlan): Promise<void> {
    if (isBuyer() && 'receipt' in plan && plan.receipt !== settledReceipt) await confirm(plan);
  }

  billing?.onChange(plan => {
    // After a restore the app has started afresh, and what is known here of the account is stale.
    if (storageOf(host).state.getState().successor) return;
    // A first purchase made in the store itself goes to whoever is signed in.
    const { signedIn, email, buyer } = record.state.getState();
    if (signedIn && buyer === null) void record.update({ buyer: email });
    void passOn(plan);
  });

  return {
    async purchase(kind) {
      if (!billing) return 'failed';
      // Stored first, so that a purchase outlives the app being closed at the store's sheet.
      const { email, buyer } = record.state.getState();
      await record.update({ buyer: buyer ?? email });
      const plan = await billing[kind]().catch(() => FAILED);
      if ('receipt' in plan) await record.update({ buyer: email });
      return confirm(plan);
    },
    async catchUp() {
      if (billing && isBuyer()) await passOn(await billing.getPlan().catch(() => FAILED));
    },
  };
});
