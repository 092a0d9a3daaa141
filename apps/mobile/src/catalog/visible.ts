import type { CatalogState } from './catalog';
import type { Category, Tile } from './resolve';

export const shown = <Item extends { hidden: boolean }>(items: readonly Item[] = []): Item[] =>
  items.filter(item => !item.hidden);

/** A hidden category leaves a gap, so that the way to every other word stays the same. */
export const tabSlots = (categories: readonly Category[]): (Category | null)[] =>
  categories.filter(({ parentId }) => parentId === null).map(tab => (tab.hidden ? null : tab));

export const tabCategories = (categories: readonly Category[]): Category[] =>
  tabSlots(categories).filter(tab => tab !== null);

// Kept for each list of categories, since an imported set may have thousands of links.
const shownIds = new WeakMap<readonly Category[], Set<string>>();

/** A category's tiles as the board shows them: one that opens a hidden category leaves a gap. */
export function shownTiles({ categories, tiles }: CatalogState, categoryId: string): Tile[] {
  const ids = shownIds.get(categories) ?? new Set(shown(categories).map(({ id }) => id));
  shownIds.set(categories, ids);
  return shown(tiles[categoryId]).filter(
    ({ opensCategoryId }) => opensCategoryId === null || ids.has(opensCategoryId)
  );
}

/** Each category that the user can reach, with the tile that opens it, or null if it has a tab. */
export function waysIn(catalog: CatalogState): Map<string, Tile | null> {
  const ways = new Map<string, Tile | null>(
    tabCategories(catalog.categories).map(({ id }) => [id, null])
  );
  for (const id of ways.keys()) {
    for (const tile of shownTiles(catalog, id)) {
      const opens = tile.opensCategoryId;
      if (opens !== null && !ways.has(opens)) ways.set(opens, tile);
    }
  }
  return ways;
}

/** A key is no word. A tile that opens a category is one if it was imported with something to say. */
export const isWord = ({ opensCategoryId, row }: Tile): boolean =>
  row.actions === null && (opensCategoryId === null || row.spokenText !== null);

/** Every word that the board can say, of the categories that have been read. */
export const visibleWords = (catalog: CatalogState): Tile[] =>
  [...waysIn(catalog).keys()].flatMap(id => shownTiles(catalog, id).filter(isWord));
