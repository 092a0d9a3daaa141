/** A round number, at least `most`, for the top of a chart. Its half is a whole number too. */
export function scaleTop(most: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(most / 4)));
  return Math.max(1, Math.ceil(most / step)) * step;
}
