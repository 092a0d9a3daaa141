import type { Chip, ChipRow, LanguageRules, Predictor } from '../../src';
import { splitSentences } from '../../src/text/sentences';
import type { Reader } from '../recipes';

const CANDIDATES_A_PAGE = 20;

interface Target {
  before: string;
  word: string;
  reading: string;
  /** The word alone, then with each further word of the sentence. */
  wanted: string[];
}

/** Keys are letters, zhuyin signs or kana, without tones. A voicing mark is a key of its own. */
const keysOf = (reading: string): string[] => [
  ...reading.replace(/[\d ˊˇˋ˙]/g, '').normalize('NFD'),
];

/** The keys that turn a whole reading into its word, piece by piece, or nothing if none do. */
function pickKeys(
  predictor: Predictor,
  before: string,
  word: string,
  typed: string,
  count: number
): number | undefined {
  if (word === typed) return typed === '' ? 0 : 1;
  const options = { count, composing: typed.length };
  const fits = (chip: Chip | null): chip is Chip =>
    chip !== null && word.startsWith(chip.text) && (chip.text === word) === !chip.rest;
  const listed = predictor.candidates(before + typed, options);
  const ways = [
    ...predictor.predict(before + typed, options).map(chip => ({ chip, keys: 1 })),
    ...listed.map((chip, at) => ({ chip, keys: 2 + Math.floor(at / CANDIDATES_A_PAGE) })),
  ].flatMap(({ chip, keys }) => {
    if (!fits(chip)) return [];
    const left = word.slice(chip.text.length);
    const more = pickKeys(predictor, before + chip.text, left, chip.rest ?? '', count);
    return more === undefined ? [] : keys + more;
  });
  return ways.length > 0 ? Math.min(...ways) : undefined;
}

function typeWord(
  predictor: Predictor,
  { before, word, reading, wanted }: Target,
  count: number
): { keys: number; words: number } | undefined {
  const keys = keysOf(reading);
  let row: ChipRow = [];
  let typed = '';
  for (let pressed = 0; pressed <= keys.length; pressed++) {
    typed = keys.slice(0, pressed).join('').normalize('NFC');
    row = predictor.predict(before + typed, { count, composing: typed.length, previous: row });
    const words = Math.max(
      ...row.map(chip => (chip && !chip.rest ? wanted.indexOf(chip.text) + 1 : 0))
    );
    if (words > 0) return { keys: pressed + 1, words };
  }
  const picks = pickKeys(predictor, before, word, typed, count);
  return picks === undefined ? undefined : { keys: keys.length + picks, words: 1 };
}

/**
 * The share of keys saved, against typing each word's reading and picking it with one key. "See
 * more" and each page of it cost a key. A word that cannot be typed saves nothing, and is listed.
 */
export function readingSavings(
  predictor: Predictor,
  text: string,
  { rules, reader, count }: { rules: LanguageRules; reader: Reader; count: number }
): { savings: number; unreached: string[] } {
  let [keys, keysWithout] = [0, 0];
  const unreached: string[] = [];
  for (const line of text.split('\n')) {
    const tokens = splitSentences(line, rules, reader.segment).flat();
    let done = 0;
    tokens.forEach(({ text: word, start }, at) => {
      const reading = reader.readings.get(word)?.[0];
      // Digits and Latin words have keys of their own.
      if (reading === undefined) return;
      const plain = keysOf(reading).length + 1;
      keysWithout += plain;
      if (at < done) return;
      const wanted = tokens.slice(at).map(last => line.slice(start, last.start + last.text.length));
      const typed = typeWord(
        predictor,
        { before: line.slice(0, start), word, reading, wanted },
        count
      );
      if (!typed) unreached.push(word);
      keys += typed?.keys ?? plain;
      done = at + (typed?.words ?? 1);
    });
  }
  return { savings: 1 - keys / keysWithout, unreached };
}
