import { countCharacters } from '@vireo/contracts/allowance';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService, takeTurns } from '../host';
import { noticesOf } from '../notices';
import { speechOf } from '../speech';
import { defineStoredState, storageOf } from '../storage';
import { draftShape, EMPTY_DRAFT, MAX_MESSAGE_LENGTH, type Draft } from './draft';

/** A second press this soon after the first is a shaky hand, not a change of mind. */
export const DOUBLE_TAP_MS = 600;

/** How long a cleared message can be brought back: whoever next holds the device must not see it. */
const UNDO_MS = 2 * 60_000;

const storedDraftOf = defineStoredState(
  'message',
  z.object({ draft: z.catch(draftShape, EMPTY_DRAFT) })
);

interface MessageState {
  draft: Draft;
  /** What Clear took away. It is never stored. */
  cleared: Draft | null;
}

export interface Message {
  state: StoreApi<MessageState>;
  /** Applies a change, or refuses one that passes the length limit and returns false. */
  edit(change: (draft: Draft) => Draft): boolean;
  clear(): void;
  undoClear(): void;
}

function isTooLong({ text }: Draft): boolean {
  // No character takes four code units, so a huge paste is refused without being counted.
  if (text.length > MAX_MESSAGE_LENGTH * 4) return true;
  return text.length > MAX_MESSAGE_LENGTH && countCharacters(text) > MAX_MESSAGE_LENGTH;
}

/** The one message that the Board and the Keyboard edit. Every change is stored. */
export const messageOf = defineService<Message>(host => {
  const stored = storedDraftOf(host);
  const state = createStore<MessageState>(() => ({ ...stored.state.getState(), cleared: null }));
  const inTurn = takeTurns();
  let isWriteWaiting = false;
  let clearedAt = -Infinity;
  let undoneAt = -Infinity;
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  const isJustAfter = (time: number): boolean => host.clock.elapsed() - time < DOUBLE_TAP_MS;

  /** Keys may come faster than a slow disk takes them, so each write takes the newest text. */
  function store(): void {
    if (isWriteWaiting) return;
    isWriteWaiting = true;
    void inTurn(() => {
      isWriteWaiting = false;
      return storageOf(host).write(stored.statements({ draft: state.getState().draft }));
    });
  }

  function set(draft: Draft, cleared: Draft | null): void {
    state.setState({ draft, cleared });
    store();
  }

  return {
    state,
    edit(change) {
      const { draft: before, cleared } = state.getState();
      const draft = change(before);
      if (isTooLong(draft)) {
        noticesOf(host).show('message.full', { limit: MAX_MESSAGE_LENGTH });
        return false;
      }
      undoneAt = -Infinity;
      if (draft !== before) set(draft, draft.text ? null : cleared);
      return true;
    },
    clear() {
      speechOf(host).stop();
      const { draft } = state.getState();
      if (!draft.text || isJustAfter(undoneAt)) return;
      clearedAt = host.clock.elapsed();
      set(EMPTY_DRAFT, draft);
      if (undoTimer !== undefined) clearTimeout(undoTimer);
      undoTimer = setTimeout(() => state.setState({ cleared: null }), UNDO_MS);
    },
    undoClear() {
      const { cleared } = state.getState();
      if (!cleared || isJustAfter(clearedAt)) return;
      undoneAt = host.clock.elapsed();
      set(cleared, null);
    },
  };
});
