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
  /** The part of a pair's value that its first word's own chip would also give. */
  firstWordValue?: number;
}

export function byValue(a: Offer, b: Offer): number {
  return b.value - a.value;
}

/** How much of a word's value is gone when a pair that begins with it is on show, and the reverse. */
const OVERLAP = 1;

/** The offers that together save the most. */
export function mostValuable(offers: readonly Offer[], count: number): Offer[] {
  const chosen: Offer[] = [];
  let rest = [...offers];
  while (chosen.length < count) {
    const next = rest.sort(byValue).shift();
    if (!next) break;
    chosen.push(next);
    rest = rest.map(offer => {
      const overlaps = offer.word === next.word && offer.kind !== next.kind;
      const shared = overlaps
        ? OVERLAP * Math.min(offer.firstWordValue ?? Infinity, next.firstWordValue ?? Infinity)
        : 0;
      return overlaps ? { ...offer, value: offer.value - shared } : offer;
    });
  }
  return chosen;
}
