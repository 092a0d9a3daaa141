import { categories, words, type Lexicon, type WordText } from '@vireo/vocabulary';
import type { Tile } from '../catalog';
import type { Drawings } from '../host';

export interface NamedPicture extends WordText {
  id: string;
  /** A caregiver gave it this name, on a tile. */
  own?: boolean;
}

/** Vireo's own pictures, under their names in one language. */
export function bundledPictures(lexicon: Lexicon, drawings: Drawings): NamedPicture[] {
  const ofWords = Object.values(words).flatMap(({ id, pictureId }) => {
    const text = lexicon.words[id];
    return text && pictureId ? [{ ...text, id: pictureId }] : [];
  });
  const ofCategories = categories.flatMap(({ id, pictureId }) => {
    const label = lexicon.categories[id];
    return label ? [{ id: pictureId, label, alt: label, forms: [] }] : [];
  });
  return [...ofWords, ...ofCategories].filter(({ id }) => drawings.has(id));
}

/** The pictures of the tiles that a caregiver has made, renamed or given another picture. */
export const ownPictures = (tiles: readonly Tile[]): NamedPicture[] =>
  tiles.flatMap(({ pictureId: id, label, row }) =>
    id !== null && (row.label !== null || row.pictureId !== null)
      ? [{ id, label, alt: label, forms: [], own: true }]
      : []
  );
