import type { LanguageRules } from '../src/languages';
import { FIRST_WORD, HIGHER_ORDERS } from '../src/pack/format';
import { byKey } from '../src/pack/search';
import { rewrite } from '../src/text/fold';
import type { PackWord } from './corpus/words';
import type { Sections } from './encode';
import { costOf, type PrunedLevel } from './ngrams/prune';

const BYTE = 256;
const COMMON_WORDS = 200;
const WORDS_FOUND_BY_SOUND = 12_000;

export function unitsOf(text: string): number[] {
  return text.split('').map(unit => unit.charCodeAt(0));
}

function strings(name: 'key' | 'text' | 'alias' | 'sound', texts: readonly string[]): Sections {
  const units = unitsOf(texts.join(''));
  const used = [...new Set(units)];
  const alphabet = used.length <= BYTE && used.some(unit => unit >= BYTE) ? used : [];
  let end = 0;
  return {
    [`${name}Starts`]: [0, ...texts.map(text => (end += text.length))],
    [`${name}Units`]: alphabet.length > 0 ? units.map(unit => alphabet.indexOf(unit)) : units,
    [`${name}Alphabet`]: alphabet,
  };
}

/** Words that share a key stay in the order given. */
function keyTable(name: 'alias' | 'sound', entries: { key: string; id: number }[]): Sections {
  entries.sort(byKey);
  return {
    ...strings(
      name,
      entries.map(({ key }) => key)
    ),
    [`${name}Words`]: entries.map(({ id }) => id),
  };
}

/** How words sound: roughly, for correcting them, or each character exactly where tones are typed. */
function soundKeys(
  likeliest: readonly (PackWord & { id: number })[],
  { tones, soundFolds }: LanguageRules
): { key: string; id: number }[] {
  if (tones) {
    const withTone = (reading: string): string =>
      tones.includes(reading.slice(-1)) ? reading : reading + tones.charAt(0);
    return likeliest
      .filter(({ text }) => [...text].length === 1)
      .flatMap(({ readings, id }) => readings.map(reading => ({ key: withTone(reading), id })));
  }
  return likeliest
    .slice(0, soundFolds.length > 0 ? WORDS_FOUND_BY_SOUND : 0)
    .map(({ key, id }) => ({ key: rewrite(key, soundFolds), id }));
}

export function wordSections(
  words: readonly PackWord[],
  probabilities: Float32Array,
  rules: LanguageRules
): Sections {
  const reserved = Array.from({ length: FIRST_WORD }, () => '');
  const likeliest = words
    .map((word, index) => ({ ...word, id: FIRST_WORD + index }))
    .sort((a, b) => (probabilities[b.id] ?? 0) - (probabilities[a.id] ?? 0));
  return {
    ...strings('key', [...reserved, ...words.map(({ key }) => key)]),
    ...strings('text', [...reserved, ...words.map(({ text, key }) => (text === key ? '' : text))]),
    ...keyTable(
      'alias',
      likeliest.flatMap(({ aliases, id }) => aliases.map(key => ({ key, id })))
    ),
    ...keyTable('sound', soundKeys(likeliest, rules)),
    textOrder: likeliest
      .filter(({ text, key }) => rules.reading && text !== key)
      .map(({ text, id }) => ({ key: text, id }))
      .sort(byKey)
      .map(({ id }) => id),
    costs1: Array.from(probabilities, probability => costOf(probability)),
    commonWords: likeliest.slice(0, COMMON_WORDS).map(({ id }) => id),
  };
}

export function ngramSections(levels: readonly PrunedLevel[]): Sections {
  const sections: Sections = {};
  HIGHER_ORDERS.forEach((order, index) => {
    for (const part of ['contexts', 'starts', 'backoffs', 'words', 'costs'] as const) {
      sections[`${part}${order}`] = levels[index]?.[part];
    }
  });
  return sections;
}
