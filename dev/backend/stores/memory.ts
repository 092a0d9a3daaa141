import { addUsage, fitsAllowance, NO_USAGE, type Usage } from '@vireo/contracts';
import type { Account, Clip, Receipt } from '@vireo/server';
import { randomUUID } from 'node:crypto';
import type { DevStores } from './devStores';
import { memoryCodes, memoryCounters } from './memorySignIn';

type Table<Row> = Map<string, Row & { userId: string }>;

function rowsOf<Row>(table: Table<Row>, userId: string): Row[] {
  return [...table.values()].filter(row => row.userId === userId);
}

function removeRows(table: Table<object>, userId: string): void {
  for (const [key, row] of table) if (row.userId === userId) table.delete(key);
}

/** No step awaits anything, which makes each one atomic. */
export function createMemoryStores(): DevStores {
  const users: Table<object> = new Map();
  const sessions: Table<object> = new Map();
  const subscriptions: Table<Receipt> = new Map();
  const clips: Table<{ clip: Clip; size: number }> = new Map();
  const ledger: Table<{ periodStart: string; usage: Usage }> = new Map();

  const usageOf = (userId: string, periodStart: string): Usage =>
    ledger.get(userId + periodStart)?.usage ?? NO_USAGE;

  function record(userId: string, periodStart: string, usage: Usage): Usage {
    ledger.set(userId + periodStart, { userId, periodStart, usage });
    return usage;
  }

  function accountOf(userId: string, periodStart: string): Account {
    const expiries = rowsOf(subscriptions, userId).map(held => held.expiresAt);
    const expiresAt = expiries.length > 0 ? Math.max(...expiries) : null;
    return { userId, expiresAt, usage: usageOf(userId, periodStart) };
  }

  function clipOf(userId: string, id: string): Clip | null {
    const row = clips.get(id);
    return row?.userId === userId ? row.clip : null;
  }

  return {
    codes: memoryCodes(),
    counters: memoryCounters(),
    accounts: {
      async ensure(email) {
        const user = users.get(email) ?? { userId: randomUUID() };
        users.set(email, user);
        return user.userId;
      },
      async addSession(userId, tokenHash) {
        sessions.set(tokenHash, { userId });
      },
      async removeSession(tokenHash) {
        sessions.delete(tokenHash);
      },
      async findBySession(tokenHash, periodStart) {
        const session = sessions.get(tokenHash);
        return session ? accountOf(session.userId, periodStart) : null;
      },
      async remove(userId, current) {
        for (const table of [users, sessions, clips]) removeRows(table, userId);
        for (const { periodStart } of rowsOf(ledger, userId)) {
          if (periodStart < current) ledger.delete(userId + periodStart);
        }
      },
    },
    ledger: {
      async charge({ userId, periodStart, arrivedAt, cost, limits }) {
        const { expiresAt, usage } = accountOf(userId, periodStart);
        if ((expiresAt ?? 0) <= arrivedAt || !fitsAllowance(usage, cost, limits)) return null;
        return record(userId, periodStart, addUsage(usage, cost));
      },
    },
    subscriptions: {
      async claim(userId, receipt, current) {
        const last = subscriptions.get(receipt.subscriptionId) ?? { ...receipt, userId };
        if (receipt.issuedAt < last.issuedAt) return;
        const tied = receipt.issuedAt === last.issuedAt;
        const expiresAt = Math.min(receipt.expiresAt, tied ? last.expiresAt : Infinity);
        subscriptions.set(receipt.subscriptionId, { ...receipt, expiresAt, userId });

        for (const { periodStart, usage } of rowsOf(ledger, last.userId)) {
          if (periodStart < current) continue;
          const own = usageOf(userId, periodStart);
          record(userId, periodStart, {
            charsUsed: Math.max(own.charsUsed, usage.charsUsed),
            aiUsed: Math.max(own.aiUsed, usage.aiUsed),
          });
        }
      },
    },
    media: {
      async add(userId, clip, size, limit) {
        if (rowsOf(clips, userId).reduce((sum, row) => sum + row.size, size) > limit) return null;
        const id = randomUUID();
        clips.set(id, { userId, clip, size });
        return id;
      },
      find: async (userId, id) => clipOf(userId, id),
      remove: async (userId, id) => clipOf(userId, id) !== null && clips.delete(id),
    },
    listAccounts: async periodStart =>
      [...users].map(([email, { userId }]) => ({ email, ...accountOf(userId, periodStart) })),
    async setUsage(userId, periodStart, usage) {
      record(userId, periodStart, { ...usageOf(userId, periodStart), ...usage });
    },
    dropSubscriptions: async userId => removeRows(subscriptions, userId),
    ping: async () => undefined,
    close: async () => undefined,
  };
}
