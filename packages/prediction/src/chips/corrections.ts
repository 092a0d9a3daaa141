import { sourcesOf } from '../model/candidates';
import { idsIn } from '../model/dictionary';
import type { Forecast } from '../model/forecast';
import type { Knowledge } from '../model/knowledge';
import type { Word } from '../model/word';
import { equalTo } from '../pack/search';
import { rewrite, spellingOf } from '../text/fold';
import type { Offer } from './offer';
import { neighboursOf, slipsOf } from './slips';

const BY_SOUND = 0.003;
const MOST_BY_SOUND = 12;
const WORDS_PER_SLIP = 1;

function soundingLike({ dictionary, rules, isSensitive }: Knowledge, key: string): Word[] {
  if (!dictionary) return [];
  const { sounds } = dictionary.pack;
  const ids = idsIn(sounds, equalTo(sounds.keys, rewrite(key, rules.soundFolds)));
  // Stray keys can sound like anything, so a private word must at least start as it was typed.
  return ids
    .slice(0, MOST_BY_SOUND)
    .map(dictionary.wordAt)
    .filter(word => word.key[0] === key[0] || !isSensitive(word.spelling));
}

/** Words that `key` does not begin, but would without a slip or if spelled by sound. */
export function corrections(
  knowledge: Knowledge,
  forecast: Forecast,
  key: string,
  keyRows: readonly string[]
): Offer[] {
  const found = new Map<string, { word: Word; chance: number }>();
  const consider = (word: Word, chance: number): void => {
    if (chance > (found.get(word.spelling)?.chance ?? 0))
      found.set(word.spelling, { word, chance });
  };

  const neighbours = neighboursOf(
    key,
    keyRows.map(row => spellingOf(row, knowledge.rules))
  );
  for (const source of sourcesOf(knowledge, forecast)) {
    for (const { range, chance } of slipsOf(source.keys, key, neighbours)) {
      source.likely(range, WORDS_PER_SLIP).forEach(word => consider(word, chance));
    }
  }
  soundingLike(knowledge, key).forEach(word => consider(word, BY_SOUND));

  return [...found.values()]
    .filter(({ word }) => !word.key.startsWith(key))
    .map(({ word, chance }): Offer => {
      const probability = chance * forecast.probability(word.spelling);
      return { kind: 'correction', word, probability, value: probability };
    });
}
