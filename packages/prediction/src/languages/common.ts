import type { LanguageRules } from './types';

/** Rules for any alphabet with spaces between its words. A language overrides what differs. */
export const common: LanguageRules = {
  keyFolds: [[/[\u0300-\u036f']/g, '']],
  soundFolds: [],
  abbreviations: [],
  stemFolds: [],
  sensitive: [],
};

/** Matches a whole word against any of the space-separated patterns, with an optional ending. */
export function anyWord(patterns: string, ending = ''): RegExp {
  return new RegExp(`^(?:${patterns.trim().split(/\s+/).join('|')})(?:${ending})?$`);
}
