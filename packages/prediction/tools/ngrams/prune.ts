import { BACKOFF_BIAS, BOUNDARY, COST_STEP } from '../../src/pack/format';
import type { Estimates } from './mixture';

/** The sections of one order of n-gram, as the pack holds them. */
export interface PrunedLevel {
  contexts: number[];
  starts: number[];
  backoffs: number[];
  words: number[];
  costs: number[];
}

const BYTES_PER_NGRAM = 3;
const BYTES_PER_CONTEXT = 9;
const STATIONARY_STEPS = 20;
/** The corpus's rare contexts are rarer still in new text. */
const FREQUENCY_POWER = 1.15;
/** The end of a sentence is never a chip. It only tempers pairs. */
const SENTENCE_END_WEIGHT = 0.2;

export function costOf(probability: number, bias = 0): number {
  return Math.max(0, Math.min(255, Math.round(-Math.log(probability) / COST_STEP) + bias));
}

/** How often each word would occur in text made by the bigrams. Kneser-Ney's unigrams don't say. */
function wordFrequencies([words, bigrams]: readonly Estimates[]): Float32Array {
  if (!words || !bigrams) throw new Error('A model needs words and bigrams.');
  let frequencies = words.probabilities;
  for (let step = 0; step < STATIONARY_STEPS; step++) {
    const backedOff = frequencies.reduce(
      (sum, frequency, id) => sum + frequency * (bigrams.backoffs[id] ?? 1),
      0
    );
    const next = words.probabilities.map(probability => probability * backedOff);
    for (let gram = 0; gram < bigrams.layer.size; gram++) {
      const context = bigrams.layer.contexts[gram] ?? 0;
      const word = bigrams.layer.words[gram] ?? 0;
      const direct =
        (bigrams.probabilities[gram] ?? 0) -
        (bigrams.backoffs[context] ?? 1) * (words.probabilities[word] ?? 0);
      next[word] = (next[word] ?? 0) + (frequencies[context] ?? 0) * direct;
    }
    frequencies = next;
  }
  return frequencies;
}

/** For each n-gram above single words, roughly the relative entropy that dropping it would add. */
function importances(model: readonly Estimates[]): (Estimates & { importance: Float32Array })[] {
  let frequencies = wordFrequencies(model);
  const scored = model.slice(1).map((estimates, index) => {
    const { layer, probabilities, backoffs } = estimates;
    const lower = model[index]?.probabilities ?? probabilities;
    const joint = new Float32Array(layer.size);
    const importance = new Float32Array(layer.size);
    for (let gram = 0; gram < layer.size; gram++) {
      const context = layer.contexts[gram] ?? 0;
      const frequency = frequencies[context] ?? 0;
      const kept = probabilities[gram] ?? 0;
      // Pruning moves a back-off weight towards one. Its root is a fair guess of where it ends.
      const dropped = Math.sqrt(backoffs[context] ?? 1) * (lower[layer.suffixes[gram] ?? 0] ?? 0);
      joint[gram] = frequency * kept;
      importance[gram] =
        frequency ** FREQUENCY_POWER *
        (kept * Math.log(kept / dropped) - kept + dropped) *
        (layer.words[gram] === BOUNDARY ? SENTENCE_END_WEIGHT : 1);
    }
    frequencies = joint;
    return { ...estimates, importance };
  });
  // An n-gram is reached through its context, which must therefore stay as long as it does.
  for (let index = scored.length - 1; index > 0; index--) {
    const [shorter, longer] = [scored[index - 1], scored[index]];
    longer?.importance.forEach((importance, gram) => {
      const context = longer.layer.contexts[gram] ?? 0;
      if (shorter && importance > (shorter.importance[context] ?? 0))
        shorter.importance[context] = importance;
    });
  }
  return scored;
}

/** The lowest threshold at which the n-grams above it fit. */
function thresholdFor(scored: ReturnType<typeof importances>, maxBytes: number): number {
  let [tooLow, enough] = [1e-16, 1];
  for (let step = 0; step < 20; step++) {
    const threshold = Math.sqrt(tooLow * enough);
    let bytes = 0;
    for (const { layer, importance } of scored) {
      for (let gram = 0, lastContext = -1; gram < layer.size; gram++) {
        if ((importance[gram] ?? 0) <= threshold) continue;
        const context = layer.contexts[gram] ?? 0;
        bytes += BYTES_PER_NGRAM + (context === lastContext ? 0 : BYTES_PER_CONTEXT);
        lastContext = context;
      }
    }
    if (bytes > maxBytes) tooLow = threshold;
    else enough = threshold;
  }
  return enough;
}

/** Keeps the n-grams that matter most, and gives each context the back-off that sums it to one. */
export function prune(model: readonly Estimates[], maxBytes: number): PrunedLevel[] {
  const scored = importances(model);
  const threshold = thresholdFor(scored, maxBytes);
  let lower = model[0]?.probabilities ?? new Float32Array();
  let places = model[0]?.layer.words ?? new Uint32Array();

  return scored.map(({ layer, probabilities, importance }) => {
    const level: PrunedLevel = { contexts: [], starts: [0], backoffs: [], words: [], costs: [] };
    const pruned = new Float32Array(layer.size);
    const newPlaces = new Uint32Array(layer.size);
    const isKept = (gram: number): boolean => (importance[gram] ?? 0) > threshold;
    const below = (gram: number): number => lower[layer.suffixes[gram] ?? 0] ?? 0;
    for (let from = 0, to = 0; from < layer.size; from = to) {
      const context = layer.contexts[from] ?? 0;
      let [left, leftBelow] = [1, 1];
      for (; layer.contexts[to] === context; to++) {
        if (!isKept(to)) continue;
        newPlaces[to] = level.words.length;
        level.words.push(layer.words[to] ?? 0);
        level.costs.push(costOf(probabilities[to] ?? 0));
        left -= probabilities[to] ?? 0;
        leftBelow -= below(to);
      }
      const backoff = Math.max(left, 1e-5) / Math.max(leftBelow, 1e-5);
      for (let gram = from; gram < to; gram++)
        pruned[gram] = isKept(gram) ? (probabilities[gram] ?? 0) : backoff * below(gram);
      if (level.words.length === level.starts.at(-1)) continue;
      level.contexts.push(places[context] ?? 0);
      level.starts.push(level.words.length);
      level.backoffs.push(costOf(backoff, BACKOFF_BIAS));
    }
    [lower, places] = [pruned, newPlaces];
    return level;
  });
}
