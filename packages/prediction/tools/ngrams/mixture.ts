import { countSentences, type Counts } from './counts';
import type { Layer, Trie } from './trie';
import { SEEN, slotOf, UNSEEN, voteWeight, type Weights } from './weights';

/** One order of a back-off model. */
export interface Estimates {
  layer: Layer;
  probabilities: Float32Array;
  /** For each context, the share that it leaves to the order below. */
  backoffs: Float32Array;
}

type Ballot = Estimates & { masses: Float32Array };

function castVotes(
  { probabilities, backoffs, masses }: Ballot,
  { layer, kept, totals, discounted }: Counts,
  weights: Weights,
  slot: number
): void {
  let lastContext = -1;
  let perCount = 0;
  for (let gram = 0; gram < layer.size; gram++) {
    const count = kept[gram] ?? 0;
    if (count === 0) continue;
    const context = layer.contexts[gram] ?? 0;
    if (context !== lastContext) {
      lastContext = context;
      const total = totals[context] ?? 1;
      const spare = discounted[context] ?? 0;
      const unseen = (voteWeight(weights, slot + UNSEEN, Math.log(total)) * spare) / total;
      perCount = voteWeight(weights, slot + SEEN, Math.log(total)) / total;
      backoffs[context] = (backoffs[context] ?? 0) + unseen;
      masses[context] = (masses[context] ?? 0) + unseen + perCount * (total - spare);
    }
    probabilities[gram] = (probabilities[gram] ?? 0) + perCount * count;
  }
}

/** Mixes the parts into one model. */
export function mix(trie: Trie, parts: readonly number[][], weights: Weights): Estimates[] {
  const ballots = trie.layers.map(layer => ({
    layer,
    probabilities: new Float32Array(layer.size),
    backoffs: new Float32Array(layer.contextCount),
    masses: new Float32Array(layer.contextCount),
  }));
  parts.forEach((sentences, part) => {
    countSentences(trie, sentences).forEach((counts, index) => {
      const ballot = ballots[index];
      if (ballot) castVotes(ballot, counts, weights, slotOf(part, index));
    });
  });

  let lower = Float32Array.of(1 / (trie.layers[0]?.size ?? 1));
  for (const { layer, probabilities, backoffs, masses } of ballots) {
    masses.forEach(
      (mass, context) => (backoffs[context] = mass > 0 ? (backoffs[context] ?? 0) / mass : 1)
    );
    for (let gram = 0; gram < layer.size; gram++) {
      const context = layer.contexts[gram] ?? 0;
      probabilities[gram] =
        (probabilities[gram] ?? 0) / (masses[context] || 1) +
        (backoffs[context] ?? 1) * (lower[layer.suffixes[gram] ?? 0] ?? 0);
    }
    lower = probabilities;
  }
  return ballots;
}
