import type { CodeStore, CounterStore } from '@vireo/server';

function sweeperOf(rows: Map<string, { expiresAt: number }>): (now: number) => Promise<void> {
  return async now => {
    for (const [key, row] of rows) if (row.expiresAt <= now) rows.delete(key);
  };
}

export function memoryCodes(): CodeStore {
  const codes = new Map<string, { hash: string; tries: number; expiresAt: number }>();
  return {
    async replace(address, hash, expiresAt) {
      codes.set(address, { hash, tries: 0, expiresAt });
    },
    async spendTry(address, maxTries, now) {
      const code = codes.get(address);
      if (!code || code.tries >= maxTries || code.expiresAt <= now) return null;
      code.tries += 1;
      return code.hash;
    },
    redeem: async (address, hash) => codes.get(address)?.hash === hash && codes.delete(address),
    removeExpired: sweeperOf(codes),
  };
}

export function memoryCounters(): CounterStore {
  const counters = new Map<string, { count: number; expiresAt: number }>();
  return {
    async take(key, { limit, windowMs }, now) {
      const last = counters.get(key);
      const counter = last && last.expiresAt > now ? last : { count: 0, expiresAt: now + windowMs };
      if (counter.count >= limit) return false;
      counters.set(key, { ...counter, count: counter.count + 1 });
      return true;
    },
    async giveBack(key) {
      const counter = counters.get(key);
      if (counter && counter.count > 0) counter.count -= 1;
    },
    removeExpired: sweeperOf(counters),
  };
}
