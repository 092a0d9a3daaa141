import { BACKOFF_BIAS, COST_STEP, type Numbers } from './format';
import type { Level, Pack } from './open';
import { lowerBound, positionOf, type Range } from './search';

/** The n-grams that continue one context, and the cost of backing off as far as them. */
interface Continuations extends Range {
  level: Level;
  penalty: number;
}

/** What the n-grams know of the words just typed, longest context first. */
export interface NgramState {
  matches: Continuations[];
  wordPenalty: number;
}

function findContext(pack: Pack, words: readonly number[]): Continuations | undefined {
  let position = words[0] ?? 0;
  for (let depth = 0; position >= 0; depth++) {
    const level = pack.levels[depth];
    const context = level ? positionOf(level.contexts, 0, level.contexts.length, position) : -1;
    if (!level || context < 0) break;
    const from = level.starts[context] ?? 0;
    const to = level.starts[context + 1] ?? 0;
    const next = words[depth + 1];
    if (next === undefined)
      return { level, from, to, penalty: (level.backoffs[context] ?? 0) - BACKOFF_BIAS };
    position = positionOf(level.words, from, to, next);
  }
  return undefined;
}

export function ngramState(pack: Pack, history: readonly number[]): NgramState {
  const matches: Continuations[] = [];
  let penalty = 0;
  for (let length = Math.min(history.length, pack.levels.length); length > 0; length--) {
    const match = findContext(pack, history.slice(-length));
    if (!match) continue;
    matches.push({ level: match.level, from: match.from, to: match.to, penalty });
    penalty += match.penalty;
  }
  return { matches, wordPenalty: penalty };
}

export function ngramProbability(pack: Pack, state: NgramState, word: number): number {
  for (const { level, from, to, penalty } of state.matches) {
    const at = positionOf(level.words, from, to, word);
    if (at >= 0) return Math.exp(-COST_STEP * (penalty + (level.costs[at] ?? 0)));
  }
  return Math.exp(-COST_STEP * (state.wordPenalty + (pack.wordCosts[word] ?? 0)));
}

/** The positions of the `limit` lowest costs in a stretch. */
function cheapest(costs: Numbers, from: number, to: number, limit: number): number[] {
  const best: number[] = [];
  let ceiling = 256;
  for (let at = from; at < to; at++) {
    const cost = costs[at] ?? 0;
    if (cost >= ceiling) continue;
    let slot = Math.min(best.length, limit - 1);
    for (; slot > 0 && (costs[best[slot - 1] ?? 0] ?? 0) > cost; slot--)
      best[slot] = best[slot - 1] ?? 0;
    best[slot] = at;
    if (best.length === limit) ceiling = costs[best[limit - 1] ?? 0] ?? 0;
  }
  return best;
}

/** The `limit` likeliest ids at each order of n-gram, among `ids` or else among all words. */
export function likelyIds(pack: Pack, state: NgramState, limit: number, ids?: Range): number[] {
  const found = ids
    ? cheapest(pack.wordCosts, ids.from, ids.to, limit)
    : Array.from(pack.commonWords.subarray(0, limit));
  const wanted = ids ?? pack.keys.all();
  for (const { level, from, to } of state.matches) {
    const first = lowerBound(level.words, from, to, wanted.from);
    const end = lowerBound(level.words, first, to, wanted.to);
    cheapest(level.costs, first, end, limit).forEach(at => found.push(level.words[at] ?? 0));
  }
  return found;
}
