import { eachInput, OUTPUT_TABLE, rowOf, WIDTH, type Network } from '../../src/pack/network';

export interface Learner {
  weights: Float32Array;
  /** One step of noise-contrastive estimation, with Adagrad for each row. */
  learn(tokens: Uint32Array, at: number, rivals: Uint32Array, rate: number): void;
}

const INITIAL_SPREAD = 0.05;
const INITIAL_HISTORY = 1;

// Nearly all of training is spent in these two loops, so they take four units a step.
function dot(vector: Float32Array, values: Float32Array, start: number): number {
  let sum = 0;
  for (let unit = 0, at = start | 0, end = WIDTH | 0; unit < end; unit += 4, at += 4) {
    sum +=
      (vector[unit] ?? 0) * (values[at] ?? 0) +
      (vector[unit + 1] ?? 0) * (values[at + 1] ?? 0) +
      (vector[unit + 2] ?? 0) * (values[at + 2] ?? 0) +
      (vector[unit + 3] ?? 0) * (values[at + 3] ?? 0);
  }
  return sum;
}

function addScaled(
  to: Float32Array,
  toStart: number,
  from: Float32Array,
  fromStart: number,
  scale: number
): void {
  for (
    let at = toStart | 0, source = fromStart | 0, end = (at + WIDTH) | 0;
    at < end;
    at += 4, source += 4
  ) {
    to[at] = (to[at] ?? 0) + scale * (from[source] ?? 0);
    to[at + 1] = (to[at + 1] ?? 0) + scale * (from[source + 1] ?? 0);
    to[at + 2] = (to[at + 2] ?? 0) + scale * (from[source + 2] ?? 0);
    to[at + 3] = (to[at + 3] ?? 0) + scale * (from[source + 3] ?? 0);
  }
}

export function createLearner(
  shape: Pick<Network, 'ranks' | 'tables'>,
  random: () => number
): Learner {
  const rows = shape.tables.at(-1) ?? 0;
  const weights = new Float32Array(rows * WIDTH).map(() => (random() - 0.5) * INITIAL_SPREAD);
  // With every output at zero, the network begins by agreeing with the n-grams.
  weights.fill(0, 0, (shape.tables[OUTPUT_TABLE + 1] ?? 0) * WIDTH);
  const histories = new Float32Array(rows).fill(INITIAL_HISTORY);
  const hidden = new Float32Array(WIDTH);
  const blame = new Float32Array(WIDTH);
  let [rate, squaredLength] = [0, 0];

  function move(row: number, direction: Float32Array, slope: number): void {
    const history = (histories[row] ?? 0) + slope * slope * squaredLength;
    histories[row] = history;
    addScaled(weights, row * WIDTH, direction, 0, (rate * slope) / Math.sqrt(history));
  }
  const gather = (row: number, strength: number): void =>
    addScaled(hidden, 0, weights, row * WIDTH, strength);
  const correct = (row: number, strength: number): void => move(row, blame, strength);

  function contrast(word: number, real: number, rivals: Uint32Array): void {
    let appearances = real;
    for (let index = 0; index < rivals.length; index++) if (rivals[index] === word) appearances++;
    const row = rowOf(shape, OUTPUT_TABLE, word);
    const belief = 1 / (1 + rivals.length * Math.exp(-dot(hidden, weights, row * WIDTH)));
    const error = real - appearances * belief;
    addScaled(blame, 0, weights, row * WIDTH, error);
    move(row, hidden, error);
  }

  function learn(tokens: Uint32Array, at: number, rivals: Uint32Array, stepRate: number): void {
    rate = stepRate;
    hidden.fill(0);
    blame.fill(0);
    eachInput(shape, tokens, at, gather);
    for (let unit = 0; unit < hidden.length; unit++) {
      // The same as max(0, sum), without a branch that the processor would mispredict.
      const sum = hidden[unit] ?? 0;
      hidden[unit] = (sum + Math.abs(sum)) / 2;
    }

    squaredLength = dot(hidden, hidden, 0);
    const word = tokens[at] ?? 0;
    contrast(word, 1, rivals);
    for (let index = 0; index < rivals.length; index++) {
      const rival = rivals[index] ?? 0;
      if (rival !== word && rivals.indexOf(rival) === index) contrast(rival, 0, rivals);
    }

    for (let unit = 0; unit < blame.length; unit++)
      blame[unit] = (blame[unit] ?? 0) * +(hidden[unit] !== 0);
    squaredLength = dot(blame, blame, 0);
    eachInput(shape, tokens, at, correct);
  }

  return { weights, learn };
}
