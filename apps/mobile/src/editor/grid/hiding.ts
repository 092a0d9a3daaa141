import type { Tile } from '../../catalog';
import { setTilesHidden, type Edit } from '../edits';
import type { EditorView } from './view';

interface Hiding {
  id: 'hidePage' | 'hideAll' | 'showPage' | 'showAll';
  hides: boolean;
  edit: Edit;
}

/** The ways to hide or show many tiles at once, leaving out any that would change nothing more. */
export function hidingsOf({ cells, tiles }: EditorView): Hiding[] {
  const onPage = cells.flatMap(({ tile, place }) => (tile && place ? tile : []));
  return (['hide', 'show'] as const).flatMap(verb => {
    const hides = verb === 'hide';
    const idsIn = (list: readonly Tile[]): string[] =>
      list.filter(({ hidden, row }) => (hides ? !hidden : row.hidden)).map(({ id }) => id);
    const [page, all] = [idsIn(onPage), idsIn(tiles)];
    const offer = (id: Hiding['id'], ids: string[], moreThan: number): Hiding[] =>
      ids.length > moreThan ? [{ id, hides, edit: setTilesHidden(ids, hides) }] : [];
    return [...offer(`${verb}Page`, page, 0), ...offer(`${verb}All`, all, page.length)];
  });
}
