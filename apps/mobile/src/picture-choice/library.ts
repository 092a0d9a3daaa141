import { fromCatalog } from '../catalog';
import { localeOf } from '../settings';
import { bundledPictures, ownPictures } from './pictures';
import { createPictureSearch } from './search';
import { createPictureSuggester } from './suggest';

/** Every picture that has a name. The board's own come first, as its user already knows them. */
export const namedPicturesOf = fromCatalog(({ tiles }, host) => [
  ...ownPictures(Object.values(tiles).flat()),
  ...bundledPictures(localeOf(host).state.getState().lexicon, host.drawings),
]);

export const pictureSearchOf = fromCatalog((_, host) => createPictureSearch(namedPicturesOf(host)));

export const pictureSuggesterOf = fromCatalog((_, host) =>
  createPictureSuggester(namedPicturesOf(host), localeOf(host).state.getState().lexicon)
);
