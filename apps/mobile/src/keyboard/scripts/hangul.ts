import { assemble, removeLastCharacter } from 'es-hangul';

const isHangul = (character: string): boolean => /^[ㄱ-ㅣ가-힣]$/.test(character);

/** A jamo joins the last syllable, or takes its final consonant to begin the next. */
export function addJamo(word: string, key: string): string {
  const last = word.slice(-1);
  // A lone vowel begins no syllable, and es-hangul throws when given one such as ㅘ to build on.
  const joins = /[ㄱ-ㅎ가-힣]/.test(last) && isHangul(key);
  return joins ? word.slice(0, -1) + assemble([last, key]) : word + key;
}

export const removeJamo = (character: string): string =>
  isHangul(character) ? removeLastCharacter(character) : '';
