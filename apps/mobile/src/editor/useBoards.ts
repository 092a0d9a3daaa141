import { useEffect } from 'react';
import { catalogOf } from '../catalog';
import { useService, useServiceState } from '../host';
import { localeOf, useSetting } from '../settings';
import type { Boards } from './edits';

/** Every category and tile, or null while some are still being read. */
export function useBoards(): Boards | null {
  const { loadAll } = useService(catalogOf);
  const catalog = useServiceState(catalogOf, state => state);
  const lexicon = useServiceState(localeOf, state => state.lexicon);
  const showMatureWords = useSetting('showMatureWords');
  useEffect(() => void loadAll(), [loadAll, catalog.categories]);
  const isRead = catalog.categories.every(({ id }) => catalog.tiles[id]);
  return isRead ? { ...catalog, lexicon, showMatureWords } : null;
}
