import type { LanguageRules } from '../languages';
import { wordOf } from '../model/word';
import { matchCase, type Caret } from '../text/caret';
import type { ChipRow } from '../types';
import { hasTypedMarks } from './completions';
import type { Suggestion } from './row';

/**
 * The words on show that still match now that more is typed. They stay whatever else has become
 * likelier, because the user may already be reaching for one.
 */
export function survivors(
  previous: ChipRow,
  caret: Caret,
  textLength: number,
  rules: LanguageRules
): Suggestion[] {
  const replace = caret.typed.length;
  return previous.flatMap((chip): Suggestion[] => {
    if (chip?.kind !== 'word' || chip.start !== textLength - replace) return [];
    if (replace === 0 || replace < chip.replace) return [];
    const word = wordOf(chip.text, rules);
    if (!word.key.startsWith(caret.key) || !hasTypedMarks(word, caret, rules)) return [];
    return [{ kind: 'word', text: matchCase(chip.text, caret.typed, false, rules), replace }];
  });
}
