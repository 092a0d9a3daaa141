import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { TextInput, ViewProps } from 'react-native';
import { useServiceState } from '../host';
import { speechOf } from '../speech';

interface FieldFocus {
  field: RefObject<TextInput | null>;
  /** For the view round the field and the keys. */
  handlers: ViewProps;
}

/** Keeps the focus in the field, so that its caret shows and a hardware keyboard reaches it. */
export function useFieldFocus(usesSystemKeys: boolean): FieldFocus {
  const field = useRef<TextInput>(null);
  const isCovered = useServiceState(speechOf, state => state.shown !== null);
  const isInFront = useIsFocused() && !isCovered;

  useLayoutEffect(() => {
    if (!isInFront) return;
    const input = field.current;
    input?.focus();
    // Also on a change of keys: the system opens or closes its keyboard only as the focus arrives.
    return () => input?.blur();
  }, [isInFront, usesSystemKeys]);

  // After a finger or a mouse only. Tab and screen readers keep their place among the keys.
  const refocus = (): void => {
    if (!usesSystemKeys) field.current?.focus();
  };
  return { field, handlers: { onPointerUp: refocus, onTouchEnd: refocus } };
}
