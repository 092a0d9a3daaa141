import type { CatalogState } from './catalog';
import type { Category, Tile } from './resolve';

export const shown = <Item extends { hidden: boolean }>(items: readonly Item[] = []): Item[] =>
  items.filter(item => !item.hidden);

export const tabCategories = (categories: readonly Category[]): Category[] =>
  shown(categories).filter(category => category.parentId === null);

/** Every word that the board can say, of the categories that have been read. */
export const visibleWords = ({ categories, tiles }: CatalogState): Tile[] =>
  shown(categories).flatMap(({ id }) =>
    shown(tiles[id]).filter(tile => tile.opensCategoryId === null)
  );
