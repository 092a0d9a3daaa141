import { distinct, wordsStarting } from '../model/candidates';
import { forecastAfter, type Forecast } from '../model/forecast';
import { mayOffer, type Knowledge } from '../model/knowledge';
import type { Offer } from './offer';

/** The least chance of the second word, given the first. */
const SURE = 0.2;
const PAIR_BENEFIT = 1.5;
const MOST_FIRST_WORDS = 3;

/** Two-word offers, for those of the best words whose next word is likely enough. */
export function pairs(
  knowledge: Knowledge,
  { context }: Forecast,
  singles: readonly Offer[]
): Offer[] {
  return singles.slice(0, MOST_FIRST_WORDS).flatMap(first => {
    const forecast = forecastAfter(knowledge, [...context, first.word.spelling]);
    return distinct(wordsStarting(knowledge, forecast, '', 2)).flatMap((second): Offer[] => {
      const chance = forecast.goesOn * forecast.probability(second.spelling);
      if (chance < SURE || !mayOffer(knowledge, second)) return [];
      const probability = first.probability * chance;
      return [
        { kind: 'pair', word: first.word, second, probability, value: probability * PAIR_BENEFIT },
      ];
    });
  });
}
