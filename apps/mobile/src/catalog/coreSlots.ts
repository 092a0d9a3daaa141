import { corePlan } from '@vireo/vocabulary';
import type { Grid } from '../controls';

const PLAN: Grid = { rows: 8, cols: 10 };

/** Gives each of a page's ranks a cell: the one under its spot, or else the nearest free one. */
function placePage(firstRank: number, { rows, cols }: Grid): number[] {
  const free = new Set(Array.from({ length: rows * cols }, (_, cell) => cell));
  const centres = [...free].map(index => {
    const spot = corePlan[firstRank + index];
    return (
      spot && {
        y: ((spot.row + 0.5) * rows) / PLAN.rows,
        x: ((spot.column + 0.5) * cols) / PLAN.cols,
      }
    );
  });

  const ownCells = centres.map(centre => {
    const cell = centre && Math.floor(centre.y) * cols + Math.floor(centre.x);
    return cell !== undefined && free.delete(cell) ? cell : undefined;
  });

  return ownCells.map((own, index) => {
    if (own !== undefined) return own;
    const centre = centres[index];
    // A rank past the plan has no spot, and takes the first cell left.
    const distance = (cell: number): number =>
      centre
        ? (Math.floor(cell / cols) + 0.5 - centre.y) ** 2 + ((cell % cols) + 0.5 - centre.x) ** 2
        : cell;
    const nearest = [...free].reduce((best, cell) =>
      distance(cell) < distance(best) - 1e-9 ? cell : best
    );
    free.delete(nearest);
    return nearest;
  });
}

const known = new Map<string, number[]>();

function slotsByRank(grid: Grid): number[] {
  const key = `${grid.rows}×${grid.cols}`;
  const slots = known.get(key) ?? [];
  while (slots.length < corePlan.length) {
    const first = slots.length;
    slots.push(...placePage(first, grid).map(cell => first + cell));
  }
  known.set(key, slots);
  return slots;
}

export const coreSlot = (rank: number, grid: Grid): number => slotsByRank(grid)[rank] ?? rank;

/** The rank that a tile put in one of Core's slots takes over. */
export function coreRank(slot: number, grid: Grid): number {
  const rank = slotsByRank(grid).indexOf(slot);
  return rank < 0 ? slot : rank;
}
