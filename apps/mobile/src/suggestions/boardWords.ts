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

/** A label comes before any form, and the earlier tile wins, which favours Core's sense of a word. */
function indexOf(
  tiles: readonly Tile[],
  keyOf: (text: string) => string,
  hasForms: (tile: Tile) => boolean
): Map<string, Tile> {
  const index = new Map<string, Tile>();
  function add(text: string, tile: Tile): void {
    const key = keyOf(text);
    if (!index.has(key)) index.set(key, tile);
  }
  for (const tile of tiles) add(tile.label, tile);
  for (const tile of tiles.filter(hasForms)) for (const form of tile.forms) add(form, tile);
  return index;
}

export function boardWordsOf(catalog: CatalogState): BoardWords {
  const tiles = visibleWords(catalog).filter(tile => !isPrivate(tile));
  const byLabel = indexOf(
    tiles,
    text => text,
    tile => tile.inflects
  );
  return {
    byLabel,
    labels: new Set(byLabel.keys()),
    bySpelling: indexOf(
      tiles,
      text => text.toLowerCase(),
      tile => tile.forms.length > 0
    ),
    ownLabels: tiles.filter(isOwn).map(tile => tile.label),
    privateLabels: Object.values(catalog.tiles)
      .flat()
      .filter(isPrivate)
      .map(tile => tile.label),
  };
}
