import { createReceiptCheck, type Receipt, type ReceiptCheck } from '@vireo/server';
import { SignJWT } from 'jose';
import { generateKeyPairSync, type KeyObject } from 'node:crypto';

const DAY = 86_400_000;

export const OUTCOMES = ['active', 'expired', 'failed'] as const;

type Outcome = (typeof OUTCOMES)[number];

interface Purchase {
  outcome: Outcome;
  /** A failed purchase's receipt is signed by a stranger, so the server refuses it. */
  receipt: string;
  expiresAt: string;
}

/** Stands in for an app store. */
export interface Shop {
  /** How a purchase ends when its caller does not say. */
  outcome: Outcome;
  sell(subscriptionId: string, outcome?: Outcome): Promise<Purchase>;
  check: ReceiptCheck;
}

/** Far enough either way that moving the clock to the next month changes no plan. */
export function expiryFor(outcome: Outcome, now: number): number {
  return outcome === 'expired' ? now - 40 * DAY : now + 365 * DAY;
}

export function signReceipt(receipt: Receipt, privateKey: KeyObject): Promise<string> {
  return new SignJWT({
    sub: receipt.subscriptionId,
    iat: receipt.issuedAt / 1000,
    exp: receipt.expiresAt / 1000,
  })
    .setProtectedHeader({ alg: 'EdDSA' })
    .sign(privateKey);
}

export function createShop(now: () => number): Shop {
  const keys = generateKeyPairSync('ed25519');
  let issuedAt = 0;
  const shop: Shop = {
    outcome: 'active',
    check: createReceiptCheck(keys.publicKey),
    async sell(subscriptionId, outcome = shop.outcome) {
      // Each receipt is the newest so far, wherever the test clock has been.
      issuedAt = Math.max(issuedAt + 1, Date.now());
      const expiresAt = expiryFor(outcome, now());
      const { privateKey } = outcome === 'failed' ? generateKeyPairSync('ed25519') : keys;
      const receipt = await signReceipt({ subscriptionId, issuedAt, expiresAt }, privateKey);
      return { outcome, receipt, expiresAt: new Date(expiresAt).toISOString() };
    },
  };
  return shop;
}
