import { categories, CORE_ID, corePlan, english } from '@vireo/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { builtInTileRows } from './builtIns';
import { coreRank, coreSlot } from './coreSlots';
import { cellsOf, pageCountOf, pagingOf } from './pages';
import { resolveTile } from './resolve';
import type { TileRow } from './rows';
import { shown } from './visible';

const from = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const everyGrid = from(2, 8).flatMap(rows => from(2, 10).map(cols => ({ rows, cols })));

function pagesOf(id: string, grid: (typeof everyGrid)[number], rows = builtInTileRows(id)) {
  const visible = (list: TileRow[]) =>
    shown(list.map(row => resolveTile(row, { lexicon: english, grid, showMatureWords: false })));
  const [tiles, core] = [visible(rows), visible(builtInTileRows(CORE_ID))];
  const paging = pagingOf({ id, ownGrid: null }, grid);
  return {
    tiles,
    pages: from(0, pageCountOf(tiles, paging) - 1).map(page => cellsOf(page, paging, tiles, core)),
  };
}

const firstPage = (id: string, rows: number, cols: number) =>
  pagesOf(id, { rows, cols })
    .pages[0].map(tile => tile?.label)
    .join(' ');

describe('Core', () => {
  it('lies as planned on the default grids', () => {
    expect(firstPage(CORE_ID, 4, 4)).toBe(
      'I want more no you go that yes it not in finished what help toilet stop'
    );
    expect(firstPage(CORE_ID, 4, 5)).toMatch(/^I want like more no /);
  });

  it.each([
    [2, 2],
    [2, 3],
    [3, 3],
    [3, 4],
    [4, 4],
    [4, 5],
    [6, 10],
    [8, 10],
  ])('has every first-page word on its spot at %i×%i', (rows, cols) => {
    corePlan.slice(0, rows * cols).forEach(({ row, column }, rank) => {
      const cell =
        Math.floor(((row + 0.5) * rows) / 8) * cols + Math.floor(((column + 0.5) * cols) / 10);
      expect(coreSlot(rank, { rows, cols })).toBe(cell);
    });
  });

  it('gives each slot one rank on every grid, past the plan too', () => {
    for (const grid of everyGrid) {
      expect(from(0, 200).map(slot => coreSlot(coreRank(slot, grid), grid))).toEqual(from(0, 200));
    }
  });

  it('keeps its top row above other categories from 4×4 up', () => {
    expect(firstPage('food', 4, 4)).toMatch(/^I want more no water /);
    expect(firstPage('food', 3, 4)).toMatch(/^water /);
  });
});

describe.each(everyGrid)('at $rows×$cols', grid => {
  it('every visible word can be reached, once', () => {
    for (const { id } of categories) {
      const { tiles, pages } = pagesOf(id, grid);
      const reached = pages.flat().filter(tile => tile?.categoryId === id);
      expect(reached.map(tile => tile?.id).sort()).toEqual(tiles.map(tile => tile.id).sort());
    }
  });

  it('adding, hiding or deleting a word moves no other', () => {
    const change = fc.constantFrom('add', 'hide', 'delete');
    fc.assert(
      fc.property(fc.constantFrom(...categories), change, fc.nat(), ({ id }, kind, pick) => {
        const rows = builtInTileRows(id);
        const chosen = rows[pick % rows.length];
        const others = rows.filter(row => row !== chosen);
        const changed = {
          add: [...rows, { ...chosen, id: 'new', position: rows.length + (pick % 30) }],
          hide: [...others, { ...chosen, hidden: true }],
          delete: others,
        }[kind];
        const places = (list: TileRow[]) => {
          const cells = pagesOf(id, grid, list).pages.flat();
          return others.map(row => cells.findIndex(tile => tile?.id === row.id));
        };
        expect(places(changed)).toEqual(places(rows));
      }),
      { seed: grid.rows * 100 + grid.cols, numRuns: 20 }
    );
  });
});
