import type { TFunction } from 'i18next';
import { catalogOf, type Category } from '../../catalog';
import { dialogsOf } from '../../controls';
import type { Host } from '../../host';
import { allTiles, currentBoards } from '../edits';

/** Asks before a category is deleted, and whether its tiles move or go with it. */
export async function askHowToDelete(
  host: Host,
  t: TFunction,
  { id, name }: Category
): Promise<'move' | 'delete' | null> {
  await catalogOf(host).loadAll();
  const tiles = allTiles(currentBoards(host));
  const hasTiles = tiles.some(tile => tile.categoryId === id);
  const isOpenedByTile = tiles.some(tile => tile.opensCategoryId === id);
  const paragraphs = [hasTiles && t('editor.tilesQuestion'), isOpenedByTile && t('editor.linksGo')];
  return dialogsOf(host).ask({
    title: t('editor.deleteQuestion', { name }),
    body: paragraphs.filter(Boolean).join('\n\n') || undefined,
    choices: hasTiles
      ? [
          { id: 'move', label: t('editor.moveTiles'), tone: 'primary' },
          { id: 'delete', label: t('editor.deleteTiles'), tone: 'danger' },
        ]
      : [{ id: 'delete', label: t('common.delete'), tone: 'danger' }],
  });
}
