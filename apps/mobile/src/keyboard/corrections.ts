import { splice, type Draft } from '../message';

interface Corrections {
  /** The user has put the caret somewhere. */
  noteCaret(draft: Draft): void;
  noteKey(key: string): void;
  noteChip(before: Draft, after: Draft): void;
  /** For a chip to replace the whole of a word that the caret was put inside. */
  withoutRestOfWord(draft: Draft): Draft;
  /** What Backspace leaves, given what erasing one character would. */
  afterBackspace(draft: Draft, erased: Draft): Draft;
}

const WORD_PART = /^(?:['’]?[\p{L}\p{M}])+/u;

/** Remembers enough of the last edits to make a mistake quick to mend. */
export function createCorrections(): Corrections {
  /** The text after a caret that was put inside a word. Letters typed in front of one are not in it. */
  let rest = '';
  let chip: { before: Draft; after: Draft } | undefined;

  return {
    noteCaret({ text, caret }) {
      const isInside = /[\p{L}\p{M}]['’]?$/u.test(text.slice(Math.max(0, caret - 2), caret));
      rest = isInside ? text.slice(caret) : '';
    },
    noteKey(key) {
      if (!/^[\p{L}\p{M}'’]/u.test(key)) rest = '';
    },
    noteChip(before, after) {
      chip = after.text.charAt(after.caret - 1) === ' ' ? { before, after } : undefined;
    },
    withoutRestOfWord(draft) {
      const { text, caret } = draft;
      const part = text.slice(caret) === rest ? WORD_PART.exec(rest)?.[0] : undefined;
      return part ? splice(draft, caret, caret + part.length, '') : draft;
    },
    // The first press takes only the chip's space, for those who want to add an ending.
    afterBackspace(draft, erased) {
      if (chip?.after !== draft) return erased;
      if (draft.text.charAt(draft.caret - 1) === ' ') chip.after = erased;
      else if (chip.before.text !== draft.text) return chip.before;
      return erased;
    },
  };
}
