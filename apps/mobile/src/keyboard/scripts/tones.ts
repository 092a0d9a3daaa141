import type { Sign } from './types';

/** Vietnamese's five tone marks. */
export const toneSigns: Readonly<Record<string, Sign>> = {
  '\u0301': { name: 'sắc' },
  '\u0300': { name: 'huyền' },
  '\u0309': { name: 'hỏi' },
  '\u0303': { name: 'ngã' },
  '\u0323': { name: 'nặng' },
};

const TONE = new RegExp(Object.keys(toneSigns).join('|'));

/** The u of "qu" and the i of "gi" are part of the consonant, if another vowel follows. */
const SYLLABLE = /^(qu|gi|[^aăâeêioôơuưy]*)([aăâeêioôơuưy]+)([^aăâeêioôơuưy]*)$/i;

/** Which of a syllable's vowels takes the tone, in the commoner style: hòa, khỏe, thủy. */
function carrierOf(vowels: string, isClosed: boolean): number {
  const lastMarked = vowels.search(/[ăâêôơư][aeiouy]*$/i);
  if (lastMarked >= 0) return lastMarked;
  return Math.max(0, vowels.length - (isClosed ? 1 : 2));
}

/** Null if the letters are not one syllable. */
function withTone(letters: string, tone: string): string | null {
  const [, onset = '', vowels, final] = SYLLABLE.exec(letters) ?? [];
  if (!vowels) return null;
  const at = onset.length + carrierOf(vowels, final !== '') + 1;
  return (letters.slice(0, at) + tone + letters.slice(at)).normalize('NFC');
}

/**
 * A tone key may come at any time after the first vowel, and the mark moves as the syllable grows.
 * Another tone replaces it, and the same one takes it off.
 */
export function addVietnamese(word: string, key: string): string {
  const start = word.search(/[\p{L}\p{M}]*$/u);
  const parts = word.slice(start).normalize('NFD');
  const tone = TONE.exec(parts)?.[0] ?? '';
  const letters = parts.replace(TONE, '').normalize('NFC');
  const isTone = key in toneSigns;
  const syllable = isTone
    ? withTone(letters, key === tone ? '' : key)
    : withTone(letters + key, tone);
  if (syllable !== null) return word.slice(0, start) + syllable;
  // A longer word is a foreign one, such as "café", and takes its mark where it is typed.
  return isTone
    ? word.replace(/[aăâeêioôơuưy]$/i, last => (last + key).normalize('NFC'))
    : word + key;
}
