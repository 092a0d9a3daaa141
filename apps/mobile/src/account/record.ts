import * as z from 'zod/mini';
import { useServiceState } from '../host';
import { defineStoredState } from '../storage';

const entitlementShape = z.object({
  active: z.boolean(),
  expiresAt: z.nullable(z.string()),
  charsUsed: z.number(),
  aiUsed: z.number(),
  periodStart: z.string(),
  /** By the device's clock, so it is only ever shown. */
  fetchedAt: z.number(),
});

/** What the server last said of the plan and the usage. */
export type KnownEntitlement = z.infer<typeof entitlementShape>;

const shape = z.object({
  signedIn: z.catch(z.boolean(), false),
  /** Outlasts a session that the server has ended, so that Account can ask for a new sign-in. */
  email: z.catch(z.nullable(z.string()), null),
  entitlement: z.catch(z.nullable(entitlementShape), null),
  /** The account that last bought or restored here. The store's receipts go to no other unasked. */
  buyer: z.catch(z.nullable(z.string()), null),
});

type AccountRecord = z.infer<typeof shape>;

export const accountRecordOf = defineStoredState('account', shape);

/** `expiresAt` plays no part: only the server's clock ends a plan. */
export const isSubscribed = ({ entitlement }: AccountRecord): boolean =>
  entitlement?.active === true;

export const useAccount = (): AccountRecord => useServiceState(accountRecordOf, record => record);

export const useSubscribed = (): boolean => useServiceState(accountRecordOf, isSubscribed);
