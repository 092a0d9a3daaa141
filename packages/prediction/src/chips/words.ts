import { forecastAfter } from '../model/forecast';
import { displayText, type Knowledge } from '../model/knowledge';
import { matchCase, type Caret } from '../text/caret';
import { hasDigit } from '../text/sentences';
import type { PredictOptions } from '../types';
import { completions } from './completions';
import { corrections } from './corrections';
import { bestPermitted, mostValuable } from './offer';
import { pairs } from './pairs';
import type { Suggestion } from './row';
import { QWERTY } from './slips';

const SHORTEST_CORRECTED = 2;
/** Almost any two letters begin some rare word. Matches this unlikely count as having run out. */
const UNLIKELY = 1e-4;

/** Words, pairs and corrections for the word being typed, best first. */
export function wordSuggestions(
  knowledge: Knowledge,
  caret: Caret,
  { count, keyRows = QWERTY, multiWord = true }: PredictOptions
): Suggestion[] {
  const { rules } = knowledge;
  const forecast = forecastAfter(knowledge, caret.context);
  const exact = completions(knowledge, forecast, caret, count);
  const offers = multiWord ? exact.concat(pairs(knowledge, forecast, exact)) : [...exact];
  const runOut = (exact[count - 1]?.probability ?? 0) < UNLIKELY;
  if (runOut && caret.key.length >= SHORTEST_CORRECTED && !hasDigit(caret.key)) {
    const mended = corrections(knowledge, forecast, caret.key, keyRows);
    offers.push(...bestPermitted(knowledge, mended, count));
  }
  return mostValuable(offers, count).map(({ kind, word, second }) => {
    const words = second ? [word, second] : [word];
    const text = words.map(each => displayText(knowledge, each)).join(rules.reading ? '' : ' ');
    return {
      kind,
      text: matchCase(text, caret.typed, caret.context.length === 0, rules),
      replace: caret.typed.length,
    };
  });
}
