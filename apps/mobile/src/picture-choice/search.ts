import { searchKey } from '../i18n';
import type { NamedPicture } from './pictures';

/** Enough for any sentence that a picture could stand for. */
const MOST_QUERY_WORDS = 12;

/** Finds pictures by label, form or sense, best first. A sentence also finds its words' pictures. */
export function createPictureSearch(
  pictures: readonly NamedPicture[]
): (query: string) => NamedPicture[] {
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
    const byId = new Map<string, NamedPicture>();
    for (const { picture } of found.length > 0 ? found : entries.filter(inside))
      if (!byId.has(picture.id)) byId.set(picture.id, picture);
    return [...byId.values()];
  };
}
