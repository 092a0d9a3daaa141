import type { Usage } from '@vireo/contracts';
import { createPostgresStores, openDatabase } from '@vireo/server';
import type { DevStores } from './devStores';

type AccountRow = Usage & { userId: string; email: string; expiresAt: Date | null };

export async function openPostgresStores(url: string): Promise<DevStores> {
  const database = await openDatabase(url, console.error);
  return {
    ...createPostgresStores(database),
    async listAccounts(periodStart) {
      const rows = await database.query<AccountRow>(
        `SELECT u.id AS "userId", email, max(s.expires_at) AS "expiresAt",
                coalesce(max(chars_used), 0) AS "charsUsed",
                coalesce(max(ai_requests_used), 0) AS "aiUsed"
         FROM users u
         LEFT JOIN subscriptions s ON s.user_id = u.id
         LEFT JOIN usage_ledger l ON l.user_id = u.id AND period_start = $1::date
         GROUP BY u.id ORDER BY email`,
        [periodStart]
      );
      return rows.map(({ userId, email, expiresAt, ...usage }) => ({
        userId,
        email,
        expiresAt: expiresAt?.getTime() ?? null,
        usage,
      }));
    },
    async setUsage(userId, periodStart, { charsUsed, aiUsed }) {
      await database.query(
        `INSERT INTO usage_ledger AS l VALUES ($1, $2::date, coalesce($3, 0), coalesce($4, 0))
         ON CONFLICT (user_id, period_start) DO UPDATE
         SET chars_used = coalesce($3, l.chars_used),
             ai_requests_used = coalesce($4, l.ai_requests_used)`,
        [userId, periodStart, charsUsed, aiUsed]
      );
    },
    async dropSubscriptions(userId) {
      await database.query('DELETE FROM subscriptions WHERE user_id = $1', [userId]);
    },
    close: database.close,
  };
}
