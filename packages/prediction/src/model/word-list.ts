import { byKey, type SortedKeys } from '../pack/search';
import type { Word } from './word';

/** Words outside the pack, kept in the order of their keys so that they are searched alike. */
export interface SortedWords<Item extends Word> {
  keys: SortedKeys;
  items: readonly Item[];
}

export function keysOf(items: readonly Word[]): SortedKeys {
  return {
    all: () => ({ from: 0, to: items.length }),
    unitAt(position, depth) {
      const key = items[position]?.key ?? '';
      return depth < key.length ? key.charCodeAt(depth) : -1;
    },
  };
}

export interface WordList<Item extends Word> extends SortedWords<Item> {
  get(spelling: string): Item | undefined;
  add(item: Item): void;
  remove(item: Item): void;
}

/** Of items with the same spelling, the first is kept. */
export function createWordList<Item extends Word>(initial: readonly Item[] = []): WordList<Item> {
  const bySpelling = new Map<string, Item>();
  for (const item of initial)
    if (!bySpelling.has(item.spelling)) bySpelling.set(item.spelling, item);
  const items = [...bySpelling.values()].sort(byKey);

  function placeOf({ key }: Item): number {
    let place = 0;
    for (let step = 2 ** (31 - Math.clz32(items.length | 1)); step > 0; step >>>= 1) {
      if ((items[place + step - 1]?.key ?? key) < key) place += step;
    }
    return place;
  }

  return {
    items,
    keys: keysOf(items),
    get: spelling => bySpelling.get(spelling),
    add(item) {
      bySpelling.set(item.spelling, item);
      items.splice(placeOf(item), 0, item);
    },
    remove(item) {
      bySpelling.delete(item.spelling);
      items.splice(items.indexOf(item, placeOf(item)), 1);
    },
  };
}
