import { words, type Lexicon, type WordText } from '@vireo/vocabulary';
import { rulesFor, type LanguageRules } from '../languages';
import { keyOf, rewrite, spellingOf } from '../text/fold';
import { runsOf } from '../text/sentences';
import type { Vocabulary } from '../types';

/** A text as its stems, joined so that `includes` finds whole words where there are spaces. */
function stemsOf(text: string, rules: LanguageRules): string {
  const visible = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{N}/gu, ' ')
    .replace(/[`´]/g, "'");
  const stems = runsOf(keyOf(spellingOf(visible, rules), rules))
    .map(key => rewrite(key, rules.stemFolds))
    .filter(stem => stem !== '');
  return rules.reading ? stems.join('') : ` ${stems.join(' ')} `;
}

interface SensitiveVocabulary extends Vocabulary {
  /** What a caregiver wrote on Safety and private tiles. */
  own?: readonly string[];
}

export function sensitiveTexts(lexicon: Lexicon): WordText[] {
  return Object.values(words)
    .filter(word => word.sensitive)
    .flatMap(({ id }) => lexicon.words[id] ?? []);
}

/** Makes the test of whether a text holds a Safety or private body word, in any form or case. */
export function createSensitiveTest(
  { language, lexicon, own = [] }: SensitiveVocabulary,
  rules: LanguageRules = rulesFor(language)
): (text: string) => boolean {
  const builtIn = sensitiveTexts(lexicon).flatMap(text => [text.label, ...text.forms]);
  const sought = [
    ...new Set([...builtIn, ...rules.sensitive, ...own].map(text => stemsOf(text, rules))),
  ].filter(stems => stems.trim() !== '');
  return text => {
    const stems = stemsOf(text, rules);
    return sought.some(entry => stems.includes(entry));
  };
}
