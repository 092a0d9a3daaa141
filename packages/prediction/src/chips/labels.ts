import { best } from '../model/best';
import { wordsStarting } from '../model/candidates';
import { forecastAfter, type Forecast } from '../model/forecast';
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

const SHORTLIST = 24;
/** A set this small is scored whole, since a shortlist of the language's words might miss it. */
const SMALL_SET = 150;
const NEGLIGIBLE = 1e-4;
const MOST_FORECASTS = 8;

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

  // A label's later words only lower its chance, so they are read only while it could still win.
  const singles = scored.filter(({ label }) => label.rest.length === 0);
  const floor = Math.max(singles[count]?.chance ?? 0, (scored[0]?.chance ?? 0) * NEGLIGIBLE);
  const forecasts = new Map<string, Forecast>();
  return best(scored, count, ({ label: { first, rest }, chance }) => {
    const context = [...caret.context, first.spelling];
    for (const { spelling } of rest) {
      const id = context.join(' ');
      if (chance >= floor && !forecasts.has(id) && forecasts.size < MOST_FORECASTS) {
        forecasts.set(id, forecastAfter(knowledge, [...context]));
      }
      const next = forecasts.get(id);
      chance *= next ? next.goesOn * next.probability(spelling) : NEGLIGIBLE;
      context.push(spelling);
    }
    const isOffered = mayOffer(knowledge, first) && rest.every(word => mayOffer(knowledge, word));
    return isOffered ? chance + Number.MIN_VALUE : 0;
  }).map(({ label }) => ({ kind: 'word', text: label.text, replace: caret.typed.length }));
}
