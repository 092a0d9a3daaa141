import { mayOfferAll, wordsIn, type Knowledge } from '../model/knowledge';
import { phraseOf, type Phrase } from '../model/phrase';
import { matchCase, type Caret } from '../text/caret';
import type { Suggestion } from './row';

const OFTEN = 2;
/** A saved phrase ranks like a sentence that was said this many times. */
const SAVED = 5;
const SHORTEST_OPENING = 3;
const FEWEST_INITIALS = 2;

/** Saved phrases and sentences often said, found by their first words or their initials. */
export function phraseSuggestions(knowledge: Knowledge, caret: Caret, limit: number): Suggestion[] {
  const { rules, memory } = knowledge;
  const typedKeys = phraseOf(caret.sentence, rules).key;
  const opening = caret.typed || rules.reading ? typedKeys : `${typedKeys} `;
  const hasOpening = typedKeys.length >= (rules.reading ? 1 : SHORTEST_OPENING);
  const initials = caret.key.length >= FEWEST_INITIALS ? caret.key : undefined;
  if (!hasOpening && !initials) return [];

  const matches: { phrase: Phrase; replaced: string; weight: number }[] = [];
  const consider = (phrase: Phrase, weight: number): void => {
    if (phrase.initials === initials) {
      matches.push({ phrase, replaced: caret.typed, weight });
    } else if (hasOpening && phrase.key.length > opening.length && phrase.key.startsWith(opening)) {
      matches.push({ phrase, replaced: caret.sentence, weight });
    }
  };
  const considerSaved = (phrase: Phrase): void =>
    consider(phrase, SAVED + (memory.sentences.entries.get(phrase.key)?.count ?? 0));
  knowledge.savedPhrases.forEach(considerSaved);
  knowledge.tilePhrases.forEach(considerSaved);
  memory.sentences.entries.forEach(said => {
    if (said.count >= OFTEN) consider(said, said.count);
  });

  const chosen = new Map<string, Suggestion>();
  for (const { phrase, replaced } of matches.sort((a, b) => b.weight - a.weight)) {
    if (chosen.size >= limit) break;
    if (chosen.has(phrase.key) || knowledge.isSensitive(phrase.text)) continue;
    if (!mayOfferAll(knowledge, wordsIn(knowledge, phrase.text))) continue;
    const text = matchCase(phrase.text, '', replaced === caret.sentence, rules);
    chosen.set(phrase.key, { kind: 'phrase', text, replace: replaced.length });
  }
  return [...chosen.values()];
}
