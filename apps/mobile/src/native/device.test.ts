import { expect, test, vi } from 'vitest';
import { createDrawings } from './drawings';
import { keepAwake } from './keepAwake';
import { createNetwork } from './network';
import { createOwnerCheck } from './ownerCheck';
import { followPickers } from './pickers';
import { createSharing } from './sharing';
import { createTokenStore } from './tokenStore';
import { createVolume } from './volume';

test('the network state is followed without a probe', () => {
  let shouldProbe = () => true;
  let report, probed;
  const network = createNetwork({
    configure: settings => (shouldProbe = settings.reachabilityShouldRun),
    addEventListener(listener) {
      probed = shouldProbe();
      // With its probe off, the library calls the internet unreachable on iOS.
      report = isConnected => listener({ isConnected, isInternetReachable: false });
    },
  });
  const seen = [null, false, true].map(isConnected => (report(isConnected), network.isOnline()));
  expect(seen).toEqual([true, false, true]);
  expect(probed).toBe(false);
});

test.each([7, 15, 25, 30, 100, 150])(
  "each of Android's %i volume steps is restored",
  async steps => {
    let step;
    const volume = createVolume(
      {
        getVolume: async () => ({ volume: Math.fround(step / steps) }),
        setVolume: async level => (step = Math.trunc(Math.fround(Math.fround(level) * steps))),
      },
      'android'
    );
    for (let usual = 0; usual <= steps; usual++) {
      step = usual;
      const level = await volume.get();
      await volume.set(1);
      expect(step).toBe(steps);
      await volume.set(level);
      expect(step).toBe(usual);
    }
  }
);

test('a level that iOS has not yet read is never put back as silence', async () => {
  let level = 0.8;
  const volume = createVolume(
    { getVolume: async () => ({ volume: 0 }), setVolume: async next => (level = next) },
    'ios'
  );
  await volume.set(await volume.get());
  expect(level).toBeCloseTo(0.5);
});

test('the screen stays on in a window that Android has replaced', async () => {
  let held = false;
  let window;
  const library = {
    async activateKeepAwakeAsync() {
      if (!held) window.staysOn = true;
      held = true;
    },
    deactivateKeepAwake: async () => (held = window.staysOn = false),
  };
  for (window of [{ staysOn: false }, { staysOn: false }]) {
    await keepAwake(library);
    expect(window.staysOn).toBe(true);
  }
});

test('only Android is behind a picker, and only until it answers or fails', async () => {
  const pick = async () => ({ outcome: 'cancelled' });
  const save = () => Promise.reject(new Error('ENOSPC'));
  const pickers = { photos: { pick }, documents: { pick, save } };
  expect(followPickers(pickers, 'ios').isBehindPicker).toBeUndefined();
  const { photos, documents, isBehindPicker } = followPickers(pickers, 'android');
  for (const open of [photos.pick, documents.pick, documents.save]) {
    const choice = open();
    expect(isBehindPicker()).toBe(true);
    await Promise.allSettled([choice]);
    expect(isBehindPicker()).toBe(false);
  }
});

test('the token is kept on this device only', async () => {
  const items = new Map();
  const tokens = createTokenStore({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device' },
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (_user, password, { service, accessible }) =>
      items.set(service, { password, accessible }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  });
  await tokens.write('token');
  expect([...items.values()]).toEqual([{ password: 'token', accessible: 'this device' }]);
  expect(await tokens.read()).toBe('token');
  await tokens.clear();
  expect(await tokens.read()).toBeNull();
});

const ownerCheck = (level, authenticateAsync?) =>
  createOwnerCheck({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: async () => level,
    authenticateAsync,
  });

test('a passcode alone is enough for the owner check, and no lock is not', async () => {
  expect(await ownerCheck(1).enrol()).not.toBeNull();
  expect(await ownerCheck(0).enrol()).toBeNull();
});

test.each([
  [true, async () => ({ success: true })],
  [false, async () => ({ success: false, error: 'user_cancel' })],
  [false, () => Promise.reject(new Error('No activity'))],
])('only a success passes the owner check (%#)', async (passes, answer) => {
  expect(await ownerCheck(1, answer).verify('device', 'Reset the PIN')).toBe(passes);
});

test('a message is copied and shared as text, and closing the sheet is no failure', async () => {
  const setStringAsync = vi.fn(async () => true);
  const share = vi.fn(async () => ({ action: 'dismissedAction' }));
  const sharing = createSharing({ setStringAsync }, { share });
  await sharing.copy('<b>hi</b>');
  await sharing.share('<b>hi</b>');
  expect(setStringAsync).toHaveBeenCalledWith('<b>hi</b>');
  expect(share).toHaveBeenCalledWith({ message: '<b>hi</b>' });
});

test('only a bundled picture counts as a drawing', () => {
  const { has } = createDrawings(() => null, { water: 1 });
  expect(['water', 'dosa', 'constructor'].map(has)).toEqual([true, false, false]);
});
