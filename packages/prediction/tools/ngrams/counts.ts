import { eachPosition } from '../corpus/tokenise';
import type { Layer, Trie } from './trie';

/** Modified Kneser-Ney statistics of some sentences, for the n-grams of one layer. */
export interface Counts {
  layer: Layer;
  /** Each n-gram's count less its discount. */
  kept: Float32Array;
  /** For each context, the sum of the counts, and the sum of their discounts. */
  totals: Float32Array;
  discounted: Float32Array;
}

/** Chen and Goodman's discounts for a count of 0, 1, 2, and 3 or more. */
export function discountsFor(counts: Float32Array): number[] {
  const tallies = new Float64Array(5).fill(1);
  for (let gram = 0; gram < counts.length; gram++) {
    const count = counts[gram] ?? 0;
    if (count > 0 && count <= 4) tallies[count | 0] = (tallies[count | 0] ?? 0) + 1;
  }
  const having = (count: number): number => tallies[count] ?? 1;
  const ratio = having(1) / (having(1) + 2 * having(2));
  return [0, 1, 2, 3].map(count => {
    const discount = count - ((count + 1) * ratio * having(count + 1)) / having(count);
    return Math.min(Math.max(discount, 0.1 * count), 0.9 * count);
  });
}

function discount(layer: Layer, kept: Float32Array): Counts {
  const discounts = discountsFor(kept);
  const totals = new Float32Array(layer.contextCount);
  const discounted = new Float32Array(layer.contextCount);
  for (let gram = 0; gram < kept.length; gram++) {
    const count = kept[gram] ?? 0;
    if (count === 0) continue;
    const context = layer.contexts[gram] ?? 0;
    const taken = discounts[Math.min(count, 3) | 0] ?? 0;
    kept[gram] = count - taken;
    totals[context] = (totals[context] ?? 0) + count;
    discounted[context] = (discounted[context] ?? 0) + taken;
  }
  return { layer, kept, totals, discounted };
}

/** Kneser-Ney's counts: a shorter n-gram counts once for each different word that precedes it. */
export function tallySentences(
  { text, layers, repeats = 1 }: Trie,
  sentences: readonly number[]
): { layer: Layer; counts: Float32Array }[] {
  const tallies = layers.map(layer => ({ layer, counts: new Float32Array(layer.size) }));
  const longestFirst = [...tallies].reverse();
  eachPosition(text, sentences, at => {
    for (const { layer, counts } of longestFirst) {
      const gram = layer.ending[at] ?? -1;
      if (gram < 0) continue;
      const before = counts[gram] ?? 0;
      counts[gram] = before + 1;
      if (before >= repeats) break;
    }
  });
  return tallies;
}

export function countSentences(trie: Trie, sentences: readonly number[]): Counts[] {
  return tallySentences(trie, sentences).map(({ layer, counts }) => discount(layer, counts));
}

/** The interpolated probability of the word at a position of the text. */
export function probabilityAt(counts: readonly Counts[], at: number): number {
  let probability = 1 / (counts[0]?.layer.size ?? 1);
  for (const { layer, kept, totals, discounted } of counts) {
    const gram = layer.ending[at] ?? -1;
    if (gram < 0) break;
    const context = layer.contexts[gram] ?? 0;
    const total = totals[context] ?? 0;
    if (total === 0) break;
    probability = ((kept[gram] ?? 0) + (discounted[context] ?? 0) * probability) / total;
  }
  return probability;
}
