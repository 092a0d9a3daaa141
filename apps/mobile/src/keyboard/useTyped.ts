import { useServiceState } from '../host';
import { messageOf } from '../message';
import { useHeldWhileScanned } from '../selection';
import { suggestionsOf, type Suggester } from '../suggestions';
import { typingOf } from './typing';

interface Typed {
  suggester: Suggester | null;
  /** The message up to the caret, which ends with the reading. */
  before: string;
  reading: string;
}

/** What suggestions are worked out from. */
export function useTyped(): Typed {
  return {
    suggester: useHeldWhileScanned(useServiceState(suggestionsOf, state => state.suggester)),
    before: useServiceState(messageOf, ({ draft }) => draft.text.slice(0, draft.caret)),
    reading: useServiceState(typingOf, state => state.reading),
  };
}
