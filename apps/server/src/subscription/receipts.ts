import { compactVerify, decodeJwt } from 'jose';
import type { KeyObject } from 'node:crypto';
import * as z from 'zod/mini';
import type { ReceiptCheck } from '../services';

const YEAR_10000 = 253_402_300_800;

const seconds = z.number().check(z.nonnegative(), z.lt(YEAR_10000));
const claimsSchema = z.object({
  sub: z.string().check(z.minLength(1), z.maxLength(255)),
  iat: seconds,
  exp: seconds,
});

export function createReceiptCheck(publicKey: KeyObject): ReceiptCheck {
  return async token => {
    try {
      // jwtVerify would throw away a receipt that has run out, which is how a refund arrives.
      await compactVerify(token, publicKey);
      const { sub, iat, exp } = claimsSchema.parse(decodeJwt(token));
      return {
        subscriptionId: `store:${sub}`,
        issuedAt: Math.round(iat * 1000),
        expiresAt: Math.round(exp * 1000),
      };
    } catch {
      return null;
    }
  };
}
