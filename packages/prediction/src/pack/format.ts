/**
 * A pack is little-endian 32-bit words: MAGIC, VERSION and a checksum of all that follows; the
 * item width and item count of each section; then the sections, each padded to a whole word.
 */
export const MAGIC = 0x4b505256;
export const VERSION = 3;
export const HEADER_WORDS = 3;

export const SECTIONS = [
  'language',
  'keyStarts',
  'keyUnits',
  'textStarts',
  'textUnits',
  'aliasStarts',
  'aliasUnits',
  'aliasWords',
  'soundStarts',
  'soundUnits',
  'soundWords',
  'costs1',
  'commonWords',
  'contexts2',
  'starts2',
  'backoffs2',
  'words2',
  'costs2',
  'contexts3',
  'starts3',
  'backoffs3',
  'words3',
  'costs3',
  'contexts4',
  'starts4',
  'backoffs4',
  'words4',
  'costs4',
  'networkRanks',
  'networkTables',
  'networkWeights',
  'networkSteps',
  'keyAlphabet',
  'textAlphabet',
  'aliasAlphabet',
  'soundAlphabet',
  'textOrder',
] as const;

export type SectionName = (typeof SECTIONS)[number];
export type Numbers = Uint8Array | Uint16Array | Uint32Array;

/** The orders of n-gram that have a context. */
export const HIGHER_ORDERS = [2, 3, 4] as const;

/** Word ids: the edge of a sentence, any word that the pack lacks, then the words by typing key. */
export const BOUNDARY = 0;
export const UNKNOWN = 1;
export const FIRST_WORD = 2;

/** A cost is a negative natural logarithm, in steps that let one byte reach 1e-8. */
export const COST_STEP = 0.072;
/** A back-off weight can exceed one, so its cost is stored with this added. */
export const BACKOFF_BIAS = 64;

/** A file's length in bytes, padded so that the checksum can take eight words a step. */
export function paddedLength(length: number): number {
  return HEADER_WORDS * 4 + Math.ceil((length - HEADER_WORDS * 4) / 32) * 32;
}

/** Notices any change within one word, and moved blocks. Unrolled, since Hermes interprets it. */
export function checksum(words: Int32Array): number {
  let sum = 0;
  for (let at = HEADER_WORDS, end = words.length; at < end; at += 8) {
    sum = (sum << 7) | (sum >>> 25);
    sum ^= (words[at] ?? 0) ^ (words[at + 1] ?? 0) ^ (words[at + 2] ?? 0) ^ (words[at + 3] ?? 0);
    sum ^=
      (words[at + 4] ?? 0) ^ (words[at + 5] ?? 0) ^ (words[at + 6] ?? 0) ^ (words[at + 7] ?? 0);
  }
  return sum;
}
