import type { Host } from '../host';
import { pointerEventsOf } from '../selection';

const LEFT_MS = 45_000;

interface SystemKeyboard {
  isVisible(): boolean;
  dismiss(): void;
}

/**
 * Tells when whoever was touching or typing has gone, and when they are back. A system keyboard
 * that they left open is closed: it hides the way back, and its field takes a switch for typing.
 * Returns a function that stops watching.
 */
export function watchAttendance(
  host: Host,
  keyboard: SystemKeyboard,
  report: (isAttended: boolean) => void
): () => void {
  function leave(): void {
    if (keyboard.isVisible()) keyboard.dismiss();
    report(false);
  }

  let timer = setTimeout(leave, LEFT_MS);
  const stopListening = pointerEventsOf(host).onUse(() => {
    clearTimeout(timer);
    timer = setTimeout(leave, LEFT_MS);
    report(true);
  });
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
