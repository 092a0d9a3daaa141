import { useMemo } from 'react';
import { catalogOf } from '../catalog';
import { useHost, useServiceState } from '../host';
import { localeOf } from '../settings';
import { bundledPictures, ownPictures, type NamedPicture } from './pictures';

/** Every picture that has a name. The board's own come first, as its user already knows them. */
export function usePictures(): NamedPicture[] {
  const { drawings } = useHost();
  const lexicon = useServiceState(localeOf, locale => locale.lexicon);
  const tiles = useServiceState(catalogOf, catalog => catalog.tiles);
  return useMemo(
    () => [...ownPictures(Object.values(tiles).flat()), ...bundledPictures(lexicon, drawings)],
    [tiles, lexicon, drawings]
  );
}
