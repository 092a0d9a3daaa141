export function add(
  values: Float64Array | Float32Array | Uint32Array,
  at: number,
  amount: number
): void {
  values[at] = (values[at] ?? 0) + amount;
}

/** Numbers from 0 to below 1 (xorshift32), the same on every run. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

export function shuffled(values: readonly number[], seed: number): number[] {
  const random = seededRandom(seed);
  const result = [...values];
  for (let at = result.length - 1; at > 0; at--) {
    const other = Math.floor(random() * (at + 1));
    [result[at], result[other]] = [result[other] ?? 0, result[at] ?? 0];
  }
  return result;
}
