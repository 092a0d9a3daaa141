import type { Word } from '../model/word';
import type { ChipKind } from '../types';

/** One or two words that could take the place of the word being typed. */
export interface Offer {
  kind: ChipKind;
  word: Word;
  second?: Word;
  /** The chance that the user means this. */
  probability: number;
  /** What showing it is expected to save. Offers are ranked by this. */
  value: number;
}

export function byValue(a: Offer, b: Offer): number {
  return b.value - a.value;
}
