import { categories, words, type Lexicon, type WordText } from '@vireo/vocabulary';
import { isWord, pictureOfWord, type Tile } from '../catalog';
import type { Drawings } from '../host';

export interface NamedPicture extends WordText {
  id: string;
  /** A caregiver gave it this name, on a tile. */
  own?: boolean;
  /** Of a private or adult word, so it is shown only where a caregiver chooses it. */
  isPrivate?: boolean;
}

/** A whole Safety sentence, such as "I am lost", is never typed in another sense. */
function isPrivateWord(id: string): boolean {
  const { mature, sensitive, wordClass } = words[id] ?? {};
  return Boolean(mature || (sensitive && wordClass !== 'social' && wordClass !== 'negation'));
}

/** Vireo's own pictures, under their names in one language. */
export function bundledPictures(lexicon: Lexicon, drawings: Drawings): NamedPicture[] {
  const ofWords = Object.keys(words).flatMap(wordId => {
    const [text, id] = [lexicon.words[wordId], pictureOfWord(wordId, lexicon)];
    return text && id ? [{ ...text, id, isPrivate: isPrivateWord(wordId) }] : [];
  });
  const ofCategories = categories.flatMap(({ id, pictureId }) => {
    const label = lexicon.categories[id];
    return label ? [{ id: pictureId, label, alt: label, forms: [] }] : [];
  });
  return [...ofWords, ...ofCategories].filter(({ id }) => drawings.has(id));
}

/** The pictures of the words that a caregiver has made, imported, renamed or given another picture. */
export const ownPictures = (tiles: readonly Tile[]): NamedPicture[] =>
  tiles.filter(isWord).flatMap(({ pictureId: id, label, sensitive, row }) => {
    if (id === null || (row.label === null && row.pictureId === null)) return [];
    const isPrivate = sensitive || [id, row.wordId ?? ''].some(isPrivateWord);
    return [{ id, label, alt: label, forms: [], own: true, isPrivate }];
  });
