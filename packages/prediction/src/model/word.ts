import type { LanguageRules, WordTest } from '../languages';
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
export function isListed({ spelling, key }: Word, list: WordTest | undefined): boolean {
  if (!list) return false;
  if (list.test(spelling) || (list.byKey && key !== spelling && list.test(key))) return true;
  // An apostrophe may join an article or an ending to the word.
  return !list.byKey && spelling.includes("'") && spelling.split("'").some(list.test);
}
