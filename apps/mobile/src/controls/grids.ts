import { share, type Size } from './layout';

export interface Grid {
  rows: number;
  cols: number;
}

/** Spacing counts in full for cells this large, and shrinks with smaller ones. */
const ROOMY_CELL = 120;

export function tileMeasures(area: Size, grid: Grid, spacing: number): { tile: Size; gap: number } {
  const cell = Math.min(area.width / grid.cols, area.height / grid.rows, ROOMY_CELL);
  const gap = Math.round((spacing * cell) / ROOMY_CELL);
  return {
    gap,
    tile: {
      width: share(area.width, grid.cols, gap),
      // The list rounds each row's height, so fractions would add up and clip the last row.
      height: Math.floor(share(area.height, grid.rows, gap)),
    },
  };
}

/** As many tiles of at least `minTile` as fit. */
export function densestGrid(area: Size, minTile: Size, gap: number): Grid {
  const fitting = (length: number, least: number): number =>
    Math.max(1, Math.floor((length + gap) / (least + gap)));
  return { rows: fitting(area.height, minTile.height), cols: fitting(area.width, minTile.width) };
}

/** The grid within `densest` that holds `count` tiles at their largest, or `densest` if none does. */
export function roomiestGrid(area: Size, densest: Grid, count: number): Grid {
  const side = ({ rows, cols }: Grid): number =>
    Math.min(area.width / cols / 1.15, area.height / rows);
  return Array.from({ length: densest.cols }, (_, index) => ({
    cols: index + 1,
    rows: Math.ceil(Math.max(count, 6) / (index + 1)),
  }))
    .filter(({ rows }) => rows <= densest.rows)
    .reduce((best, grid) => (side(grid) > side(best) ? grid : best), densest);
}
