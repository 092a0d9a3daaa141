import type { useKeyEventListener } from 'expo-key-event';
import { useEffect, useRef } from 'react';
import type { SwitchKey, SwitchKeys } from '../host';

const KEYS: Partial<Record<string, SwitchKey>> = { Space: 'space', Enter: 'enter' };
const CHECK_MS = 100;
/** In checks: long enough for a screen to open, and for the system's keyboard to rise. */
const PATIENCE = 10;

interface Focus {
  AppState: { addEventListener(type: 'change', listener: (state: string) => void): Subscription };
  Keyboard: { isVisible(): boolean };
  fields: { currentlyFocusedInput(): { blur(): void } | null };
}

interface Subscription {
  remove(): void;
}

interface Guard extends Subscription {
  notePress(): void;
}

/**
 * The library hears keys through a hidden view that must hold the focus, and any text field takes
 * that away for good. This takes it back, unless someone has opened the system's keyboard by hand.
 */
export function guardFocus(
  keys: ReturnType<typeof useKeyEventListener>,
  { AppState, Keyboard, fields }: Focus,
  shared: boolean
): Guard {
  let sincePress = PATIENCE;
  let sinceFocus = 0;

  function reclaim(): void {
    keys.stopListening();
    keys.startListening();
  }

  const timer = setInterval(() => {
    const field = fields.currentlyFocusedInput();
    if (!field && sinceFocus > 0) reclaim();
    sinceFocus = field ? sinceFocus + 1 : 0;
    sincePress += 1;
    const isUnused = sinceFocus > PATIENCE && !Keyboard.isVisible();
    if (!shared && (sincePress < PATIENCE || isUnused)) field?.blur();
  }, CHECK_MS);
  const returning = AppState.addEventListener('change', state => {
    if (state === 'active' && !fields.currentlyFocusedInput()) reclaim();
  });
  if (!fields.currentlyFocusedInput()) reclaim();

  return {
    notePress: () => void (sincePress = 0),
    remove() {
      clearInterval(timer);
      returning.remove();
    },
  };
}

export function createSwitchKeys(useKeys: typeof useKeyEventListener, focus: Focus): SwitchKeys {
  return function Switches({ onPress, shared }) {
    const guard = useRef<Guard>(undefined);
    const { startListening, stopListening } = useKeys(
      event => {
        const key = KEYS[event.key];
        if (!key || event.repeat) return;
        guard.current?.notePress();
        onPress(key);
      },
      // Without this a held switch is reported as many presses, none marked as a repeat.
      { captureModifiers: true }
    );
    useEffect(() => {
      guard.current = guardFocus({ startListening, stopListening }, focus, shared);
      return guard.current.remove;
    }, [startListening, stopListening, shared]);
    return null;
  };
}
