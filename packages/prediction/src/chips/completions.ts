import type { LanguageRules } from '../languages';
import { distinct, wordsStarting, wordsTypedBy } from '../model/candidates';
import type { Forecast } from '../model/forecast';
import type { Knowledge } from '../model/knowledge';
import type { Word } from '../model/word';
import type { Caret } from '../text/caret';
import { keyOf } from '../text/fold';
import { bestPermitted, type Offer } from './offer';
import { readingFit } from './reading-fit';

const SHORTLIST = 10;
/** The shortlist is drawn up without regard to accents, so it is longer once one is typed. */
const MARKED_SHORTLIST = 30;
/** Someone who typed an accent or apostrophe seldom means a word without it. */
const IGNORED_MARK = 0.001;
/** A word that is already there takes one key either way: its chip, or the space bar. */
const ALREADY_TYPED = 0.02;
/** No further key can bring up "don't" after "dont", or a word after its whole reading. */
const LAST_CHANCE = 2;
const LAST_CHANCE_READING = 4;
const PER_LETTER_LEFT = 0.05;
/** Corpora seldom hold a disclosure, so its words are worth this much once three letters match. */
const SENSITIVE = { letters: 3, value: 2e-4 };

/** The accents, apostrophes and letters such as "ł" that were typed, and that the key has lost. */
export function typedMarks({ spelling, key }: Caret, rules: LanguageRules): string[] {
  if (rules.reading || spelling === key) return [];
  return [...spelling.normalize('NFKD')].filter(unit => {
    const plain = keyOf(unit, rules);
    return plain !== unit && /^[a-z]*$/.test(plain);
  });
}

/** Whether a word has the marks that were typed. It may have more. */
export function hasMarks({ spelling }: Word, marks: readonly string[]): boolean {
  return marks.every(mark => spelling.normalize('NFKD').includes(mark));
}

/** The best `count` words that go on from what was typed, and `homophones` more that it types. */
export function completions(
  knowledge: Knowledge,
  forecast: Forecast,
  caret: Caret,
  count: number,
  homophones = 0
): Offer[] {
  const { reading } = knowledge.rules;
  const marks = typedMarks(caret, knowledge.rules);
  const limit = Math.max(marks.length > 0 ? MARKED_SHORTLIST : SHORTLIST, 2 * count);
  const whole = wordsTypedBy(knowledge, forecast, caret.key, limit + homophones);
  const wholeSpellings = new Set(whole.map(word => word.spelling));

  function benefit({ spelling, key }: Word): number {
    if (!reading && spelling === caret.spelling) return ALREADY_TYPED;
    if (wholeSpellings.has(spelling)) return reading ? LAST_CHANCE_READING : LAST_CHANCE;
    return 1 + PER_LETTER_LEFT * Math.max(0, Math.min(key.length - caret.key.length - 1, 5));
  }

  const offers = distinct(wordsStarting(knowledge, forecast, caret.key, limit).concat(whole)).map(
    (word): Offer => {
      const probability =
        forecast.probability(word.spelling) *
        (hasMarks(word, marks) ? 1 : IGNORED_MARK) *
        (reading ? readingFit(knowledge, word, caret, wholeSpellings.has(word.spelling)) : 1);
      const isUrgent =
        caret.key.length >= SENSITIVE.letters && knowledge.sensitiveWords.has(word.spelling);
      const value = Math.max(probability * benefit(word), isUrgent ? SENSITIVE.value : 0);
      return { kind: 'word', word, probability, value };
    }
  );
  if (homophones === 0) return bestPermitted(knowledge, offers, count);
  return bestPermitted(knowledge, offers, Infinity).filter(
    ({ word }, rank) => rank < count || wholeSpellings.has(word.spelling)
  );
}
