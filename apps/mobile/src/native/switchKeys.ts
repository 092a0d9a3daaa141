import type { useKeyEventListener } from 'expo-key-event';
import { useEffect, useRef } from 'react';
import type { SwitchKey, SwitchKeys } from '../host';
import { guardFocus, type Focus, type Guard } from './switchFocus';

const KEYS: Partial<Record<string, SwitchKey>> = { Space: 'space', Enter: 'enter' };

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
