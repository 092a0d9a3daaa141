import { discountsFor, tallySentences } from '../ngrams/counts';
import type { Trie } from '../ngrams/trie';

/** Fills `rivals` with words that an n-gram model would have guessed at a position of the text. */
export type DrawRivals = (at: number, rivals: Uint32Array) => void;

/**
 * Draws from a Kneser-Ney model of the sentences that has not seen the position itself. A network
 * that tells the real word from these rivals has learned just what n-grams miss on new text.
 */
export function rivalSampler(
  trie: Trie,
  sentences: readonly number[],
  random: () => number
): DrawRivals {
  const idCount = trie.layers[0]?.size ?? 0;
  const longestFirst = tallySentences(trie, sentences)
    .reverse()
    .map(({ layer, counts }) => {
      // Each n-gram lies in the urn as often as it was counted, beside the others of its context.
      const urn = new Uint32Array(counts.reduce((sum, count) => sum + count, 0));
      const starts = new Uint32Array(layer.contextCount + 1);
      for (let gram = 0, end = 0; gram < layer.size; gram++) {
        const context = layer.contexts[gram] ?? 0;
        if (context !== layer.contexts[gram - 1]) starts[context] = end;
        for (let left = counts[gram] ?? 0; left > 0; left--) urn[end++] = gram;
        starts[context + 1] = end;
      }
      return { layer, counts, urn, starts, discounts: discountsFor(counts) };
    });

  return (at, rivals) => {
    let drawn = 0;
    let isCounted = true;
    for (const { layer, counts, urn, starts, discounts } of longestFirst) {
      const own = layer.ending[at] ?? -1;
      if (own < 0) continue;
      const context = layer.contexts[own] ?? 0;
      const from = starts[context] ?? 0;
      const size = (starts[context + 1] ?? 0) - from - Number(isCounted);
      for (let tries = size > 0 ? rivals.length - drawn : 0; tries > 0; tries--) {
        const pick = from + Math.floor(random() * size);
        const gram = urn[isCounted && (urn[pick] ?? 0) >= own ? pick + 1 : pick] ?? 0;
        const count = (counts[gram] ?? 0) - Number(isCounted && gram === own);
        if (random() * count >= (discounts[Math.min(count, 3) | 0] ?? 0))
          rivals[drawn++] = layer.words[gram] ?? 0;
      }
      if (drawn === rivals.length) return;
      isCounted &&= counts[own] === 1;
    }
    while (drawn < rivals.length) rivals[drawn++] = Math.floor(random() * idCount);
  };
}
