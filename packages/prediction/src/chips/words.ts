import { wordsTypedBy } from '../model/candidates';
import { forecastAfter, type Forecast } from '../model/forecast';
import { displayText, type Knowledge } from '../model/knowledge';
import { isListed, wordOf } from '../model/word';
import { matchCase, type Caret } from '../text/caret';
import { hasDigit } from '../text/sentences';
import type { PredictOptions } from '../types';
import { completions } from './completions';
import { conversions } from './conversions';
import { corrections } from './corrections';
import { withEndings } from './endings';
import { bestPermitted, mostValuable, type Offer } from './offer';
import { pairs } from './pairs';
import type { Suggestion } from './row';
import { QWERTY } from './slips';

const SHORTEST_CORRECTED = 2;
/** Almost any two letters begin some rare word. Matches this unlikely count as having run out. */
const UNLIKELY = 1e-4;
/** What plain kana are worth beside the best offer, when some word has that reading or none. */
const TRANSCRIPTION = { besideWord: 0.002, alone: 0.1 };
/** The chance of a loanword or name that the pack lacks, and of each of its kana. */
const NEW_WORD = { chance: 0.001, perKey: 0.02 };
/** More than any one reading has words. */
const EVERY_HOMOPHONE = 500;
const LISTED_COMPLETIONS = 40;

/** What a reading may be, other than the one word of `exact`. */
function readingOffers(
  knowledge: Knowledge,
  forecast: Forecast,
  { key, typed }: Caret,
  exact: readonly Offer[],
  limit: number
): Offer[] {
  const { rules } = knowledge;
  if (!rules.reading || !key) return [];
  const converted = conversions(knowledge, forecast, typed, limit);
  const most = Math.max(0, ...[...exact, ...converted].map(offer => offer.value));
  const value = Math.max(
    most * (exact.length > 0 ? TRANSCRIPTION.besideWord : TRANSCRIPTION.alone),
    NEW_WORD.chance * NEW_WORD.perKey ** typed.length
  );
  const transcribed = (rules.transcribe?.(typed) ?? []).map((text): Offer => ({
    kind: 'conversion',
    word: wordOf(text, rules),
    probability: 0,
    value,
    firstWordValue: 0,
  }));
  return converted.concat(transcribed);
}

function suggestionsFor(
  knowledge: Knowledge,
  caret: Caret,
  offers: readonly Offer[]
): Suggestion[] {
  const { rules } = knowledge;
  return offers.map(({ kind, word, later = [], rest }) => {
    const texts = [word, ...later].map(each => displayText(knowledge, each));
    const text = texts.join(rules.reading ? '' : ' ');
    return {
      kind,
      text: matchCase(text, caret.typed, caret.context.length === 0, rules),
      replace: caret.typed.length,
      ...(rest && { rest }),
    };
  });
}

/** Words, pairs, conversions and corrections for what is being typed, best first. */
export function wordSuggestions(
  knowledge: Knowledge,
  caret: Caret,
  { count, keyRows = QWERTY, multiWord = true }: PredictOptions
): Suggestion[] {
  const forecast = forecastAfter(knowledge, caret.context);
  const exact = completions(knowledge, forecast, caret, count);
  const offers = multiWord ? exact.concat(pairs(knowledge, forecast, exact)) : [...exact];
  const converted = readingOffers(knowledge, forecast, caret, exact, count);
  const extended = withEndings(knowledge, forecast, caret);
  offers.push(...bestPermitted(knowledge, converted.concat(extended), 2 * count));
  const runOut = knowledge.rules.reading
    ? exact.length === 0 && !converted.some(offer => offer.later)
    : (exact[count - 1]?.probability ?? 0) < UNLIKELY;
  if (runOut && caret.key.length >= SHORTEST_CORRECTED && !hasDigit(caret.key)) {
    const mended = corrections(knowledge, forecast, caret.key, keyRows);
    offers.push(...bestPermitted(knowledge, mended, count));
  }
  // A conversion may spell the same as a word or a pair, so the row needs some to spare.
  const wanted = converted.length > 0 ? 2 * count : count;
  return suggestionsFor(knowledge, caret, mostValuable(offers, wanted));
}

/** Swearing is never suggested, but someone who spells it out has no other way to write it. */
function swearingTypedBy(knowledge: Knowledge, forecast: Forecast, key: string): Offer[] {
  const { swearing, slurs } = knowledge.rules;
  return wordsTypedBy(knowledge, forecast, key, EVERY_HOMOPHONE)
    .filter(word => isListed(word, swearing) && !isListed(word, slurs))
    .map(word => ({ kind: 'word', word, probability: 0, value: 0 }));
}

/**
 * Every word that the reading or its start types, among the likelier completions. The first, which
 * a space bar takes unseen, is the best that converts all of the reading and adds nothing to it.
 */
export function allSuggestions(knowledge: Knowledge, caret: Caret): Suggestion[] {
  const forecast = forecastAfter(knowledge, caret.context);
  const exact = completions(knowledge, forecast, caret, LISTED_COMPLETIONS, EVERY_HOMOPHONE);
  const converted = readingOffers(knowledge, forecast, caret, exact, EVERY_HOMOPHONE);
  const ranked = bestPermitted(knowledge, exact.concat(converted), Infinity);
  const asTyped = ranked.find(
    ({ word, later = [], rest }) =>
      !rest && [word, ...later].map(({ key }) => key).join('').length <= caret.key.length
  );
  return suggestionsFor(knowledge, caret, [
    ...new Set(asTyped ? [asTyped, ...ranked] : ranked),
    ...swearingTypedBy(knowledge, forecast, caret.key),
  ]);
}
