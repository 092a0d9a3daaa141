import { categories } from '@vireo/vocabulary';
import type { CategoryRow, TileRow } from './rows';

export const builtInCategoryRows = (): CategoryRow[] =>
  categories.map(({ id }, position) => ({
    id,
    position,
    builtIn: true,
    hidden: false,
    name: null,
    pictureId: null,
    colour: null,
    gridRows: null,
    gridCols: null,
    importId: null,
    parentId: null,
  }));

/** A category's tiles as Vireo ships them. A word may be in several, so the id names both. */
export const builtInTileRows = (categoryId: string): TileRow[] =>
  (categories.find(({ id }) => id === categoryId)?.wordIds ?? []).map((wordId, position) => ({
    id: `${categoryId}/${wordId}`,
    categoryId,
    position,
    wordId,
    label: null,
    spokenText: null,
    pictureId: null,
    colour: null,
    hidden: null,
    opensCategoryId: null,
    actions: null,
  }));
