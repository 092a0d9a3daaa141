import { categories, words } from '@vireo/vocabulary';
import { fromCatalog, visibleWords, type Tile } from '../catalog';
import { searchKey } from '../i18n';
import { localeOf } from '../settings';
import { sensitiveTestOf } from '../usage';

/** The other built-in categories are abstract, or about illness and being cared for. */
const EVERYDAY = ['core', 'food', 'nature', 'home', 'clothes', 'fun', 'places', 'numbers-colours'];
/** Needed on a board, but not for a game to call out in a classroom. */
const UNDERCLOTHES = ['bra', 'underwear'];
const ENOUGH_WORDS = 12;

/** The visible words with a picture. None is sensitive or mature, whoever made its tile. */
export const gameWords = fromCatalog((catalog, host): readonly Tile[] => {
  const isSensitive = sensitiveTestOf(host);
  const { lexicon } = localeOf(host).state.getState();
  const mature = Object.entries(lexicon.words)
    .filter(([id]) => words[id]?.mature)
    .flatMap(([, { label, forms }]) => [label, ...forms].map(text => ` ${searchKey(text)} `));
  const isUnfit = (text: string | null): boolean => {
    if (text === null) return false;
    const key = ` ${searchKey(text)} `;
    return isSensitive(text) || mature.some(word => key.includes(word));
  };

  return visibleWords(catalog).filter(
    ({ pictureId, sensitive, wordId, row }) =>
      pictureId !== null &&
      !sensitive &&
      !UNDERCLOTHES.includes(pictureId) &&
      !words[wordId ?? '']?.mature &&
      ![row.label, row.spokenText].some(isUnfit)
  );
});

/** Narrows words to everyday ones and a caregiver's own categories, where that leaves enough. */
export function preferEveryday(tiles: readonly Tile[]): readonly Tile[] {
  const others = new Set(categories.map(({ id }) => id).filter(id => !EVERYDAY.includes(id)));
  const everyday = tiles.filter(tile => !others.has(tile.categoryId));
  return everyday.length >= ENOUGH_WORDS ? everyday : tiles;
}
