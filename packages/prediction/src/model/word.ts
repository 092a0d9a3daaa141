import type { LanguageRules } from '../languages';
import { keyOf, spellingOf } from '../text/fold';

export interface Word {
  /** As it is written in the middle of a sentence. */
  text: string;
  spelling: string;
  key: string;
}

export function wordOf(text: string, rules: LanguageRules): Word {
  const spelling = spellingOf(text, rules);
  return { text, spelling, key: keyOf(spelling, rules) };
}

/** Whether one of a language's lists, such as its slurs, holds a word. */
export function isListed(word: Word, list: RegExp | undefined): boolean {
  if (!list) return false;
  return list.test(word.spelling) || (word.key !== word.spelling && list.test(word.key));
}
