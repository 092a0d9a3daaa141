import type { CategoryRow, TileRow } from '../../catalog';
import { allTiles, endOf, type Boards, type Change } from './change';

function rowsAfter<Row extends { id: string }>(
  before: readonly { row: Row }[],
  saved: readonly Row[] = [],
  deletedIds: readonly string[] = []
): Map<string, Row> {
  const rows = new Map([...before.map(({ row }) => row), ...saved].map(row => [row.id, row]));
  for (const id of deletedIds) rows.delete(id);
  return rows;
}

/** For each category, those that its tiles open. */
function linksOf(tiles: Iterable<TileRow>): Map<string, Set<string>> {
  const links = new Map<string, Set<string>>();
  for (const { categoryId, opensCategoryId } of tiles) {
    if (opensCategoryId !== null)
      links.set(categoryId, (links.get(categoryId) ?? new Set<string>()).add(opensCategoryId));
  }
  return links;
}

/**
 * A category without a tab is reached through a tile in its parent. Where a change cuts that way,
 * another category that opens it becomes its parent, or else it gets a tab, so no word is stranded.
 */
export function keepReachable(boards: Boards, change: Change): Change {
  const links = linksOf(rowsAfter(allTiles(boards), change.tiles, change.deletedTileIds).values());
  const stranded = rowsAfter(boards.categories, change.categories, change.deletedCategoryIds);
  const saved = new Map(change.categories?.map(row => [row.id, row]));
  const openedFrom = new Map<string, string>();

  function reach(firstId: string): void {
    const queue = [firstId];
    for (const id of queue) {
      stranded.delete(id);
      for (const opened of links.get(id) ?? []) {
        if (stranded.get(opened)?.parentId === id) queue.push(opened);
        else openedFrom.set(opened, id);
      }
    }
  }

  function nextToMend(): CategoryRow | undefined {
    const rows = [...stranded.values()];
    return (
      rows.find(({ id }) => openedFrom.has(id)) ??
      rows.find(({ id, parentId }) => !links.get(parentId ?? '')?.has(id)) ??
      rows[0]
    );
  }

  for (const { id, parentId } of [...stranded.values()]) if (parentId === null) reach(id);

  let end = endOf(boards.categories);
  for (let row = nextToMend(); row; row = nextToMend()) {
    const parentId = openedFrom.get(row.id) ?? null;
    saved.set(row.id, { ...row, parentId, position: parentId === null ? end++ : row.position });
    reach(row.id);
  }
  return { ...change, categories: [...saved.values()] };
}
