import {
  builtInCategoryRows,
  builtInTileRows,
  type CatalogState,
  type Category,
  type CategoryRow,
  type Tile,
  type TileRow,
  type Viewpoint,
} from '../../catalog';

/** Every category and tile, at the moment an edit is made. */
export interface Boards extends CatalogState, Viewpoint {}

/** The rows that one edit stores and deletes. */
export interface Change {
  categories?: readonly CategoryRow[];
  tiles?: readonly TileRow[];
  deletedCategoryIds?: readonly string[];
  deletedTileIds?: readonly string[];
}

/** Names things by id and is worked out when its turn comes, so it never acts on stale rows. */
export type Edit = (boards: Boards) => Change;

export const allTiles = ({ tiles }: CatalogState): Tile[] => Object.values(tiles).flat();

export const allBuiltInTileRows = (): TileRow[] =>
  builtInCategoryRows().flatMap(({ id }) => builtInTileRows(id));

export const findTile = (boards: CatalogState, id: string | null): Tile | undefined =>
  allTiles(boards).find(tile => tile.id === id);

export const findCategory = (boards: CatalogState, id: string | null): Category | undefined =>
  boards.categories.find(category => category.id === id);

/** The position after the last, where something can go without moving anything. */
export const endOf = (items: readonly (Tile | Category)[] = []): number =>
  items.reduce((end, { row }) => Math.max(end, row.position + 1), 0);

/** Null marks a field as unedited, so that it follows the language and later releases. */
export const unlessUsual = <Value>(value: Value, usual: Value): Value | null =>
  value === usual ? null : value;
