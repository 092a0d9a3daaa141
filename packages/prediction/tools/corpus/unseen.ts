import type { Corpus } from './read';

/**
 * What the dictionary of readings adds to the words of the text: every character, so that anything
 * can be written, and as many as there is `room` for of the pairs of the commonest characters.
 */
export function unseenWords(
  readings: Corpus['readings'],
  seen: readonly { text: string }[],
  room: number
): string[] {
  const uses = new Map<string, number>();
  for (const character of seen.flatMap(({ text }) => [...text]))
    uses.set(character, (uses.get(character) ?? 0) + 1);
  const known = new Set(seen.map(({ text }) => text));
  const ofLength = (length: number): string[] =>
    [...readings.keys()].filter(word => [...word].length === length && !known.has(word));
  const pairs = ofLength(2)
    .map(word => ({ word, least: Math.min(...[...word].map(each => uses.get(each) ?? 0)) }))
    .sort((a, b) => b.least - a.least);
  return [...ofLength(1), ...pairs.slice(0, Math.max(0, room)).map(({ word }) => word)];
}
