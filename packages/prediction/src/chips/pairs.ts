import { distinct, wordsStarting } from '../model/candidates';
import { forecastAfter, type Forecast } from '../model/forecast';
import { mayOfferAll, type Knowledge } from '../model/knowledge';
import type { Offer } from './offer';

/** The least chance of the second word, given the first. */
const SURE = 0.3;
const SECOND_WORD_BENEFIT = 1;
const MOST_FIRST_WORDS = 3;
/** A word with less than this share of the best one's value is not worth looking past. */
const CONTENDER = 0.05;

/** Two-word offers, for those of the best words whose next word is likely enough. */
export function pairs(
  knowledge: Knowledge,
  { context }: Forecast,
  singles: readonly Offer[]
): Offer[] {
  const contenders = singles.filter(({ value }) => value >= CONTENDER * (singles[0]?.value ?? 0));
  return contenders.slice(0, MOST_FIRST_WORDS).flatMap(first => {
    const forecast = forecastAfter(knowledge, [...context, first.word.spelling]);
    return distinct(wordsStarting(knowledge, forecast, '', 2)).flatMap((second): Offer[] => {
      const chance = forecast.goesOn * forecast.probability(second.spelling);
      if (chance < SURE || !mayOfferAll(knowledge, [first.word, second])) return [];
      const firstWordValue = first.value * chance;
      const probability = first.probability * chance;
      return [
        {
          kind: 'pair',
          word: first.word,
          later: [second],
          probability,
          value: firstWordValue + probability * SECOND_WORD_BENEFIT,
          firstWordValue,
        },
      ];
    });
  });
}
