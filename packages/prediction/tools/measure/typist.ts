import { assemble, disassemble } from 'es-hangul';
import type { ChipRow, Predictor } from '../../src';
import { neighboursOf, QWERTY } from '../../src/chips/slips';
import { seededRandom } from '../numbers';

/** The lower-case words of each line. */
export function messagesIn(text: string): string[][] {
  return text
    .toLowerCase()
    .replace(/[‘’ʼ]/g, "'")
    .split('\n')
    .map((line): string[] => line.match(/[\p{L}\p{M}]+(?:'[\p{L}\p{M}]+)*/gu) ?? [])
    .filter(words => words.length > 0);
}

export interface Typing {
  count: number;
  multiWord?: boolean;
  learn?: boolean;
}

type Keyboard = Pick<Predictor, 'predict' | 'learn'>;

export function textBefore(words: readonly string[], at: number): string {
  return words
    .slice(0, at)
    .map(word => `${word} `)
    .join('');
}

/** What the field shows before each key of a word. A Korean key is a jamo. */
function stepsOf(word: string): string[] {
  const isKorean = /^[가-힣]+$/.test(word);
  const keys = [...(isKorean ? disassemble(word) : word)];
  return keys.map((_, at) =>
    isKorean && at > 0 ? assemble(keys.slice(0, at)) : keys.slice(0, at).join('')
  );
}

/** How many of the wanted words the best chip in a row gives. */
export function wordsOffered(row: ChipRow, wanted: readonly string[]): number {
  const chips = row.flatMap(chip => (chip ? [chip.text.toLowerCase().split(' ')] : []));
  return Math.max(
    0,
    ...chips.map(words => (words.every((word, at) => word === wanted[at]) ? words.length : 0))
  );
}

/** The share of keys saved by someone who never misses a chip. A chip is a key, and adds a space. */
export function keystrokeSavings(
  predictor: Keyboard,
  messages: readonly string[][],
  { learn, ...options }: Typing
): number {
  let [keys, keysWithout] = [0, 0];
  for (const words of messages) {
    let row: ChipRow = [];
    for (let at = 0; at < words.length; keys++) {
      const text = textBefore(words, at);
      let taken = 0;
      for (const typed of stepsOf(words[at] ?? '')) {
        row = predictor.predict(text + typed, { ...options, previous: row });
        taken = wordsOffered(row, words.slice(at));
        if (taken > 0) break;
        keys++;
      }
      at += Math.max(taken, 1);
    }
    keysWithout += words.flatMap(stepsOf).length + words.length;
    if (learn) predictor.learn(words.join(' '), keysWithout);
  }
  return 1 - keys / keysWithout;
}

/**
 * Types each word of at least `shortest` letters with a neighbouring key for one of its first
 * four. Gives the share that is on offer after its last letter; earlier offers do not count.
 */
export function wrongKeyRecall(
  predictor: Keyboard,
  messages: readonly string[][],
  count: number,
  shortest: number
): number {
  const random = seededRandom(7);
  let [offered, tried] = [0, 0];
  for (const words of messages) {
    words.forEach((word, at) => {
      const slip = Math.floor(random() * Math.min(4, word.length));
      const near = neighboursOf(word, QWERTY)[slip]?.replace(word.charAt(slip), '');
      if (word.length < shortest || !near) return;
      const typed =
        word.slice(0, slip) + near.charAt(random() * near.length) + word.slice(slip + 1);
      let row: ChipRow = [];
      for (let length = 0; length <= typed.length; length++) {
        row = predictor.predict(textBefore(words, at) + typed.slice(0, length), {
          count,
          previous: row,
        });
      }
      offered += wordsOffered(row, [word]);
      tried++;
    });
  }
  return offered / tried;
}
