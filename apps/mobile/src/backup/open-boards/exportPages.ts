import { CORE_ID, type Lexicon } from '@vireo/vocabulary';
import type { TFunction } from 'i18next';
import {
  cellsOf,
  pageCountOf,
  pagingOf,
  shownTiles,
  tabCategories,
  waysIn,
  type CatalogState,
  type Category,
  type Tile,
} from '../../catalog';
import { calledWord, EMPTY_DRAFT } from '../../message';

/** A button of an exported board. */
export interface Cell {
  label: string;
  colour: string;
  pictureId: string | null;
  /** Absent where the label is spoken, or where a link is silent. */
  spokenText?: string;
  /** The id of the page that it opens. */
  opens?: string;
  actions?: string[];
  sensitive?: boolean;
}

export interface ExportPage {
  id: string;
  name: string;
  cols: number;
  /** In reading order, with null for each gap. */
  cells: (Cell | null)[];
  /** Absent on the list of categories. */
  category?: Category;
  continues?: string;
}

const INDEX_ID = 'categories';

/**
 * Each page that the user can reach, Core's first. The format has neither tabs nor pages, so a row
 * of links is added under each grid, where it moves no word.
 */
export function exportPages(catalog: CatalogState, lexicon: Lexicon, t: TFunction): ExportPage[] {
  const reachable = waysIn(catalog);
  const categories = catalog.categories.filter(({ id }) => reachable.has(id));
  const numbers = new Map(categories.map(({ id }, index) => [id, index + 1]));
  const pageId = (categoryId: string, page = 0): string =>
    `board-${numbers.get(categoryId)}-${page + 1}`;
  const link = (label: string, opens: string): Cell => ({
    label,
    opens,
    colour: 'grey',
    pictureId: null,
  });

  function cellFor(tile: Tile): Cell {
    const { colour, pictureId, sensitive, opensCategoryId } = tile;
    const { label, spokenText } = calledWord(tile, EMPTY_DRAFT, lexicon);
    const cell = { label, colour, pictureId, sensitive, actions: tile.row.actions?.split('\n') };
    return opensCategoryId === null
      ? { ...cell, spokenText: spokenText === label ? undefined : spokenText }
      : { ...cell, spokenText: tile.row.spokenText ?? undefined, opens: pageId(opensCategoryId) };
  }

  const core = shownTiles(catalog, CORE_ID);
  const pages = categories.flatMap(category => {
    const { id, name } = category;
    const tiles = shownTiles(catalog, id);
    const paging = pagingOf(category, catalog.grid);
    const count = pageCountOf(tiles, paging);
    const { cols } = paging.grid;

    return Array.from({ length: count }, (_, page): ExportPage => {
      const links = new Array<Cell | null>(cols).fill(null);
      links[0] = link(t('board.categories'), INDEX_ID);
      // With one column, only the last page has room to lead back to the categories.
      if (cols > 1 ? count > 1 : page < count - 1)
        links[cols - 1] = link(t('common.next'), pageId(id, (page + 1) % count));
      if (cols > 2 && count > 1)
        links[cols - 2] = link(t('common.previous'), pageId(id, (page + count - 1) % count));
      return {
        id: pageId(id, page),
        name: page === 0 ? name : t('backup.pageName', { name, page: page + 1 }),
        cols,
        cells: [...cellsOf(page, paging, tiles, core).map(tile => tile && cellFor(tile)), ...links],
        category,
        continues: page === 0 ? undefined : pageId(id),
      };
    });
  });

  const tabs = tabCategories(categories).map(({ id, name, colour, pictureId }) => ({
    label: name,
    opens: pageId(id),
    colour,
    pictureId,
  }));
  const cols = Math.ceil(Math.sqrt(tabs.length));
  return [...pages, { id: INDEX_ID, name: t('board.categories'), cols, cells: tabs }];
}
