import { layerOf } from './layer';

/** Each vowel sign's own letter. The vowel अ has no sign, so it goes with the mark that removes it. */
export const vowelLetters = layerOf('् ा ि ी ु ू ृ े ै ो ौ ॉ', 'अ आ इ ई उ ऊ ऋ ए ऐ ओ औ ऑ');

const NUKTA = '\u093c';
const ENDS_IN_CONSONANT = /[\u0915-\u0939\u0958-\u095f]\u093c?$/;

/** A vowel sign with no consonant to sit on becomes its letter, which saves a press of Shift. */
export function addDevanagari(word: string, key: string): string {
  // The dot belongs to the consonant, even when it is typed after the vowel sign.
  if (key === NUKTA) return word.replace(/([\u0915-\u0939])\u093c?(\p{M}*)$/u, `$1${NUKTA}$2`);
  return word + (ENDS_IN_CONSONANT.test(word) ? key : (vowelLetters[key] ?? key));
}

/** A syllable such as स्त्री took six keys, and Backspace takes back one. */
export const removeDevanagari = (character: string): string =>
  /^[\u0904-\u097f]/.test(character) ? character.slice(0, -1) : '';
