import type { SwitchKey, SwitchKeysProps } from '@vireo/mobile/host';
import { useEffect } from 'react';

const KEYS: Partial<Record<string, SwitchKey>> = { ' ': 'space', Enter: 'enter' };

/** With no other key or touch for this long, the caregiver has gone and a field must not take the switch. */
const LEFT_MS = 45_000;

export function SwitchKeys({ onPress, shared }: SwitchKeysProps): null {
  useEffect(() => {
    const listening = new AbortController();
    // Ahead of the focused control, which would take a switch for a press of its own or a space.
    const options = { capture: true, signal: listening.signal };
    let isTabbing = false;
    let attendedAt = performance.now();

    function take(event: KeyboardEvent): void {
      if (event.key === 'Tab') isTabbing = true;
      const key = KEYS[event.key];
      if (!key) attendedAt = performance.now();
      const isAttended = shared && performance.now() - attendedAt < LEFT_MS;
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
      if (!key || (isAttended && (isTabbing || isTyping))) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) onPress(key);
    }

    function touch(): void {
      isTabbing = false;
      attendedAt = performance.now();
    }

    window.addEventListener('keydown', take, options);
    window.addEventListener('keyup', take, options);
    window.addEventListener('pointerdown', touch, options);
    return () => listening.abort();
  }, [onPress, shared]);
  return null;
}
