import { CORE_ID } from '@vireo/vocabulary';
import {
  cellsOf,
  pageCountOf,
  pageOf,
  pagingOf,
  shown,
  shownTiles,
  visibleWords,
  waysIn,
  type CatalogState,
  type Paging,
  type Tile,
} from '../catalog';

/** One page of the board, as it is shown. */
export interface BoardView {
  categoryId: string;
  paging: Paging;
  page: number;
  pageCount: number;
  cells: (Tile | null)[];
}

export function boardView(catalog: CatalogState, wantedId: string, wantedPage: number): BoardView {
  const category = shown(catalog.categories).find(({ id }) => id === wantedId) ?? {
    id: CORE_ID,
    ownGrid: null,
  };
  const paging = pagingOf(category, catalog.grid);
  const visible = shownTiles(catalog, category.id);
  const pageCount = pageCountOf(visible, paging);
  const page = Math.min(wantedPage, pageCount - 1);
  return {
    categoryId: category.id,
    paging,
    page,
    pageCount,
    cells: cellsOf(page, paging, visible, shownTiles(catalog, CORE_ID)),
  };
}

/** The control to select next on the way to a tile. */
export interface Step {
  tabId?: string;
  turn?: 'previous' | 'next';
  tileId?: string;
}

export function stepToward(sought: Tile, view: BoardView, catalog: CatalogState): Step {
  const ways = waysIn(catalog);
  for (let goal = sought; ;) {
    if (view.cells.some(cell => cell?.id === goal.id)) return { tileId: goal.id };
    const { categoryId } = goal;
    if (categoryId === view.categoryId) {
      const ahead = (pageOf(goal.slot, view.paging) - view.page + view.pageCount) % view.pageCount;
      return { turn: ahead <= view.pageCount / 2 ? 'next' : 'previous' };
    }
    // A category without a tab is reached through the tile that opens it.
    const link = ways.get(categoryId);
    if (!link) return { tabId: categoryId };
    goal = link;
  }
}

/** Looks the tile up afresh, since it may have been moved, hidden or deleted on the way. */
export function litStep(soughtId: string | null, view: BoardView, catalog: CatalogState): Step {
  const sought = soughtId && visibleWords(catalog).find(({ id }) => id === soughtId);
  return sought ? stepToward(sought, view, catalog) : {};
}
