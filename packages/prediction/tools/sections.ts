import type { LanguageRules } from '../src/languages';
import { FIRST_WORD, HIGHER_ORDERS } from '../src/pack/format';
import { byKey } from '../src/pack/search';
import { rewrite } from '../src/text/fold';
import type { PackWord } from './corpus/words';
import type { Sections } from './encode';
import { costOf, type PrunedLevel } from './ngrams/prune';

const COMMON_WORDS = 200;
const WORDS_FOUND_BY_SOUND = 12_000;

export function unitsOf(text: string): number[] {
  return text.split('').map(unit => unit.charCodeAt(0));
}

function strings(name: 'key' | 'text' | 'alias' | 'sound', texts: readonly string[]): Sections {
  let end = 0;
  return {
    [`${name}Starts`]: [0, ...texts.map(text => (end += text.length))],
    [`${name}Units`]: unitsOf(texts.join('')),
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

export function wordSections(
  words: readonly PackWord[],
  probabilities: Float32Array,
  rules: LanguageRules
): Sections {
  const reserved = Array.from({ length: FIRST_WORD }, () => '');
  const likeliest = words
    .map((word, index) => ({ ...word, id: FIRST_WORD + index }))
    .sort((a, b) => (probabilities[b.id] ?? 0) - (probabilities[a.id] ?? 0));
  const bySound = rules.soundFolds.length > 0 ? likeliest.slice(0, WORDS_FOUND_BY_SOUND) : [];
  return {
    ...strings('key', [...reserved, ...words.map(({ key }) => key)]),
    ...strings('text', [...reserved, ...words.map(({ text, key }) => (text === key ? '' : text))]),
    ...keyTable(
      'alias',
      likeliest.flatMap(({ aliases, id }) => aliases.map(key => ({ key, id })))
    ),
    ...keyTable(
      'sound',
      bySound.map(({ key, id }) => ({ key: rewrite(key, rules.soundFolds), id }))
    ),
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
