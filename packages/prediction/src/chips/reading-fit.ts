import type { LanguageRules } from '../languages';
import { idsIn, type Dictionary } from '../model/dictionary';
import type { Knowledge } from '../model/knowledge';
import type { Word } from '../model/word';
import { equalTo } from '../pack/search';
import type { Caret } from '../text/caret';
import { keyOf, spellingOf } from '../text/fold';

/** 的 is common, but seldom read "di". */
const RARER_READING = 0.05;
const OTHER_BREAK = 1e-7;
/** Tones change in speech and are often mistyped, so a wrong one only lowers a word. */
const OTHER_TONE = { alone: 0.001, inWord: 0.02 };

/** Follows the word's characters through the reading, and compares each typed tone or break. */
function markFit(dictionary: Dictionary, rules: LanguageRules, word: Word, typed: string): number {
  const marked = rules.marked && typed.match(rules.marked);
  if (!marked) return 1;
  const { sounds } = dictionary.pack;
  const ids = [...word.spelling].map(dictionary.idOf);
  const otherTone = ids.length === 1 ? OTHER_TONE.alone : OTHER_TONE.inWord;
  for (const stretch of marked) {
    let left = keyOf(spellingOf(stretch, rules), rules);
    while (left !== '') {
      const id = ids.shift();
      if (id === undefined) return 1;
      const readings = dictionary.readingsAt(id);
      const sound =
        readings.find(each => each === left) ??
        readings.find(each => each !== '' && left.startsWith(each));
      if (!sound) return readings.some(each => each.startsWith(left)) ? OTHER_BREAK : 1;
      left = left.slice(sound.length);
      if (left !== '' || !rules.tones) continue;
      if (!idsIn(sounds, equalTo(sounds.keys, sound + stretch.slice(-1))).includes(id))
        return otherTone;
    }
  }
  return ids.length === 0 && marked.join('').length < typed.length ? OTHER_BREAK : 1;
}

/** How well a word suits a reading that types all of it or its start, up to 1. */
export function readingFit(
  { rules, dictionary }: Knowledge,
  word: Word,
  { typed, key }: Pick<Caret, 'typed' | 'key'>,
  isWhole: boolean
): number {
  const isUsual = isWhole ? word.key === key : word.key.startsWith(key);
  return (isUsual ? 1 : RARER_READING) * (dictionary ? markFit(dictionary, rules, word, typed) : 1);
}
