import type { Usage } from '@vireo/contracts';
import { Fault } from '../faults';
import type { AccountStore } from '../stores';
import type { Database } from './database';

type AccountRow = Usage & { userId: string; expiresAt: Date | null };

export function accountStore({ query }: Database): AccountStore {
  return {
    async ensure(email) {
      // DO NOTHING would return no row for an address that is already there.
      const [user] = await query<{ id: string }>(
        `INSERT INTO users (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
        [email]
      );
      if (!user) throw new Fault('The user was not stored.');
      return user.id;
    },
    async addSession(userId, tokenHash) {
      await query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
        tokenHash,
        userId,
      ]);
    },
    async removeSession(tokenHash) {
      await query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },
    async findBySession(tokenHash, periodStart) {
      const [row] = await query<AccountRow>(
        `SELECT s.user_id AS "userId",
                (SELECT max(expires_at) FROM subscriptions WHERE user_id = s.user_id) AS "expiresAt",
                coalesce(l.chars_used, 0) AS "charsUsed",
                coalesce(l.ai_requests_used, 0) AS "aiUsed"
         FROM sessions s
         LEFT JOIN usage_ledger l ON l.user_id = s.user_id AND l.period_start = $2::date
         WHERE s.token_hash = $1`,
        [tokenHash, periodStart]
      );
      if (!row) return null;
      const { userId, expiresAt, ...usage } = row;
      return { userId, expiresAt: expiresAt?.getTime() ?? null, usage };
    },
    async remove(userId, periodStart) {
      await query(
        `WITH erased AS (DELETE FROM users WHERE id = $1)
         DELETE FROM usage_ledger WHERE user_id = $1 AND period_start < $2::date`,
        [userId, periodStart]
      );
    },
  };
}
