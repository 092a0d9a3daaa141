import { words, type WordClass } from '@vireo/vocabulary';
import { searchKey } from '../i18n';
import type { NamedPicture } from './pictures';

/** The kinds of word that can stand for a sentence, least telling first. A refusal outranks its object. */
const TELLING: readonly (WordClass | 'own')[] = [
  'social',
  'verb',
  'adjective',
  'noun',
  'own',
  'negation',
];

/** "Bath time" is about the bath. */
const VAGUE_NOUNS = ['time', 'day', 'lesson', 'class'];

/** Chinese and Japanese are written without spaces. */
const UNSPACED = /[\u2e80-\u9fff]/;

const asWhole = (key: string): string => (UNSPACED.test(key) ? key : ` ${key} `);

interface Name {
  id: string;
  key: string;
  /** Its place in `TELLING`, or -1. */
  rank: number;
}

function rankOf({ id, own }: NamedPicture): number {
  if (own) return TELLING.indexOf('own');
  const word = words[id];
  // "Chicken breast" must not be shown as a part of the body.
  if (!word || word.sensitive || word.mature) return -1;
  return VAGUE_NOUNS.includes(id) ? 0 : TELLING.indexOf(word.wordClass);
}

/** Labels, then forms. A label with several senses, as in "come back", ranks as its least telling. */
function namesOf(pictures: readonly NamedPicture[]): Map<string, Name> {
  const names = new Map<string, Name>();
  function firstNamed(picture: NamedPicture, text: string): Name {
    const key = searchKey(text).trim();
    const name = names.get(key) ?? { id: picture.id, key, rank: rankOf(picture) };
    if (key) names.set(key, name);
    return name;
  }
  for (const picture of pictures) {
    const name = firstNamed(picture, picture.label);
    if (TELLING[name.rank] !== 'own') name.rank = Math.min(name.rank, rankOf(picture));
  }
  for (const picture of pictures) for (const form of picture.forms) firstNamed(picture, form);
  return names;
}

/** Gives the picture that a text names, or else that of its most telling word, or none. */
export function createPictureSuggester(
  pictures: readonly NamedPicture[]
): (text: string) => string | null {
  const names = namesOf(pictures);
  return text => {
    const key = searchKey(text).trim();
    const whole = names.get(key);
    if (whole) return whole.id;

    const placeOf = (name: Name): number => ` ${key} `.lastIndexOf(asWhole(name.key));
    const found = [...names.values()].filter(name => placeOf(name) >= 0);
    const isPartOfAnother = (name: Name): boolean =>
      found.some(other => other.key !== name.key && ` ${other.key} `.includes(asWhole(name.key)));
    const [best] = found
      .filter(name => name.rank >= 0 && !isPartOfAnother(name))
      .sort((a, b) => b.rank - a.rank || placeOf(b) - placeOf(a));
    return best?.id ?? null;
  };
}
