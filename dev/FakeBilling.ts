import type { BillingService, StorePlan } from '@vireo/mobile/host';
import * as z from 'zod/mini';

const saleSchema = z.object({
  outcome: z.enum(['active', 'expired', 'failed']),
  receipt: z.string(),
});

/** An app store that sells the fake backend's receipts. Its control page sets how a sale ends. */
export function createFakeBilling(backendUrl: string): BillingService {
  const listeners = new Set<(plan: StorePlan) => void>();
  let plan: StorePlan = { state: 'none' };

  async function sell(): Promise<StorePlan> {
    const reply = await fetch(`${backendUrl}/dev/receipt`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{}',
    });
    const { outcome, receipt } = saleSchema.parse(await reply.json());
    if (outcome === 'failed') return { state: outcome };
    plan = { state: outcome, receipt };
    listeners.forEach(listener => listener(plan));
    return plan;
  }

  return {
    getPlan: async () => plan,
    buy: sell,
    restore: sell,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
