import type { Host } from '../../host';
import { applyEditOf } from './apply';
import { allTiles } from './change';

/** Deletes every board of an import, with the tiles on them and the tiles that open them. */
export const deleteImport = (host: Host, importId: string): Promise<boolean> =>
  applyEditOf(host)(boards => {
    const imported = boards.categories.filter(({ row }) => row.importId === importId);
    const ids = new Set(imported.map(({ id }) => id));
    const tiles = allTiles(boards).filter(
      ({ categoryId, opensCategoryId }) => ids.has(categoryId) || ids.has(opensCategoryId ?? '')
    );
    return { deletedCategoryIds: [...ids], deletedTileIds: tiles.map(({ id }) => id) };
  });
