import type { FieldChange, Span } from './typing';

/** A phone reports the selection with a change. A browser's event has the field and `isComposing`. */
interface ChangeEvent {
  text: string;
  target: number | { selectionEnd: number };
  selection?: Span;
  isComposing?: boolean;
}

/** Only a browser's event has more than `key`. */
interface KeyEvent {
  key: string;
  keyCode?: number;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
  isComposing?: boolean;
  repeat?: boolean;
}

export function changeOf(event: ChangeEvent, usesSystemKeys: boolean): FieldChange {
  const { text, target, selection, isComposing } = event;
  const caret = selection?.end ?? (typeof target === 'object' ? target.selectionEnd : text.length);
  // A system keyboard sets its own capitals, and a phone does not say when it is composing.
  const isPlainKey = isComposing === false && !usesSystemKeys;
  return { text, caret, ruled: isComposing ? 'none' : isPlainKey ? 'all' : 'marks' };
}

/** The Enter that confirms a composition has another code. */
const ENTER = 13;

/** A browser's Enter. A phone submits the field instead. */
export function enterOf({
  keyCode,
  shiftKey,
  isComposing,
  repeat,
}: KeyEvent): 'pressed' | 'held' | null {
  if (keyCode !== ENTER || shiftKey || isComposing) return null;
  return repeat ? 'held' : 'pressed';
}

export const isUndo = ({ key, ctrlKey, metaKey }: KeyEvent): boolean =>
  Boolean(ctrlKey || metaKey) && key.toLowerCase() === 'z';

interface ScrollEvent {
  contentOffset?: { y: number };
  target?: { scrollTop: number };
}

/** A phone reports how far the field has scrolled. A browser's event has the field. */
export const scrollOf = ({ contentOffset, target }: ScrollEvent): number =>
  contentOffset?.y ?? target?.scrollTop ?? 0;

const ECHO_MS = 150;

/**
 * Android reports the caret moves that we make, and may do so after the next key, which would pull
 * the caret back. A browser's event, known by its `type`, always reads the field as it is now.
 */
export const isLateEcho = (event: object, msSincePlaced: number): boolean =>
  !('type' in event) && msSincePlaced < ECHO_MS;
