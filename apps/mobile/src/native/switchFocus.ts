import type { useKeyEventListener } from 'expo-key-event';
import { onReturn, type AppState, type Subscription } from './appState';

const CHECK_MS = 100;
/** In checks: long enough for a screen to open, and for the system's keyboard to rise. */
const PATIENCE = 10;

export interface Focus {
  AppState: AppState;
  Keyboard: { isVisible(): boolean };
  fields: { currentlyFocusedInput(): { blur(): void } | null };
}

export interface Guard extends Subscription {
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
    if (fields.currentlyFocusedInput()) return;
    keys.stopListening();
    keys.startListening();
  }

  const timer = setInterval(() => {
    const field = fields.currentlyFocusedInput();
    if (sinceFocus > 0) reclaim();
    sinceFocus = field ? sinceFocus + 1 : 0;
    sincePress += 1;
    const isUnused = sinceFocus > PATIENCE && !Keyboard.isVisible();
    if (!shared && (sincePress < PATIENCE || isUnused)) field?.blur();
  }, CHECK_MS);
  const returning = onReturn(AppState, reclaim);
  reclaim();

  return {
    notePress: () => void (sincePress = 0),
    remove() {
      clearInterval(timer);
      returning.remove();
    },
  };
}
