import { BOUNDARY, type Numbers } from './format';

/**
 * A one-layer network that says how much likelier a word is than the n-grams think. It reads
 * further back than they do, and carries what it knows of one word over to similar ones.
 */
export interface Network {
  /** Each word's rank by frequency. All words past the end of a table share its last row. */
  ranks: Numbers;
  /** The first row of each table, and the end of the last. Empty if the pack has no network. */
  tables: Numbers;
  /** Two weights a byte, and for each row the size of their step. */
  weights: Numbers;
  steps: Numbers;
}

export const WIDTH = 64;
/** A weight is `(nibble - WEIGHT_ZERO) * step * STEP_UNIT`. */
export const WEIGHT_ZERO = 8;
export const STEP_UNIT = 1 / 1024;
const ROW_BYTES = WIDTH / 2;

/** Table 0 holds the words to predict, 1 to 3 the word that far back, and 4 any earlier word. */
export const OUTPUT_TABLE = 0;
const TOPIC_TABLE = 4;
const TOPIC_REACH = 12;

export function rowOf(
  { ranks, tables }: Pick<Network, 'ranks' | 'tables'>,
  table: number,
  word: number
): number {
  return Math.min((tables[table] ?? 0) + (ranks[word] ?? 0), (tables[table + 1] ?? 0) - 1);
}

/** Visits the input rows for the word at `end`, with the strength of each. */
export function eachInput(
  network: Pick<Network, 'ranks' | 'tables'>,
  words: ArrayLike<number>,
  end: number,
  visit: (row: number, strength: number) => void
): void {
  for (let back = 1; back <= TOPIC_REACH; back++) {
    const word = words[end - back] ?? BOUNDARY;
    if (back < TOPIC_TABLE) visit(rowOf(network, back, word), 1);
    if (word === BOUNDARY) return;
    if (back > 1) visit(rowOf(network, TOPIC_TABLE, word), back <= TOPIC_TABLE ? 0.7 : 2.8 / back);
  }
}

/** The natural logarithm of the factor for each word that could follow `history`. */
export function networkScorer(
  network: Network,
  history: readonly number[]
): (word: number) => number {
  const { weights, steps, tables } = network;
  if (tables.length === 0) return () => 0;
  // Whole numbers throughout, because an interpreter allocates for every fraction.
  const hidden = new Int32Array(WIDTH);
  eachInput(network, history, history.length, (row, strength) => {
    const step = Math.round(strength * (steps[row] ?? 0));
    for (let unit = 0, at = row * ROW_BYTES; unit < WIDTH; unit += 2) {
      const pair = weights[at++] ?? 0;
      hidden[unit] = (hidden[unit] ?? 0) + step * ((pair & 15) - WEIGHT_ZERO);
      hidden[unit + 1] = (hidden[unit + 1] ?? 0) + step * ((pair >> 4) - WEIGHT_ZERO);
    }
  });
  const active = hidden.map(sum => Math.max(0, sum));
  const offset = WEIGHT_ZERO * active.reduce((total, value) => total + value, 0);
  return word => {
    const row = rowOf(network, OUTPUT_TABLE, word);
    let score = -offset;
    for (let unit = 0, at = row * ROW_BYTES, end = at + ROW_BYTES; at < end; at++) {
      const pair = weights[at] ?? 0;
      score += (active[unit++] ?? 0) * (pair & 15) + (active[unit++] ?? 0) * (pair >> 4);
    }
    return score * (steps[row] ?? 0) * STEP_UNIT * STEP_UNIT;
  };
}
