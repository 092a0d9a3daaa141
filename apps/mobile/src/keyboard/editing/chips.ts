import { splice, spliceWord, type Draft } from '../../message';
import type { Suggestion } from '../../suggestions';
import { isOneOf, type Writing } from './writing';

/**
 * Puts a chip in place of what was typed for it, with the spaces that it needs. A key may have
 * landed since the chip was pressed, so the stretch to replace is worked out afresh.
 */
export function insertChip(draft: Draft, chip: Suggestion, writing: Writing): Draft {
  const { separator, closingMarks, elided } = writing;
  const { text, caret } = draft;
  const start = text.slice(0, caret).startsWith(chip.follows) ? chip.follows.length : caret;

  const leading = start === caret && isOneOf(closingMarks, text.charAt(start - 1)) ? separator : '';
  const next = text.charAt(caret);
  const trailing = isOneOf(closingMarks, next) || elided?.test(chip.label) ? '' : separator;
  const cleared = splice(draft, start, caret + (next === trailing ? trailing.length : 0), leading);

  const isPlain = chip.wordId === null && chip.pictureId === null && chip.spokenText === chip.label;
  return isPlain
    ? splice(cleared, cleared.caret, cleared.caret, chip.label + trailing)
    : spliceWord(cleared, cleared.caret, cleared.caret, chip, trailing);
}
