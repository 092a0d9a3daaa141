import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { dialogsOf } from '../controls';
import { defineService } from '../host';
import { defineStoredState } from '../storage';
import { hashSecret, matchesHash } from './secret';

export const PIN_LENGTH = { min: 4, max: 6 };
export const RECOVERY_CODE_LENGTH = 9;
export const MOST_TRIES = 5;
const LOCKOUT_MS = 60_000;

const maybeText = z.catch(z.nullable(z.string()), null);

export const pinRecordOf = defineStoredState(
  'pin',
  z.object({
    pinHash: maybeText,
    ownerEnrolment: maybeText,
    recoveryHash: maybeText,
    pinFailCount: z.catch(z.number(), 0),
    /** The wait that is left, not the time at which it ends: setting the clock cannot skip it. */
    lockoutMs: z.catch(z.number(), 0),
  })
);

/** A PIN with its way back in: the device-owner check or, where there is none, a code. */
export interface NewPin {
  pin: string;
  ownerEnrolment: string | null;
  recoveryCode: string | null;
}

export interface Pin {
  state: StoreApi<{ unlocked: boolean }>;
  prepare(pin: string): Promise<NewPin>;
  /** Null removes the PIN. */
  set(next: NewPin | null): Promise<boolean>;
  tryPin(pin: string): boolean;
  /** These two remove a forgotten PIN. */
  recoverByCode(code: string): boolean;
  recoverAsOwner(reason: string, cancelLabel: string): Promise<boolean>;
  lock(): void;
}

export const pinOf = defineService<Pin>(host => {
  const record = pinRecordOf(host);
  const state = createStore(() => ({ unlocked: false }));
  const hash = (secret: string | null | undefined): string | null =>
    secret ? hashSecret(secret, host.randomBytes(16)) : null;

  function countDownTo(end: number): void {
    const lockoutMs = Math.max(0, end - host.clock.elapsed());
    void record.update({ lockoutMs, pinFailCount: 0 });
    if (lockoutMs > 0) setTimeout(() => countDownTo(end), Math.min(1000, lockoutMs));
  }

  /** Wrong PINs and wrong recovery codes count towards the same lockout. */
  function attempt(secret: string, expected: string | null): boolean {
    const { pinFailCount, lockoutMs } = record.state.getState();
    if (lockoutMs > 0) return false;
    const matches = expected !== null && matchesHash(secret, expected);
    if (!matches && pinFailCount + 1 >= MOST_TRIES) countDownTo(host.clock.elapsed() + LOCKOUT_MS);
    else void record.update({ pinFailCount: matches ? 0 : pinFailCount + 1 });
    state.setState({ unlocked: matches });
    return matches;
  }

  async function set(next: NewPin | null): Promise<boolean> {
    const before = record.state.getState();
    state.setState({ unlocked: true });
    const stored = await record.update({
      pinHash: hash(next?.pin),
      ownerEnrolment: next?.ownerEnrolment ?? null,
      recoveryHash: hash(next?.recoveryCode),
      pinFailCount: 0,
    });
    if (!stored) record.state.setState(before);
    return stored;
  }

  function removeIf(proven: boolean): boolean {
    if (proven) void set(null);
    return proven;
  }

  const { lockoutMs: left } = record.state.getState();
  if (left > 0) countDownTo(host.clock.elapsed() + left);

  return {
    state,
    set,
    async prepare(pin) {
      const ownerEnrolment = await host.ownerCheck.enrol().catch(() => null);
      const digits = Array.from(host.randomBytes(RECOVERY_CODE_LENGTH), byte => byte % 10);
      return {
        pin,
        ownerEnrolment,
        recoveryCode: ownerEnrolment === null ? digits.join('') : null,
      };
    },
    tryPin: pin => attempt(pin, record.state.getState().pinHash),
    recoverByCode: code => removeIf(attempt(code, record.state.getState().recoveryHash)),
    async recoverAsOwner(reason, cancelLabel) {
      const { ownerEnrolment } = record.state.getState();
      return removeIf(
        ownerEnrolment !== null &&
          (await host.ownerCheck.verify(ownerEnrolment, reason, cancelLabel).catch(() => false))
      );
    },
    lock() {
      if (!state.getState().unlocked) return;
      // An open "Delete?" must not be left for someone without the PIN to answer.
      dialogsOf(host).answer(null);
      state.setState({ unlocked: false });
    },
  };
});
