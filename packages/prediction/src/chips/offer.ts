import { mayOfferAll, type Knowledge } from '../model/knowledge';
import type { Word } from '../model/word';
import type { ChipKind } from '../types';

/** One or more words that could take the place of the word being typed. */
export interface Offer {
  kind: ChipKind;
  word: Word;
  later?: Word[];
  /** The end of the reading, if this converts only its start. */
  rest?: string;
  /** The chance that the user means this. */
  probability: number;
  /** What showing it is expected to save. Offers are ranked by this. */
  value: number;
  /** The part of a pair's value that its first word's own chip would also give. */
  firstWordValue?: number;
}

function byValue(a: Offer, b: Offer): number {
  return b.value - a.value;
}

/** The best offers that may be shown. The word lists are slow to test, so the rest are not tested. */
export function bestPermitted(knowledge: Knowledge, offers: Offer[], count: number): Offer[] {
  const permitted: Offer[] = [];
  for (const offer of offers.sort(byValue)) {
    if (permitted.length >= count) break;
    if (mayOfferAll(knowledge, [offer.word, ...(offer.later ?? [])])) permitted.push(offer);
  }
  return permitted;
}

/** The offers that together save the most. A pair and its first word partly do the same job. */
export function mostValuable(offers: readonly Offer[], count: number): Offer[] {
  const chosen: Offer[] = [];
  let rest = [...offers];
  while (chosen.length < count) {
    const next = rest.sort(byValue).shift();
    if (!next) break;
    chosen.push(next);
    rest = rest.map(offer => {
      const overlaps = offer.word === next.word && offer.kind !== next.kind;
      const shared = Math.min(offer.firstWordValue ?? Infinity, next.firstWordValue ?? Infinity);
      return overlaps ? { ...offer, value: offer.value - shared } : offer;
    });
  }
  return chosen;
}
