import type { TileRow } from '../../catalog';
import { nameKey } from '../files';
import { actionsOf } from './actions';
import type { Manifest, ObfButton } from './format';
import type { Sheet } from './sheets';

export type FindTarget = (button: ObfButton) => Sheet | undefined;

/** Finds the board that a button opens, among those that came in. */
export function targetFinder(sheets: readonly Sheet[], manifest: Manifest): FindTarget {
  const byPath = new Map(sheets.map(sheet => [sheet.path, sheet]));
  const atPath = (path?: string): Sheet | undefined =>
    path ? byPath.get(nameKey(path)) : undefined;
  const byId = new Map(sheets.map(sheet => [sheet.board.id, sheet]));
  const listed = new Map(Object.entries(manifest.paths?.boards ?? {}));

  return button => {
    const { path, id } = button.load_board ?? {};
    const linked = atPath(path) ?? (id ? (atPath(listed.get(id)) ?? byId.get(id)) : undefined);
    return linked ?? (actionsOf(button).includes(':home') ? sheets[0] : undefined);
  };
}

/** For each category, the one from which it is first reached, or null where it needs a tab. */
export function parentsOf(
  sheets: readonly Sheet[],
  tiles: readonly TileRow[]
): Map<string, string | null> {
  const opens = new Map(sheets.map(({ categoryId }) => [categoryId, new Set<string>()]));
  const opened = new Set<string>();
  for (const { categoryId, opensCategoryId } of tiles) {
    if (opensCategoryId === null || opensCategoryId === categoryId) continue;
    opens.get(categoryId)?.add(opensCategoryId);
    opened.add(opensCategoryId);
  }

  const parents = new Map<string, string | null>();
  function giveTabs(ids: readonly string[]): void {
    const queue = ids.filter(id => !parents.has(id));
    for (const id of queue) parents.set(id, null);
    for (const id of queue) {
      for (const child of opens.get(id) ?? []) {
        if (parents.has(child)) continue;
        parents.set(child, id);
        queue.push(child);
      }
    }
  }

  const roots = sheets.filter(({ board }, index) => index === 0 || board.ext_vireo_tab);
  giveTabs(roots.map(({ categoryId }) => categoryId));
  giveTabs([...opens.keys()].filter(id => !opened.has(id)));
  // What remains are boards that only open each other.
  for (const [id, children] of opens) if (children.size > 0) giveTabs([id]);
  return parents;
}
