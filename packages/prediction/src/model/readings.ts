import type { Lexicon } from '@vireo/vocabulary';
import { UNKNOWN } from '../pack/format';
import { byKey } from '../pack/search';
import type { Dictionary } from './dictionary';
import type { Knowledge, TileWord } from './knowledge';
import { wordOf } from './word';
import { keysOf, type SortedWords } from './word-list';

/** A name of several characters, each with several readings, could otherwise have hundreds. */
const MOST_READINGS = 24;

/** The readings that the board gives, by text. 飲みたい follows from 飲む, which is read のむ. */
export function boardReadings(lexicon: Lexicon): Map<string, string> {
  const readings = new Map<string, string>();
  for (const { label, forms, reading } of Object.values(lexicon.words)) {
    if (reading === undefined) continue;
    let [stem, sound] = [label, reading];
    while (stem !== '' && stem.at(-1) === sound.at(-1))
      [stem, sound] = [stem.slice(0, -1), sound.slice(0, -1)];
    for (const text of [label, ...forms])
      if (text.startsWith(stem)) readings.set(text, sound + text.slice(stem.length));
  }
  return readings;
}

/** The keys that type a word: the reading that it came with, or else those of its parts. */
function readingKeys({ rules, dictionary }: Knowledge, { text, reading }: TileWord): string[] {
  const { key } = wordOf(reading ?? text, rules);
  if (rules.reading?.exec(key)?.[0] === key) return [key];
  if (!dictionary) return [];
  return dictionary.split(text).reduce(
    (heads, part) => {
      const id = dictionary.idOf(part);
      const tails = id === UNKNOWN ? [wordOf(part, rules).key] : dictionary.readingsAt(id);
      return heads.flatMap(head => tails.map(tail => head + tail)).slice(0, MOST_READINGS);
    },
    ['']
  );
}

type Tiles = SortedWords<TileWord>;
const indexes = new WeakMap<Tiles, Tiles & { dictionary?: Dictionary }>();

/** Some tiles' words with a reading for a key, once for each reading. */
export function byReading(knowledge: Knowledge, tiles: Tiles): Tiles {
  const { dictionary } = knowledge;
  const known = indexes.get(tiles);
  if (known && known.dictionary === dictionary) return known;
  const items = tiles.items
    .flatMap(word => readingKeys(knowledge, word).map(key => ({ ...word, key })))
    .sort(byKey);
  const index = { items, keys: keysOf(items), dictionary };
  indexes.set(tiles, index);
  return index;
}
