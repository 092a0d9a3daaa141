import { newDevice } from '../../../test/device';
import type { Host } from '../../host';
import { applyEditOf, currentBoards, findCategory, findTile, type TileValues } from '../edits';

export const word = (label: string, rest: Partial<TileValues> = {}): TileValues => ({
  label,
  spokenText: '',
  pictureId: null,
  colour: 'orange',
  hidden: false,
  ...rest,
});

export async function startEditing(device = newDevice(), changes: Partial<Host> = {}) {
  const host = await device.launch(changes);
  const boards = () => currentBoards(host);
  return {
    device,
    host,
    boards,
    apply: applyEditOf(host),
    tile: (id: string) => findTile(boards(), id),
    category: (id: string) => findCategory(boards(), id),
    tilesOf: (id: string) => boards().tiles[id] ?? [],
  };
}
