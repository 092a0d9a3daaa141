import { eachPosition } from '../corpus/tokenise';
import { add } from '../numbers';
import { countSentences } from './counts';
import { ORDER, type Trie } from './trie';

/**
 * After a context, each part votes for the words that it saw there and for backing off to the
 * mixture of the order below. A vote weighs `exp(a + b ln n)`, where n is how often the part saw
 * the context. The weights are a and b of both votes, for each order and part.
 */
export type Weights = Float64Array;
export const SEEN = 0;
export const UNSEEN = 2;

export function slotOf(part: number, layer: number): number {
  return (part * ORDER + layer) * 4;
}

export function voteWeight(weights: Weights, slot: number, logTotal: number): number {
  return Math.exp((weights[slot] ?? 0) + (weights[slot + 1] ?? 0) * logTotal);
}

/** What one part says, at one order, about one held-out word. */
interface Vote {
  slot: number;
  logTotal: number;
  word: number;
  backoff: number;
}

const STEPS = 120;
const RATE = 0.1;
/** Pulls each weight towards its start, so that the held-out text is not fitted too closely. */
const SHRINKAGE = 2e-4;

function collectVotes(
  trie: Trie,
  parts: readonly number[][],
  heldOut: readonly number[]
): Vote[][][] {
  const cases: { at: number; orders: Vote[][] }[] = [];
  eachPosition(trie.text, heldOut, at => cases.push({ at, orders: trie.layers.map(() => []) }));
  parts.forEach((sentences, part) => {
    countSentences(trie, sentences).forEach(({ layer, kept, totals, discounted }, index) => {
      for (const { at, orders } of cases) {
        const gram = layer.ending[at] ?? -1;
        const context = layer.contexts[gram] ?? -1;
        const total = totals[context] ?? 0;
        if (total === 0) continue;
        orders[index]?.push({
          slot: slotOf(part, index),
          logTotal: Math.log(total),
          word: (kept[gram] ?? 0) / total,
          backoff: (discounted[context] ?? 0) / total,
        });
      }
    });
  });
  return cases.map(({ orders }) => orders.filter(votes => votes.length > 0));
}

/** Adds the gradient of one held-out word's log probability. */
function accumulate(
  gradient: Weights,
  weights: Weights,
  orders: readonly Vote[][],
  uniform: number
): void {
  let probability = uniform;
  const passes = orders.map(votes => {
    const lower = probability;
    let [mass, backoff, forWord] = [0, 0, 0];
    const cast = votes.map(vote => {
      const seen = voteWeight(weights, vote.slot + SEEN, vote.logTotal);
      const unseen = voteWeight(weights, vote.slot + UNSEEN, vote.logTotal) * vote.backoff;
      mass += seen * (1 - vote.backoff) + unseen;
      backoff += unseen;
      forWord += seen * vote.word;
      return { vote, seen, unseen };
    });
    probability = (forWord + backoff * lower) / mass;
    return { cast, lower, mass, backoff, result: probability };
  });

  let pull = 1 / probability;
  for (const { cast, lower, mass, backoff, result } of passes.reverse()) {
    for (const { vote, seen, unseen } of cast) {
      const forSeen = (pull * seen * (vote.word - result * (1 - vote.backoff))) / mass;
      const forUnseen = (pull * unseen * (lower - result)) / mass;
      add(gradient, vote.slot + SEEN, forSeen);
      add(gradient, vote.slot + SEEN + 1, forSeen * vote.logTotal);
      add(gradient, vote.slot + UNSEEN, forUnseen);
      add(gradient, vote.slot + UNSEEN + 1, forUnseen * vote.logTotal);
    }
    pull *= backoff / mass;
  }
}

/** The weights that make the held-out sentences likeliest, found by Adam. */
export function fitWeights(
  trie: Trie,
  parts: readonly number[][],
  heldOut: readonly number[]
): Weights {
  const cases = collectVotes(trie, parts, heldOut);
  const uniform = 1 / (trie.layers[0]?.size ?? 1);
  const isExponent = (slot: number): boolean => slot % 2 === 1;
  const start = new Float64Array(slotOf(parts.length, 0)).map((_, slot) =>
    isExponent(slot) ? 0.3 : 0
  );
  const weights = start.slice();
  const mean = new Float64Array(weights.length);
  const square = new Float64Array(weights.length);
  for (let step = 1; step <= STEPS; step++) {
    const gradient = new Float64Array(weights.length);
    for (const orders of cases) accumulate(gradient, weights, orders, uniform);
    gradient.forEach((sum, slot) => {
      // An exponent multiplies a logarithm of about 5, so it moves in smaller steps.
      const scale = isExponent(slot) ? 0.2 : 1;
      const drift = (weights[slot] ?? 0) - (start[slot] ?? 0);
      const slope = sum / Math.max(1, cases.length) - (SHRINKAGE * drift) / scale ** 2;
      const m = (mean[slot] = 0.9 * (mean[slot] ?? 0) + 0.1 * slope);
      const v = (square[slot] = 0.99 * (square[slot] ?? 0) + 0.01 * slope ** 2);
      add(
        weights,
        slot,
        (RATE * scale * m) / (1 - 0.9 ** step) / (Math.sqrt(v / (1 - 0.99 ** step)) + 1e-8)
      );
    });
  }
  return weights;
}
