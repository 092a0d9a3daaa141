import { splice, spliceWord, type Draft } from '../../message';
import type { Suggestion } from '../../suggestions';
import { isOneOf, textBefore, type Writing } from './writing';

const ENDS_IN_WORD = /[\p{L}\p{M}\p{N}\p{So}\p{Sk}]$/u;

/** Keys may have landed since the chip was pressed. It never replaces a word that they began. */
function startOf({ text, caret }: Draft, { follows, offeredAt = caret }: Suggestion): number {
  const before = text.slice(0, caret);
  const isStale = !before.startsWith(follows) || /\s\S/.test(before.slice(offeredAt));
  return isStale ? caret : follows.length;
}

/** Puts a chip in place of what was typed for it, with the spaces that it needs. */
export function insertChip(draft: Draft, chip: Suggestion, writing: Writing): Draft {
  const { separator, closingMarks, elided } = writing;
  const { text, caret } = draft;
  const start = startOf(draft, chip);

  const touches =
    isOneOf(closingMarks, text.charAt(caret - 1)) || ENDS_IN_WORD.test(textBefore(draft));
  const leading = start === caret && touches ? separator : '';
  const next = text.charAt(caret);
  const trailing = isOneOf(closingMarks, next) || elided?.test(chip.label) ? '' : separator;
  const cleared = splice(draft, start, caret + (next === trailing ? trailing.length : 0), leading);

  const isPlain = chip.wordId === null && chip.pictureId === null && chip.spokenText === chip.label;
  return isPlain
    ? splice(cleared, cleared.caret, cleared.caret, chip.label + trailing)
    : spliceWord(cleared, cleared.caret, cleared.caret, chip, trailing);
}
