import type { Join } from '../../grammar/types';

// Counting works alike in all three Chinese lexicons; only the classifiers differ.

/** A hidden form of the stem for each classifier. */
export const counted = (stem: string, classifiers: readonly string[]): string =>
  classifiers.map(unit => `${unit}:(${stem}${unit})`).join(' | ');

/** A noun calls back with its classifier, which a number or a pointing word then takes. */
export function countingPatterns(
  general: string,
  classifiers: readonly string[],
  numberForms: readonly string[]
): Record<string, string> {
  // A form with every tag answers any call as it is, so a chosen 第一 stays before a noun.
  const everyTag = ['COUNT', general, ...classifiers].join('.');
  const kept = numberForms.map(form => `${everyTag}:${form}`).join(' | ');
  return {
    n: '* <$1 | 一$1*',
    det: `*${general} | COUNT:(*) | ${counted('*', classifiers)}`,
    number: `* | COUNT:($1) | ${general}:$1${general} | ${counted('$1', classifiers)} | ${kept}`,
  };
}

/** For numbers that are built from several tiles. `two` is the form that counts: 两 or 兩. */
export const numberJoins = (two: string): Join[] => [
  [/十_[两兩]/, '十_二'],
  [/^([一二三四五六七八九两兩])_一(?=[百千])/, '$1_'],
  [/^二_(?=[百千])/, `${two}_`],
];
