import type { LanguageRules } from '../languages';
import { distinct, wordsStarting, wordsTypedBy } from '../model/candidates';
import type { Forecast } from '../model/forecast';
import type { Knowledge } from '../model/knowledge';
import type { Word } from '../model/word';
import type { Caret } from '../text/caret';
import { keyOf } from '../text/fold';
import { bestPermitted, type Offer } from './offer';

const SHORTLIST = 10;
/** Someone who typed an accent or apostrophe seldom means a word without it. */
const IGNORED_MARK = 0.001;
/** A word that is already there takes one key either way: its chip, or the space bar. */
const ALREADY_TYPED = 0.02;
/** No further key can bring up "don't" after "dont", or a word after its whole reading. */
const LAST_CHANCE = 2;
const LAST_CHANCE_READING = 20;
const PER_LETTER_LEFT = 0.05;
/** Corpora seldom hold a disclosure, so its words are worth this much once three letters match. */
const SENSITIVE = { letters: 3, value: 2e-4 };

/** Whether a word has the accents and apostrophes that were typed. It may have more. */
export function hasTypedMarks(word: Word, caret: Caret, rules: LanguageRules): boolean {
  if (rules.reading || caret.spelling === caret.key) return true;
  const written = word.spelling.normalize('NFKD');
  return [...caret.spelling.normalize('NFKD')].every(
    unit => keyOf(unit, rules) !== '' || written.includes(unit)
  );
}

/** The best `count` words that go on from what was typed. */
export function completions(
  knowledge: Knowledge,
  forecast: Forecast,
  caret: Caret,
  count: number
): Offer[] {
  const { reading } = knowledge.rules;
  const limit = Math.max(SHORTLIST, 2 * count);
  const whole = wordsTypedBy(knowledge, forecast, caret.key, limit);
  const wholeSpellings = new Set(whole.map(word => word.spelling));

  function benefit({ spelling, key }: Word): number {
    if (!reading && spelling === caret.spelling) return ALREADY_TYPED;
    if (wholeSpellings.has(spelling)) return reading ? LAST_CHANCE_READING : LAST_CHANCE;
    return 1 + PER_LETTER_LEFT * Math.max(0, Math.min(key.length - caret.key.length - 1, 5));
  }

  const offers = distinct(wordsStarting(knowledge, forecast, caret.key, limit).concat(whole)).map(
    (word): Offer => {
      const fits = hasTypedMarks(word, caret, knowledge.rules);
      const probability = forecast.probability(word.spelling) * (fits ? 1 : IGNORED_MARK);
      const isUrgent =
        caret.key.length >= SENSITIVE.letters && knowledge.sensitiveWords.has(word.spelling);
      const value = Math.max(probability * benefit(word), isUrgent ? SENSITIVE.value : 0);
      return { kind: 'word', word, probability, value };
    }
  );
  return bestPermitted(knowledge, offers, count);
}
