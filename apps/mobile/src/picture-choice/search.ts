import { categories, words, type Lexicon, type WordText } from '@vireo/vocabulary';
import type { Drawings } from '../host';
import { searchKey } from '../i18n';

export interface BundledPicture extends WordText {
  id: string;
}

/** Vireo's own pictures, under their names in one language. */
export function bundledPictures(lexicon: Lexicon, drawings: Drawings): BundledPicture[] {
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

/** Enough for any sentence that a picture could stand for. */
const MOST_QUERY_WORDS = 12;

/** Finds pictures by label, form or sense, best first. A sentence also finds its words' pictures. */
export function createPictureSearch(
  pictures: readonly BundledPicture[]
): (query: string) => BundledPicture[] {
  const entries = pictures.map(picture => ({
    picture,
    label: searchKey(picture.label),
    forms: picture.forms.map(searchKey),
    sense: ` ${searchKey(picture.alt)}`,
  }));
  type Test = (entry: (typeof entries)[number]) => boolean;

  const exactly = (key: string): Test[] => [
    ({ label }) => label === key,
    ({ forms }) => forms.includes(key),
  ];

  return query => {
    const key = searchKey(query).trim();
    if (!key) return [];
    // The longest words of a sentence tend to say the most about it.
    const parts = key.split(' ', MOST_QUERY_WORDS).sort((a, b) => b.length - a.length);
    const tests: Test[] = [
      ...exactly(key),
      ({ label }) => label.startsWith(key),
      ({ sense }) => sense.includes(` ${key}`),
      ({ forms }) => forms.some(form => form.startsWith(key)),
      ...parts.flatMap(exactly),
    ];
    const found = tests.flatMap(test => entries.filter(test));
    // For compounds, and for scripts that are written without spaces.
    const inside: Test = ({ label, sense }) =>
      sense.includes(key) || (!/^[a-z0-9]{0,3}$/.test(label) && key.includes(label));
    return [...new Set(found.length > 0 ? found : entries.filter(inside))].map(
      ({ picture }) => picture
    );
  };
}
