import { categories, english, words } from '@vireo/vocabulary';

export interface WantedPicture {
  id: string;
  /** Where its drawing lives: the first category that lists the word. */
  folder: string;
  alt: string;
  wordClass: string;
}

const CATEGORIES_FOLDER = 'categories';

function wordPicture(wordId: string): WantedPicture[] {
  const word = words[wordId];
  const home = categories.find(category => category.wordIds.includes(wordId));
  if (!word?.pictureId || !home) return [];
  const alt = english.words[wordId]?.alt ?? wordId;
  return [{ id: word.pictureId, folder: home.id, alt, wordClass: word.wordClass }];
}

/** The pictures that are seen side by side: each category's words, and the categories' own. */
export const pictureSets: ReadonlyMap<string, readonly WantedPicture[]> = new Map([
  ...categories.map(({ id, wordIds }) => [id, wordIds.flatMap(wordPicture)] as const),
  [
    CATEGORIES_FOLDER,
    categories.map(({ id, pictureId }) => ({
      id: pictureId,
      folder: CATEGORIES_FOLDER,
      alt: english.categories[id] ?? id,
      wordClass: 'category',
    })),
  ],
]);

const bird: WantedPicture = { id: 'vireo', folder: 'brand', alt: 'Vireo', wordClass: 'noun' };

export const wantedPictures: ReadonlyMap<string, WantedPicture> = new Map(
  [...pictureSets.values(), bird].flat().map(picture => [picture.id, picture])
);
