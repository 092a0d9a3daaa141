import type { SubscriptionStore } from '../stores';
import type { Database } from './database';

export function subscriptionStore({ transaction }: Database): SubscriptionStore {
  return {
    claim: (userId, { subscriptionId, issuedAt, expiresAt }, periodStart) =>
      transaction(async query => {
        // Locks the row and takes the receipt's terms, but still names the last holder.
        const [last] = await query<{ holder: string }>(
          `INSERT INTO subscriptions AS s (id, user_id, issued_at, expires_at)
           VALUES ($1, $2, $3, $4)
           ON CONFLICT (id) DO UPDATE
           SET issued_at = $3,
               expires_at = CASE WHEN s.issued_at = $3 THEN least(s.expires_at, $4) ELSE $4 END
           WHERE s.issued_at <= $3
           RETURNING user_id AS holder`,
          [subscriptionId, userId, new Date(issuedAt), new Date(expiresAt)]
        );
        if (!last || last.holder === userId) return;

        await query('UPDATE subscriptions SET user_id = $2 WHERE id = $1', [
          subscriptionId,
          userId,
        ]);
        await query(
          `INSERT INTO usage_ledger AS l (user_id, period_start, chars_used, ai_requests_used)
           SELECT $1, period_start, chars_used, ai_requests_used FROM usage_ledger
           WHERE user_id = $2 AND period_start >= $3::date
           ON CONFLICT (user_id, period_start) DO UPDATE
           SET chars_used = greatest(l.chars_used, excluded.chars_used),
               ai_requests_used = greatest(l.ai_requests_used, excluded.ai_requests_used)`,
          [userId, last.holder, periodStart]
        );
      }),
  };
}
