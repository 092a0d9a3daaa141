import { visibleWords, type CatalogState, type Tile } from '../catalog';

/** The board, as prediction sees it. */
export interface BoardWords {
  /** The tiles that may be suggested, by their exact label and by any form that they can take. */
  byLabel: ReadonlyMap<string, Tile>;
  labels: ReadonlySet<string>;
  /** The same tiles by their label or any of their forms, in lower case. */
  bySpelling: ReadonlyMap<string, Tile>;
  /** Those of the labels that a caregiver wrote. */
  ownLabels: string[];
  /** What a caregiver wrote on Safety and private tiles, hidden ones included. */
  privateLabels: string[];
}

const isOwn = (tile: Tile): boolean => tile.row.label !== null;

/** Built-in Safety words are on every board, but a caregiver's own would tell this user's story. */
const isPrivate = (tile: Tile): boolean => tile.sensitive && isOwn(tile);

/** Where two tiles share a key the earlier wins, which favours Core's sense of a word. */
const firstOfEach = (entries: (readonly [string, Tile])[]): Map<string, Tile> =>
  entries.reduce(
    (map, [key, tile]) => (map.has(key) ? map : map.set(key, tile)),
    new Map<string, Tile>()
  );

export function boardWordsOf(catalog: CatalogState): BoardWords {
  const tiles = visibleWords(catalog).filter(tile => !isPrivate(tile));
  const byLabel = firstOfEach([
    ...tiles.map(tile => [tile.label, tile] as const),
    ...tiles.flatMap(tile => (tile.inflects ? tile.forms.map(form => [form, tile] as const) : [])),
  ]);
  return {
    byLabel,
    labels: new Set(byLabel.keys()),
    bySpelling: firstOfEach([
      ...tiles.map(tile => [tile.label.toLowerCase(), tile] as const),
      ...tiles.flatMap(tile => tile.forms.map(form => [form.toLowerCase(), tile] as const)),
    ]),
    ownLabels: tiles.filter(isOwn).map(tile => tile.label),
    privateLabels: Object.values(catalog.tiles)
      .flat()
      .filter(isPrivate)
      .map(tile => tile.label),
  };
}
