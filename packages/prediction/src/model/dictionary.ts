import type { LanguageRules } from '../languages';
import { UNKNOWN } from '../pack/format';
import type { KeyTable, Pack } from '../pack/open';
import { equalTo, type Range } from '../pack/search';
import { keyOf, spellingOf } from '../text/fold';
import type { Word } from './word';

/** A pack's words, decoded when they are first needed. */
export interface Dictionary {
  pack: Pack;
  wordAt(id: number): Word;
  /** UNKNOWN for a word that the pack lacks. */
  idOf(spelling: string): number;
}

const MOST_CACHED_IDS = 50_000;

export function idsIn(table: KeyTable, { from, to }: Range): number[] {
  return Array.from(table.words.subarray(from, to));
}

export function createDictionary(pack: Pack, rules: LanguageRules): Dictionary {
  const words = new Map<number, Word>();
  const ids = new Map<string, number>();

  function wordAt(id: number): Word {
    let word = words.get(id);
    if (!word) {
      const key = pack.keys.textAt(id);
      const text = pack.texts.textAt(id);
      word = { text: text || key, spelling: text ? spellingOf(text, rules) : key, key };
      words.set(id, word);
      ids.set(word.spelling, id);
    }
    return word;
  }

  function search(spelling: string): number {
    const key = keyOf(spelling, rules);
    const { from, to } = equalTo(pack.keys, key);
    for (let id = from; id < to; id++) if (wordAt(id).spelling === spelling) return id;
    const aliased = idsIn(pack.aliases, equalTo(pack.aliases.keys, key));
    return aliased.find(id => wordAt(id).spelling === spelling) ?? UNKNOWN;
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

  return { pack, wordAt, idOf };
}
