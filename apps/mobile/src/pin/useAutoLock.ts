import { useEffect, useRef } from 'react';
import { AppState, type TextInputProps, type ViewProps } from 'react-native';
import { useHost } from '../host';
import { onLeavingApp } from './leavingApp';
import { pinOf } from './pin';

const IDLE_MS = 3 * 60_000;
const CHECK_MS = 5000;

/** While `watching`, locks when the app is left or lies idle. Returns the props that notice use. */
export function useAutoLock(watching: boolean): ViewProps & Pick<TextInputProps, 'onChange'> {
  const host = useHost();
  const usedAt = useRef(0);

  useEffect(() => {
    if (!watching) return;
    const { lock } = pinOf(host);
    usedAt.current = host.clock.elapsed();
    const timer = setInterval(
      () => host.clock.elapsed() - usedAt.current >= IDLE_MS && lock(),
      CHECK_MS
    );
    const leaving = AppState.addEventListener('change', onLeavingApp(host, lock));
    return () => {
      clearInterval(timer);
      leaving.remove();
    };
  }, [host, watching]);

  const used = (): void => void (usedAt.current = host.clock.elapsed());
  // Typing arrives as key presses in a browser, and bubbles up as changes on a phone.
  return { onTouchStart: used, onPointerMove: used, onKeyDownCapture: used, onChange: used };
}
