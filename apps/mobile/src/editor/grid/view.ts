import { CORE_ID } from '@vireo/vocabulary';
import {
  cellsOf,
  pageCountOf,
  pageOf,
  pagingOf,
  type CatalogState,
  type Category,
  type Tile,
} from '../../catalog';
import type { Grid } from '../../controls';
import { findCategory, type Place } from '../edits';

export interface Cell {
  tile: Tile | null;
  /** Null in the row that is borrowed from Core. */
  place: Place | null;
  /** From one. */
  row: number;
  column: number;
}

export interface EditorView {
  category: Category;
  core: Category;
  grid: Grid;
  page: number;
  pageCount: number;
  cells: Cell[];
  /** Those of every page. */
  tiles: readonly Tile[];
}

/** A page as the board lays it out, with its hidden tiles, and with an empty page after the last. */
export function editorView(
  catalog: CatalogState,
  categoryId: string,
  wantedPage: number
): EditorView | null {
  const core = findCategory(catalog, CORE_ID);
  if (!core) return null;
  const category = findCategory(catalog, categoryId) ?? core;
  const tiles = catalog.tiles[category.id] ?? [];
  const paging = pagingOf(category, catalog.grid);
  const { grid, pinned, slotsPerPage } = paging;
  const pageCount = tiles.length === 0 ? 1 : pageCountOf(tiles, paging) + 1;
  const page = Math.min(wantedPage, pageCount - 1);
  const cells = cellsOf(page, paging, tiles, catalog.tiles[CORE_ID] ?? []).map((tile, index) => ({
    tile,
    place:
      index < pinned
        ? null
        : { categoryId: category.id, slot: page * slotsPerPage + index - pinned },
    row: Math.floor(index / grid.cols) + 1,
    column: (index % grid.cols) + 1,
  }));
  return { category, core, grid, page, pageCount, cells, tiles };
}

/** The first gap on the page in view or after it. */
export function nextGap({ category, grid, page, tiles }: EditorView): {
  place: Place;
  page: number;
} {
  const paging = pagingOf(category, grid);
  const taken = new Set(tiles.map(tile => tile.slot));
  let slot = page * paging.slotsPerPage;
  while (taken.has(slot)) slot++;
  return { place: { categoryId: category.id, slot }, page: pageOf(slot, paging) };
}
