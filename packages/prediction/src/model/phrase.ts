import type { LanguageRules } from '../languages';
import { keyOf, spellingOf } from '../text/fold';
import { runsOf } from '../text/sentences';

export interface Phrase {
  text: string;
  /** The typing keys of its words, with single spaces between. */
  key: string;
  initials: string;
}

export function phraseOf(text: string, rules: LanguageRules): Phrase {
  const keys = runsOf(keyOf(spellingOf(text, rules), rules));
  return { text, key: keys.join(' '), initials: keys.map(key => key.charAt(0)).join('') };
}
