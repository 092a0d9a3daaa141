import { displayText, mayOffer, standardText, type Knowledge } from '../model/knowledge';
import { wordOf } from '../model/word';
import { matchCase, type Caret } from '../text/caret';
import type { ChipRow } from '../types';
import { hasMarks, typedMarks } from './completions';
import type { Suggestion } from './row';

/**
 * The words on show that still match now that more is typed. They stay whatever else has become
 * likelier, because the user may already be reaching for one.
 */
export function survivors(
  knowledge: Knowledge,
  previous: ChipRow,
  caret: Caret,
  textLength: number
): Suggestion[] {
  const { rules, tiles, memory } = knowledge;
  // Longer words would crowd out those that a finished reading types, which no key can bring up.
  if (rules.reading) return [];
  const replace = caret.typed.length;
  const marks = typedMarks(caret, rules);
  return previous.flatMap((chip): Suggestion[] => {
    if (chip?.kind !== 'word' || chip.start !== textLength - replace) return [];
    if (replace === 0 || replace < chip.replace) return [];
    const word = wordOf(chip.text, rules);
    if (!word.key.startsWith(caret.key) || !hasMarks(word, marks)) return [];
    // It may have been forgotten, or its tile removed, since it was shown.
    const known =
      standardText(knowledge, word.spelling) ??
      tiles.get(word.spelling) ??
      memory.words.get(word.spelling);
    if (!known || !mayOffer(knowledge, word)) return [];
    return [
      {
        kind: 'word',
        text: matchCase(
          displayText(knowledge, word),
          caret.typed,
          caret.context.length === 0,
          rules
        ),
        replace,
      },
    ];
  });
}
