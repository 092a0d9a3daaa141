import type { Segmenter } from './sentences';

const LONGEST_UNSPACED_WORD = 8;
/** A number, a Latin or katakana word, or one character. */
const UNSPLIT = /[\p{N}.,:A-Za-z']+|[ァ-ヺ][ァ-ヺー]*|.\p{M}*/gu;

/**
 * Cuts a run into the words that cost least together, and of equal ways takes the longer word
 * first. `costOf` gives nothing for what is no word.
 */
export function cheapestSplit(
  costOf: (text: string) => number | undefined,
  unknownCost: number
): Segmenter {
  return run => {
    const pieces = run.match(UNSPLIT) ?? [];
    const onward: { word: string; end: number; cost: number }[] = [];
    for (let at = pieces.length - 1; at >= 0; at--) {
      let word = '';
      pieces.slice(at, at + LONGEST_UNSPACED_WORD).forEach((piece, extra) => {
        word += piece;
        const end = at + extra + 1;
        const own = costOf(word) ?? (extra === 0 ? unknownCost : Infinity);
        const cost = own + (onward[end]?.cost ?? 0);
        if (cost <= (onward[at]?.cost ?? Infinity)) onward[at] = { word, end, cost };
      });
    }
    const words: string[] = [];
    for (let step = onward[0]; step; step = onward[step.end]) words.push(step.word);
    return words;
  };
}

export function fewestWords(isWord: (text: string) => boolean): Segmenter {
  return cheapestSplit(text => (isWord(text) ? 1 : undefined), 1);
}
