import type { LanguageRules } from '../languages';
import { UNKNOWN } from '../pack/format';
import type { KeyTable, Pack } from '../pack/open';
import { equalTo, type Range } from '../pack/search';
import { keyOf, spellingOf } from '../text/fold';
import { cheapestSplit } from '../text/segment';
import type { Word } from './word';

/** A pack's words, decoded when they are first needed. */
export interface Dictionary {
  pack: Pack;
  wordAt(id: number): Word;
  /** UNKNOWN for a word that the pack lacks. */
  idOf(spelling: string): number;
  /** Every key that types a word by its reading, the most usual first. */
  readingsAt(id: number): string[];
  /** Cuts unspaced text into the likeliest words. Those that `isOwn` knows count as common. */
  split(run: string, isOwn?: (spelling: string) => boolean): string[];
}

const MOST_CACHED_IDS = 50_000;
const OWN_WORD_COST = 110;
const UNKNOWN_COST = 255;
/** A word with a Chinese character does not give its own key, as one in kana or letters does. */
const HAN = /[々〇\u3400-\u{3ffff}]/u;

export function idsIn(table: Pick<KeyTable, 'words'>, { from, to }: Range): number[] {
  return Array.from(table.words.subarray(from, to));
}

export function createDictionary(pack: Pack, rules: LanguageRules): Dictionary {
  const words = new Map<number, Word>();
  const ids = new Map<string, number>();
  const readings = new Map<number, string[]>();

  function wordAt(id: number): Word {
    let word = words.get(id);
    if (!word) {
      const key = pack.keys.textAt(id);
      const text = pack.texts.textAt(id);
      word = { text: text || key, spelling: text ? spellingOf(text, rules) : key, key };
      words.set(id, word);
      if (key) ids.set(word.spelling, id);
    }
    return word;
  }

  function search(spelling: string): number {
    if (rules.reading && HAN.test(spelling))
      return idsIn(pack.written, equalTo(pack.written.keys, spelling))[0] ?? UNKNOWN;
    const { from, to } = equalTo(pack.keys, keyOf(spelling, rules));
    for (let id = from; id < to; id++) if (wordAt(id).spelling === spelling) return id;
    return UNKNOWN;
  }

  function idOf(spelling: string): number {
    let id = ids.get(spelling);
    if (id === undefined) {
      if (ids.size >= MOST_CACHED_IDS) ids.clear();
      id = search(spelling);
      ids.set(spelling, id);
    }
    return id;
  }

  function readingsAt(id: number): string[] {
    const known = readings.get(id);
    if (known) return known;
    const { keys, words: aliased } = pack.aliases;
    const found = [wordAt(id).key];
    for (let at = aliased.indexOf(id); at >= 0; at = aliased.indexOf(id, at + 1))
      found.push(keys.textAt(at));
    readings.set(id, found);
    return found;
  }

  const split: Dictionary['split'] = (run, isOwn) =>
    cheapestSplit(text => {
      const spelling = text.toLowerCase();
      const id = idOf(spelling);
      if (id !== UNKNOWN) return pack.wordCosts[id];
      return isOwn?.(spelling) ? OWN_WORD_COST : undefined;
    }, UNKNOWN_COST)(run);

  return { pack, wordAt, idOf, readingsAt, split };
}
