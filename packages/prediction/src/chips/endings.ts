import type { Forecast } from '../model/forecast';
import { mayOffer, type Knowledge } from '../model/knowledge';
import { wordOf } from '../model/word';
import type { Caret } from '../text/caret';
import type { Offer } from './offer';

/** The chance of a form that was never seen, beside that of the noun's known forms. */
const UNSEEN_FORM = 0.2;

/** The word just typed with each ending that it was never seen with, if it is known in any form. */
export function withEndings(
  knowledge: Knowledge,
  forecast: Forecast,
  { spelling }: Caret
): Offer[] {
  const { rules } = knowledge;
  if (!rules.endings || spelling === '' || !mayOffer(knowledge, wordOf(spelling, rules))) return [];
  const forms = rules.endings(spelling).map(ending => spelling + ending);
  const known = [spelling, ...forms].reduce((sum, form) => sum + forecast.probability(form), 0);
  return forms.flatMap((form, rank): Offer[] => {
    if (known === 0 || forecast.probability(form) > 0) return [];
    const probability = (known * UNSEEN_FORM) / (2 + rank);
    return [{ kind: 'word', word: wordOf(form, rules), probability, value: probability }];
  });
}
