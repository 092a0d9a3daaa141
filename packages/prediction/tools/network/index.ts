import { STEP_UNIT, WEIGHT_ZERO, WIDTH } from '../../src/pack/network';
import { eachPosition } from '../corpus/tokenise';
import type { Sections } from '../encode';
import type { Trie } from '../ngrams/trie';
import { add, seededRandom, shuffled } from '../numbers';
import type { NetworkRecipe } from '../recipes';
import { createLearner } from './learner';
import { rivalSampler } from './rivals';

const RIVALS = 8;
const RATE = 0.45;
const FINAL_RATE_SHARE = 0.1;

function ranksByFrequency({ text, layers }: Trie, sentences: readonly number[]): Uint32Array {
  const counts = new Uint32Array(layers[0]?.size ?? 0);
  eachPosition(text, sentences, at => add(counts, text.tokens[at] ?? 0, 1));
  const ranks = new Uint32Array(counts.length);
  [...counts.keys()]
    .sort((a, b) => (counts[b] ?? 0) - (counts[a] ?? 0))
    .forEach((id, rank) => (ranks[id] = rank));
  return ranks;
}

function quantise(weights: Float32Array): Sections {
  const networkWeights: number[] = [];
  const networkSteps: number[] = [];
  for (let start = 0; start < weights.length; start += WIDTH) {
    const row = weights.subarray(start, start + WIDTH);
    const reach = Math.max(Math.max(...row) / 7.5, Math.min(...row) / -8.5);
    const step = Math.max(1, Math.min(255, Math.round(reach / STEP_UNIT)));
    const nibble = (unit: number): number =>
      Math.max(0, Math.min(15, Math.round((row[unit] ?? 0) / (step * STEP_UNIT)) + WEIGHT_ZERO));
    networkSteps.push(step);
    for (let unit = 0; unit < WIDTH; unit += 2)
      networkWeights.push(nibble(unit) | (nibble(unit + 1) << 4));
  }
  return { networkWeights, networkSteps };
}

export function networkSections(
  trie: Trie,
  ranked: readonly number[],
  { rows, textShare, passes }: NetworkRecipe
): Sections {
  const sentences = ranked.slice(0, ranked.length * textShare);
  const random = seededRandom(4);
  let end = 0;
  const shape = {
    ranks: ranksByFrequency(trie, sentences),
    tables: Uint32Array.of(0, ...rows.map(count => (end += count))),
  };
  const { weights, learn } = createLearner(shape, random);
  const drawRivals = rivalSampler(trie, sentences, random);
  const rivals = new Uint32Array(RIVALS);

  for (let pass = 0; pass < passes; pass++) {
    shuffled(sentences, 5 + pass).forEach((sentence, index) => {
      const progress = (pass + index / sentences.length) / passes;
      const rate = RATE * (1 - (1 - FINAL_RATE_SHARE) * progress);
      eachPosition(trie.text, [sentence], at => {
        drawRivals(at, rivals);
        learn(trie.text.tokens, at, rivals, rate);
      });
    });
  }
  return {
    networkRanks: [...shape.ranks],
    networkTables: [...shape.tables],
    ...quantise(weights),
  };
}
