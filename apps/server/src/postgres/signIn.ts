import type { CodeStore, CounterStore } from '../stores';
import type { Database } from './database';

export function codeStore({ query }: Database): CodeStore {
  return {
    async replace(addressHash, codeHash, expiresAt) {
      await query(
        `INSERT INTO sign_in_codes (address_hash, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (address_hash) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
        [addressHash, codeHash, new Date(expiresAt)]
      );
    },
    async spendTry(addressHash, maxTries, now) {
      const [code] = await query<{ hash: string }>(
        `UPDATE sign_in_codes SET tries = tries + 1
         WHERE address_hash = $1 AND tries < $2 AND expires_at > $3 RETURNING code_hash AS hash`,
        [addressHash, maxTries, new Date(now)]
      );
      return code?.hash ?? null;
    },
    async redeem(addressHash, codeHash) {
      const removed = await query(
        'DELETE FROM sign_in_codes WHERE address_hash = $1 AND code_hash = $2 RETURNING true',
        [addressHash, codeHash]
      );
      return removed.length > 0;
    },
    async removeExpired(now) {
      await query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [new Date(now)]);
    },
  };
}

export function counterStore({ query }: Database): CounterStore {
  return {
    async take(key, { limit, windowMs }, now) {
      const counted = await query(
        `INSERT INTO counters AS c (key, count, expires_at) VALUES ($1, 1, $4)
         ON CONFLICT (key) DO UPDATE
         SET count = CASE WHEN c.expires_at <= $3 THEN 1 ELSE c.count + 1 END,
             expires_at = CASE WHEN c.expires_at <= $3 THEN $4 ELSE c.expires_at END
         WHERE c.count < $2 OR c.expires_at <= $3
         RETURNING true`,
        [key, limit, new Date(now), new Date(now + windowMs)]
      );
      return counted.length > 0;
    },
    async giveBack(key) {
      await query('UPDATE counters SET count = count - 1 WHERE key = $1 AND count > 0', [key]);
    },
    async removeExpired(now) {
      await query('DELETE FROM counters WHERE expires_at <= $1', [new Date(now)]);
    },
  };
}
