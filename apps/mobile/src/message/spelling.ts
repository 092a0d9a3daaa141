import { splice, type Draft } from './draft';

/** For a message that ends in an unfinished word, the message before its last letter. */
const earlier = new WeakMap<Draft, Draft>();

/** Puts letters from a board's key in place of the message's end. */
export function spell(draft: Draft, letters: string, from: number): Draft {
  const next = splice(draft, from, draft.text.length, letters);
  if (!letters.endsWith(' ')) earlier.set(next, draft);
  return next;
}

/** One wrong key must not cost the whole word. Undefined unless a word is being spelled. */
export const unspell = (draft: Draft): Draft | undefined => earlier.get(draft);
