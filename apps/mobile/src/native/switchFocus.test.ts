import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { guardFocus } from './switchFocus';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** As on iOS: starting does nothing while the hidden view exists, even if it has lost the focus. */
function phone(shared = false) {
  const device = { focus: 'switches' as string | null, hasView: true, keyboard: false };
  const blur = () => void Object.assign(device, { focus: null, keyboard: false });
  const keys = {
    startListening() {
      if (!device.hasView) Object.assign(device, { hasView: true, focus: 'switches' });
    },
    stopListening: () => void (device.hasView = false),
  };
  const focus = {
    AppState: { addEventListener: () => ({ remove() {} }) },
    Keyboard: { isVisible: () => device.keyboard },
    fields: { currentlyFocusedInput: () => (device.focus === 'field' ? { blur } : null) },
  };
  const focusAfter = (ms: number) => vi.advanceTimersByTime(ms) && device.focus;
  return { device, blur, focusAfter, guard: guardFocus(keys, focus, shared) };
}

describe("the phone's switches", () => {
  it("take the focus back from the Keyboard's message field", () => {
    const { device, focusAfter } = phone();
    device.focus = 'field';
    expect(focusAfter(1500)).toBe('switches');
  });

  it('are not lost to a system keyboard that a switch has opened', () => {
    const { device, guard, focusAfter } = phone();
    guard.notePress();
    Object.assign(device, { focus: 'field', keyboard: true });
    expect(focusAfter(200)).toBe('switches');
  });

  it.each([
    { shared: false, keyboard: true },
    { shared: true, keyboard: false },
  ])('wait for someone who is typing by hand: %o', ({ shared, keyboard }) => {
    const { device, blur, focusAfter } = phone(shared);
    Object.assign(device, { focus: 'field', keyboard });
    expect(focusAfter(60_000)).toBe('field');
    blur();
    expect(focusAfter(100)).toBe('switches');
  });
});
