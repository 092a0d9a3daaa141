import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { defineStoredState } from '../storage';
import { hashSecret, matchesHash } from './secret';

export const PIN_LENGTH = { min: 4, max: 6 };
export const MOST_TRIES = 5;
const LOCKOUT_MS = 60_000;

export const pinRecordOf = defineStoredState(
  'pin',
  z.object({
    pinHash: z.catch(z.nullable(z.string()), null),
    pinFailCount: z.catch(z.number(), 0),
    /** The wait that is left, not the time at which it ends: setting the clock cannot skip it. */
    lockoutMs: z.catch(z.number(), 0),
  })
);

export interface Pin {
  state: StoreApi<{ unlocked: boolean }>;
  /** Null removes the PIN. */
  set(pin: string | null): Promise<boolean>;
  tryUnlock(pin: string): boolean;
  lock(): void;
}

export const pinOf = defineService<Pin>(host => {
  const record = pinRecordOf(host);
  const state = createStore(() => ({ unlocked: false }));

  function countDownTo(end: number): void {
    const lockoutMs = Math.max(0, end - host.clock.elapsed());
    void record.update({ lockoutMs, pinFailCount: 0 });
    if (lockoutMs > 0) setTimeout(() => countDownTo(end), Math.min(1000, lockoutMs));
  }

  const { lockoutMs: left } = record.state.getState();
  if (left > 0) countDownTo(host.clock.elapsed() + left);

  return {
    state,
    lock: () => state.setState({ unlocked: false }),
    set(pin) {
      state.setState({ unlocked: true });
      return record.update({
        pinHash: pin && hashSecret(pin, host.randomBytes(16)),
        pinFailCount: 0,
      });
    },
    tryUnlock(pin) {
      const { pinHash, pinFailCount, lockoutMs } = record.state.getState();
      if (lockoutMs > 0) return false;
      const unlocked = pinHash === null || matchesHash(pin, pinHash);
      if (!unlocked && pinFailCount + 1 >= MOST_TRIES)
        countDownTo(host.clock.elapsed() + LOCKOUT_MS);
      else void record.update({ pinFailCount: unlocked ? 0 : pinFailCount + 1 });
      state.setState({ unlocked });
      return unlocked;
    },
  };
});
