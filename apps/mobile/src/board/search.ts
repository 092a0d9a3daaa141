import type { Tile } from '../catalog';
import { searchKey } from '../i18n';

/** Enough for the kana. */
const MOST_LETTERS = 48;

export interface TileSearch {
  /** The letters that the labels mostly use, in order: Find's own keys, in any script. */
  letters: string[];
  find(query: string): Tile[];
}

export function createTileSearch(tiles: readonly Tile[]): TileSearch {
  // A word with tiles in several categories is found in the first of them. Two Sams are two words.
  const seen = new Set<string>();
  const distinct = tiles.filter(({ altText, spokenText, pictureId }) => {
    const word = [altText, spokenText, pictureId].join('\n');
    return !seen.has(word) && seen.add(word);
  });
  const entries = distinct.map(tile => ({
    tile,
    label: searchKey(tile.reading ?? tile.label),
    forms: (tile.reading ? [tile.label, ...tile.forms] : tile.forms).map(searchKey),
  }));

  const uses = new Map<string, number>();
  for (const letter of entries.map(({ label }) => label).join(''))
    uses.set(letter, (uses.get(letter) ?? 0) + 1);
  const commonest = [...uses]
    .filter(([letter]) => /[\p{L}\p{M}]/u.test(letter))
    .sort((a, b) => b[1] - a[1]);

  return {
    letters: commonest
      .slice(0, MOST_LETTERS)
      .map(([letter]) => letter)
      .sort(),
    find(query) {
      const key = searchKey(query);
      if (!key) return [];
      const closeness = ({ tile, label, forms }: (typeof entries)[number]): number =>
        [
          label === key,
          forms.includes(key),
          label.startsWith(key),
          label.includes(` ${key}`),
          forms.some(form => form.startsWith(key)),
          label.replaceAll(' ', '').includes(key) || tile.label.includes(query),
        ].indexOf(true);
      return entries
        .map(entry => ({ tile: entry.tile, rank: closeness(entry) }))
        .filter(({ rank }) => rank >= 0)
        .sort((a, b) => a.rank - b.rank)
        .map(({ tile }) => tile);
    },
  };
}
