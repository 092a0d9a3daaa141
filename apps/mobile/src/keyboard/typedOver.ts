import { defineService } from '../host';
import { messageOf, talkOf, type Draft } from '../message';

/** Whoever next holds the device must not be able to bring an old message back. */
const KEPT_MS = 60_000;

interface TypedOver {
  /** To be called just before a key replaces selected text. */
  keep(): void;
  /** Swaps the message with the one that was kept. Returns false if there is none. */
  undo(): boolean;
}

/** Undo for typing over a selection. A browser drops its own as soon as we set a capital. */
export const typedOverOf = defineService<TypedOver>(host => {
  const message = messageOf(host);
  let kept: { draft: Draft; at: number } | undefined;

  function keep(): void {
    kept = { draft: message.state.getState().draft, at: host.clock.elapsed() };
  }

  message.state.subscribe(({ draft, cleared }, { draft: before }) => {
    // After a later cut of several characters, that is what the user means to undo.
    const isLaterCut = before !== kept?.draft && draft.text.length < before.text.length - 1;
    if (cleared || isLaterCut) kept = undefined;
  });
  talkOf(host).onTalk(({ type }) => {
    if (type === 'message') kept = undefined;
  });

  return {
    keep,
    undo() {
      if (!kept || host.clock.elapsed() - kept.at > KEPT_MS) return false;
      const { draft } = kept;
      keep();
      return message.edit(() => draft);
    },
  };
});
