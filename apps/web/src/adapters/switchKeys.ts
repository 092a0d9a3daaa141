import type { SwitchKey, SwitchKeysProps } from '@vireo/mobile/host';
import { useEffect, useRef } from 'react';

const KEYS: Partial<Record<string, SwitchKey>> = { ' ': 'space', Enter: 'enter' };

export function SwitchKeys({ onPress, shared }: SwitchKeysProps): null {
  const isTabbing = useRef(false);
  useEffect(() => {
    const listening = new AbortController();
    // Ahead of the focused control, which would take a switch for a press of its own or a space.
    const options = { capture: true, signal: listening.signal };

    function take(event: KeyboardEvent): void {
      if (event.key === 'Tab') isTabbing.current = true;
      const key = KEYS[event.key];
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
      if (!key || (shared && (isTabbing.current || isTyping))) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) onPress(key);
    }

    window.addEventListener('keydown', take, options);
    window.addEventListener('keyup', take, options);
    window.addEventListener('pointerdown', () => (isTabbing.current = false), options);
    return () => listening.abort();
  }, [onPress, shared]);
  return null;
}
