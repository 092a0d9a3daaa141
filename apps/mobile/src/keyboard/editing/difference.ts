/** The stretch of a text that was replaced, and what took its place. */
export interface Difference {
  start: number;
  end: number;
  inserted: string;
}

const isSecondHalf = (unit: string): boolean => /[\udc00-\udfff]/.test(unit);

/**
 * The least that turns one text into another, so that the tiles' words around it keep their pictures.
 * @param caret where the change left the caret, which tells which "l" of "hello" is the new one
 */
export function difference(before: string, after: string, caret: number): Difference {
  const shorter = Math.min(before.length, after.length);
  const longestTail = Math.min(shorter, after.length - caret);
  let tail = 0;
  while (tail < longestTail && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  let start = 0;
  while (start < shorter - tail && before[start] === after[start]) start++;
  if (start > 0 && isSecondHalf(after.charAt(start))) start--;
  return { start, end: before.length - tail, inserted: after.slice(start, after.length - tail) };
}
