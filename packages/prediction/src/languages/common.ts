import type { LanguageRules, Rewrite, WordTest } from './types';

/** Rules for any alphabet with spaces between its words. A language overrides what differs. */
export const common: LanguageRules = {
  keyFolds: [[/[\u0300-\u036f']/g, '']],
  soundFolds: [],
  abbreviations: [],
  stemFolds: [],
  sensitive: '',
};

/** One pattern for any of the space-separated ones. */
export function anyOf(patterns: string): string {
  return `(?:${patterns.trim().split(/\s+/).join('|')})`;
}

/**
 * Matches a whole word against any of the space-separated patterns, with an optional ending and
 * prefix. It is compiled on first use, so that the languages not in use cost nothing.
 */
export function anyWord(patterns: string, ending = '', prefix = ''): WordTest {
  let compiled: RegExp | undefined;
  return {
    test(word) {
      compiled ??= new RegExp(`^(?:${prefix})?${anyOf(patterns)}(?:${ending})?$`);
      return compiled.test(word);
    },
  };
}

/** The same, whatever accents or vowel marks the word is given. */
export function anyKey(patterns: string, ending?: string, prefix?: string): WordTest {
  return { ...anyWord(patterns, ending, prefix), byKey: true };
}

/** Takes off the longest of some endings that leaves a stem of at least `shortest` keys. */
export function withoutEnding(endings: string, shortest = 3): Rewrite {
  return [new RegExp(`^(.{${shortest},}?)${anyOf(endings)}$`), '$1'];
}
