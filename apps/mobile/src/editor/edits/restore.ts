import {
  builtInCategoryRows,
  resolveCategory,
  resolveTile,
  type Category,
  type Tile,
  type TileRow,
} from '../../catalog';
import {
  allBuiltInTileRows,
  allTiles,
  endOf,
  findCategory,
  type Boards,
  type Edit,
} from './change';

/** A deleted built-in word or category. */
export interface Restorable {
  id: string;
  name: string;
  pictureId: string | null;
  /** The category that a word returns to. Absent for a category. */
  home?: Category;
  placeIsTaken: boolean;
}

type Neighbours = readonly (Tile | Category)[];

const isTaken = (position: number, others: Neighbours = []): boolean =>
  others.some(({ row }) => row.position === position);

const placed = <Row extends { position: number }>(row: Row, others?: Neighbours): Row =>
  isTaken(row.position, others) ? { ...row, position: endOf(others) } : row;

function missingTiles(boards: Boards): TileRow[] {
  const present = new Set(allTiles(boards).map(({ id }) => id));
  return allBuiltInTileRows().filter(({ id }) => !present.has(id));
}

/** A deleted category stands for its words, which come back with it. */
export function restorables(boards: Boards): Restorable[] {
  const categories = builtInCategoryRows()
    .filter(({ id }) => !findCategory(boards, id))
    .map(row => {
      const { id, name, pictureId } = resolveCategory(row, boards);
      return { id, name, pictureId, placeIsTaken: isTaken(row.position, boards.categories) };
    });
  const words = missingTiles(boards).flatMap(row => {
    const home = findCategory(boards, row.categoryId);
    if (!home) return [];
    const { id, label: name, pictureId } = resolveTile(row, boards);
    return {
      id,
      name,
      pictureId,
      home,
      placeIsTaken: isTaken(row.position, boards.tiles[home.id]),
    };
  });
  return [...categories, ...words];
}

/** Brings a built-in word or category back: to its own place if that is free, or else to the end. */
export const restore =
  (id: string): Edit =>
  boards => {
    const category = builtInCategoryRows().find(row => row.id === id && !findCategory(boards, id));
    const tiles = missingTiles(boards).filter(row =>
      category ? row.categoryId === id : row.id === id && findCategory(boards, row.categoryId)
    );
    return {
      categories: category ? [placed(category, boards.categories)] : [],
      tiles: tiles.map(row => placed(row, boards.tiles[row.categoryId])),
    };
  };
