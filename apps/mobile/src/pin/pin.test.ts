import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { pinOf, pinRecordOf } from './pin';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function withPin(parts = {}) {
  const device = newDevice(parts);
  const host = await device.launch();
  const pin = pinOf(host);
  const prepared = await pin.prepare('048261');
  await pin.set(prepared);
  pin.lock();
  return { device, pin, prepared, record: pinRecordOf(host).state };
}

it('stores the PIN and its code only as salted hashes', async () => {
  const [first, second] = [await withPin(), await withPin()];
  const stored = first.device.sqlite.selectValues('SELECT json FROM setting').join();
  expect(stored).not.toMatch(new RegExp(`\\b(048261|${first.prepared.recoveryCode})\\b`));
  expect(first.record.getState().pinHash).not.toBe(second.record.getState().pinHash);
});

it('locks for 60 s after five failures, through restarts and a changed clock', async () => {
  const { device, pin } = await withPin();
  ['1111', '2222', '3333'].forEach(pin.tryPin);
  ['4444', '5555'].forEach(pinOf(await device.launch()).tryPin);
  await vi.advanceTimersByTimeAsync(20_000);

  vi.clearAllTimers();
  vi.setSystemTime(Date.now() + 86_400_000);
  const restarted = pinOf(await device.launch());
  await vi.advanceTimersByTimeAsync(39_999);
  expect(restarted.tryPin('048261')).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(restarted.tryPin('048261')).toBe(true);
});

it('counts wrong recovery codes towards the same lock', async () => {
  const { pin, prepared, record } = await withPin();
  for (let tries = 0; tries < 5; tries++) pin.recoverByCode('0');
  expect(pin.recoverByCode(prepared.recoveryCode ?? '')).toBe(false);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(pin.recoverByCode(prepared.recoveryCode ?? '')).toBe(true);
  expect(record.getState().pinHash).toBeNull();
});

it('uses the owner check in place of a code, and keeps the PIN if it fails', async () => {
  const verify = vi.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  const { pin, prepared, record } = await withPin({
    ownerCheck: { enrol: async () => 'owner', verify },
  });
  expect(prepared.recoveryCode).toBeNull();
  expect([await pin.recoverAsOwner(''), pin.state.getState().unlocked]).toEqual([false, false]);
  expect([await pin.recoverAsOwner(''), record.getState().pinHash]).toEqual([true, null]);
});
