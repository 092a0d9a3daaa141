import { best } from '../model/best';
import { wordsStarting } from '../model/candidates';
import { forecastAfter } from '../model/forecast';
import { mayOffer, wordsIn, type Knowledge } from '../model/knowledge';
import type { Word } from '../model/word';
import type { Caret } from '../text/caret';
import type { Suggestion } from './row';

interface Label {
  text: string;
  first: Word;
  rest: Word[];
}

/** Tile labels, and the same by the spelling of their first word. */
export interface LabelIndex {
  labels: Label[];
  byFirstWord: Map<string, Label[]>;
}

const SHORTLIST = 40;
/** A set this small is scored whole, since a shortlist of the language's words might miss it. */
const SMALL_SET = 150;

export function indexLabels(knowledge: Knowledge, texts: ReadonlySet<string>): LabelIndex {
  const index: LabelIndex = { labels: [], byFirstWord: new Map() };
  texts.forEach(text => {
    const rest = wordsIn(knowledge, text);
    const first = rest.shift();
    if (!first) return;
    const label = { text, first, rest };
    index.labels.push(label);
    index.byFirstWord.set(
      first.spelling,
      (index.byFirstWord.get(first.spelling) ?? []).concat(label)
    );
  });
  return index;
}

/** The labels most likely to come next, exactly as they were given. */
export function labelSuggestions(
  knowledge: Knowledge,
  caret: Caret,
  { labels, byFirstWord }: LabelIndex,
  count: number
): Suggestion[] {
  const forecast = forecastAfter(knowledge, caret.context);
  const matching = caret.key
    ? labels.filter(({ first }) => first.key.startsWith(caret.key))
    : labels;
  const likely = wordsStarting(knowledge, forecast, caret.key, SHORTLIST).flatMap(
    word => byFirstWord.get(word.spelling) ?? []
  );
  const scored = [
    ...new Set(
      likely.concat(matching.length <= SMALL_SET ? matching : matching.slice(0, SHORTLIST))
    ),
  ]
    .map(label => ({ label, chance: forecast.probability(label.first.spelling) }))
    .sort((a, b) => b.chance - a.chance);

  // A label's later words only lower its chance, so most are never looked at.
  const floor = scored.filter(({ label }) => label.rest.length === 0)[count]?.chance ?? 0;
  return best(scored, count, ({ label: { first, rest }, chance }) => {
    if (chance < floor || !mayOffer(knowledge, first)) return 0;
    const context = [...caret.context, first.spelling];
    for (const word of rest) {
      const next = forecastAfter(knowledge, context);
      chance *= next.goesOn * next.probability(word.spelling);
      if (chance < floor || !mayOffer(knowledge, word)) return 0;
      context.push(word.spelling);
    }
    return chance + Number.MIN_VALUE;
  }).map(({ label }) => ({ kind: 'word', text: label.text, replace: caret.typed.length }));
}
