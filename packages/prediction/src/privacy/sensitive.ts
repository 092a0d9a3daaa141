import { words, type Lexicon, type WordText } from '@vireo/vocabulary';
import { rulesFor, type LanguageRules } from '../languages';
import { anyOf } from '../languages/common';
import { keyOf, spellingOf } from '../text/fold';
import type { Vocabulary } from '../types';
import { createSearch } from './search';

/** A shorter reading is part of too many other words. */
const SHORTEST_READING = 6;

interface SensitiveVocabulary extends Vocabulary {
  /** What a caregiver wrote on Safety and private tiles. */
  own?: readonly string[];
}

function plainSpelling(text: string, rules: LanguageRules): string {
  const visible = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{N}/gu, ' ')
    .replace(/[`´]/g, "'");
  return spellingOf(visible, rules);
}

/** Leaves a letter in a harmless word's place, so that its neighbours do not meet. */
function harmlessRemover({ harmless, reading }: LanguageRules): (spelling: string) => string {
  if (!harmless) return spelling => spelling;
  const pattern = reading
    ? new RegExp(`()${anyOf(harmless)}`, 'gu')
    : new RegExp(`(^|[^\\p{L}\\p{M}])${anyOf(harmless)}(?![\\p{L}\\p{M}])`, 'gu');
  return spelling => spelling.replace(pattern, '$1x');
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
  const builtIn = sensitiveTexts(lexicon).flatMap(({ label, forms, reading = '' }) => [
    label,
    ...forms,
    ...(keyOf(reading, rules).length >= SHORTEST_READING ? [reading] : []),
  ]);
  const onTiles = [...builtIn, ...own].map(text => text.replace(/\*/g, ' '));
  const sought = [...onTiles, ...rules.sensitive.split(/,\s+/)].map(text =>
    plainSpelling(text, rules)
  );
  const withoutHarmless = harmlessRemover(rules);
  const holdsAny = createSearch(sought, rules);
  // What is itself sought is never harmless, though a word of it may be.
  const holdsLookalike = createSearch(
    sought.filter(entry => withoutHarmless(entry) !== entry && !entry.includes('*')),
    rules
  );
  return text => {
    const spelling = plainSpelling(text, rules);
    // An apostrophe may join two words: "l'abus".
    return [...new Set([spelling, spelling.replace(/'/g, ' ')])].some(
      each => holdsAny(withoutHarmless(each)) || holdsLookalike(each)
    );
  };
}
