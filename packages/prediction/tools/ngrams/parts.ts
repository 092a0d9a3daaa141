import { shuffled } from '../numbers';
import { countSentences, probabilityAt } from './counts';
import type { Trie } from './trie';

/** The shares of all text, most like the target first, that each become a part. */
const TIERS = [0.01, 0.04, 0.15, 0.4];
const GENERAL_SAMPLES = 3;

/** Sorts sentences by Moore and Lewis's cross-entropy difference, most like the target first. */
export function rankByLikeness(
  trie: Trie,
  target: readonly number[],
  others: readonly number[]
): number[] {
  const { starts } = trie.text;
  const bigrams = { ...trie, layers: trie.layers.slice(0, 2) };
  const like = countSentences(bigrams, target);
  // General models of the target's size are as ignorant of rare words as it is.
  const pool = shuffled(others, 1);
  const general = Array.from({ length: GENERAL_SAMPLES }, (_, sample) =>
    countSentences(bigrams, pool.slice(sample * target.length, (sample + 1) * target.length))
  );
  const scores = new Float32Array(starts.length);
  for (const sentence of others) {
    const from = starts[sentence] ?? 0;
    const to = starts[sentence + 1] ?? 0;
    let sum = 0;
    for (let at = from; at < to; at++) {
      let product = 1;
      for (const counts of general) product *= probabilityAt(counts, at);
      sum += Math.log(probabilityAt(like, at)) - Math.log(product) / GENERAL_SAMPLES;
    }
    scores[sentence] = sum / (to - from);
  }
  return [...others].sort((a, b) => (scores[b] ?? 0) - (scores[a] ?? 0));
}

/** The overlapping sets of sentences whose models are mixed: each source, all text, and tiers. */
export function chooseParts(
  sources: readonly number[][],
  target: readonly number[],
  ranked: readonly number[]
): number[][] {
  const tiers = TIERS.map(share => target.concat(ranked.slice(0, ranked.length * share)));
  return [...sources, sources.flat(), ...(target.length > 0 ? tiers : [])];
}
