import { words, type Lexicon, type WordClass } from '@vireo/vocabulary';
import { sameTextKey } from '../i18n';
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
/** "I have diabetes" is not about having. */
const VAGUE_VERBS = ['have', 'do', 'get', 'take'];

/** Chinese and Japanese are written without spaces. */
const UNSPACED = /[\u2e80-\u9fff]/;

const asWhole = (key: string): string => (UNSPACED.test(key) ? key : ` ${key} `);

/** Accents stay, since they tell words apart: papá and papa, or bà and ba. */
const keyOf = (text: string): string => sameTextKey(text.replace(/[\p{P}ʼ]/gu, ''));

interface Name {
  /** Null where the name must not choose a picture by itself. */
  id: string | null;
  key: string;
  /** Its place in `TELLING`, or -1. */
  rank: number;
}

const withoutPicture = (key: string): Name => ({ id: null, key, rank: -1 });

function rankOf({ id, own }: NamedPicture): number {
  if (own) return TELLING.indexOf('own');
  const word = words[id];
  if (!word || VAGUE_VERBS.includes(id)) return -1;
  return VAGUE_NOUNS.includes(id) ? 0 : TELLING.indexOf(word.wordClass);
}

/** No picture is better than a wrong one, so a private word has none, and nor has "light". */
function namesIn(
  pictures: readonly NamedPicture[],
  textsOf = (picture: NamedPicture): readonly string[] => [picture.label]
): Map<string, Name> {
  const names = new Map<string, Name>();
  for (const picture of pictures) {
    const { id, own, isPrivate } = picture;
    for (const key of textsOf(picture).map(keyOf).filter(Boolean)) {
      const first = names.get(key) ?? { id, key, rank: rankOf(picture) };
      const isUnsafe = isPrivate || (!own && first.id !== id);
      names.set(key, isUnsafe ? withoutPicture(key) : first);
    }
  }
  return names;
}

/** A word's label overrules a form, and a form the name of a category. */
function namesOf(pictures: readonly NamedPicture[], lexicon: Lexicon): Map<string, Name> {
  const known = Object.values(lexicon.words).flatMap(({ label, forms }) => [label, ...forms]);
  const bundled = pictures.filter(({ own }) => !own);
  const ofWords = bundled.filter(({ id }) => words[id]);
  const names = new Map([
    ...known
      .map(keyOf)
      .filter(Boolean)
      .map(key => [key, withoutPicture(key)] as const),
    ...namesIn(bundled.filter(({ id }) => !words[id])),
    ...namesIn(ofWords, ({ forms }) => forms),
    ...namesIn(ofWords),
  ]);
  for (const [key, own] of namesIn(pictures.filter(picture => picture.own))) {
    // A photo on the tile for "I" makes that word no more telling.
    const usual = names.get(key) ?? own;
    if (usual.id !== null && own.id !== null) names.set(key, { ...usual, id: own.id });
  }
  return names;
}

/** Gives the picture that a text names, or else that of its most telling word, or none. */
export function createPictureSuggester(
  pictures: readonly NamedPicture[],
  lexicon: Lexicon
): (text: string) => string | null {
  const names = namesOf(pictures, lexicon);
  return text => {
    const key = keyOf(text);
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
