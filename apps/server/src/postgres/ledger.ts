import type { Usage } from '@vireo/contracts';
import type { LedgerStore } from '../stores';
import type { Database } from './database';

// A period travels as text, from which a cast to `date` takes the day as written, whatever the
// zone. It is never read back: pg would make it midnight in local time.
//
// FOR SHARE makes a charge and a move of its subscription take turns, so usage cannot be left
// behind with the previous holder.
const CHARGE = `
  INSERT INTO usage_ledger AS l (user_id, period_start, chars_used, ai_requests_used)
  SELECT user_id, $2::date, $4::int, $5::int FROM subscriptions
  WHERE user_id = $1 AND expires_at > $3 AND $4::int <= $6::int AND $5::int <= $7::int
  LIMIT 1 FOR SHARE
  ON CONFLICT (user_id, period_start) DO UPDATE
  SET chars_used = l.chars_used + $4, ai_requests_used = l.ai_requests_used + $5
  WHERE l.chars_used + $4 <= $6 AND l.ai_requests_used + $5 <= $7
  RETURNING chars_used AS "charsUsed", ai_requests_used AS "aiUsed"`;

export function ledgerStore({ query }: Database): LedgerStore {
  return {
    async charge({ userId, periodStart, arrivedAt, cost, limits }) {
      const [usage] = await query<Usage>(CHARGE, [
        userId,
        periodStart,
        new Date(arrivedAt),
        cost.charsUsed,
        cost.aiUsed,
        limits.charsUsed,
        limits.aiUsed,
      ]);
      return usage ?? null;
    },
  };
}
