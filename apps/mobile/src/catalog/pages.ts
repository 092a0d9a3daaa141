import { CORE_ID } from '@vireo/vocabulary';
import type { Grid } from '../controls';
import type { Category, Tile } from './resolve';

type Slotted = Pick<Tile, 'slot'>;

/** From this size up, Core's top row stays above every other category. */
const PINS_FROM = 4;

/** How a category's slots fall on pages. */
export interface Paging {
  grid: Grid;
  /** How many cells at the start of each page show Core's top row. */
  pinned: number;
  slotsPerPage: number;
}

export function pagingOf(category: Pick<Category, 'id' | 'ownGrid'>, usual: Grid): Paging {
  const grid = category.ownGrid ?? usual;
  const pins =
    category.id !== CORE_ID && !category.ownGrid && Math.min(grid.rows, grid.cols) >= PINS_FROM;
  const pinned = pins ? grid.cols : 0;
  return { grid, pinned, slotsPerPage: grid.rows * grid.cols - pinned };
}

export const pageOf = (slot: number, paging: Paging): number =>
  Math.floor(slot / paging.slotsPerPage);

/** Pages up to the last that holds one of `tiles`. */
export const pageCountOf = (tiles: readonly Slotted[], paging: Paging): number =>
  pageOf(
    tiles.reduce((last, { slot }) => Math.max(last, slot), 0),
    paging
  ) + 1;

function cellsFrom<Item extends Slotted>(
  tiles: readonly Item[],
  firstSlot: number,
  count: number
): (Item | null)[] {
  const cells = new Array<Item | null>(count).fill(null);
  for (const tile of tiles) {
    if (tile.slot >= firstSlot && tile.slot < firstSlot + count)
      cells[tile.slot - firstSlot] = tile;
  }
  return cells;
}

/** A page in reading order, with null for each gap. */
export function cellsOf<Item extends Slotted>(
  page: number,
  paging: Paging,
  tiles: readonly Item[],
  core: readonly Item[]
): (Item | null)[] {
  const { pinned, slotsPerPage } = paging;
  return [...cellsFrom(core, 0, pinned), ...cellsFrom(tiles, page * slotsPerPage, slotsPerPage)];
}
