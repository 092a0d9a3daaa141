import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';
import { defineService, useService } from '../host';

type Place = RefObject<View | null>;

interface Focus {
  /** For a view that can hold the keyboard's focus. */
  follow(place: Place): ViewProps;
  /** Moves the focus from the control that has it. Returns a function that hands it back. */
  lend(to: Place): () => void;
}

/** A text field is not followed, so it keeps the focus and goes on taking what is typed. */
export const focusOf = defineService<Focus>(() => {
  let holder: Place | undefined;

  function moveTo(place: Place): void {
    place.current?.focus();
    // Even if it refused, being under the next cover already: that one hands the focus back here.
    holder = place;
  }

  return {
    follow: place => ({
      onFocus: () => void (holder = place),
      onBlur: () => void (holder = undefined),
    }),
    lend(to) {
      const opener = holder;
      if (opener) moveTo(to);
      return () => {
        if (opener && holder?.current === null) moveTo(opener);
      };
    },
  };
});

/** Props for a view that takes the focus as it opens, and hands it back as it closes. */
export function useBorrowedFocus(isOpen: boolean): ViewProps & { ref: Place } {
  const focus = useService(focusOf);
  const ref = useRef<View>(null);
  const handBack = useRef<() => void>(undefined);
  // Not in a clean-up, which runs while the opener is still covered.
  useLayoutEffect(() => {
    handBack.current?.();
    handBack.current = isOpen ? focus.lend(ref) : undefined;
  }, [focus, isOpen]);
  return { ref, tabIndex: -1, onBlur: focus.follow(ref).onBlur };
}
