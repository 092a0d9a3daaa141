export type Rewrite = readonly [pattern: RegExp, replacement: string | ((match: string) => string)];

/** A list of whole lower-case words. */
export interface WordTest {
  test(word: string): boolean;
  /** Whether typing keys are tested too. Mostly they are not: Swedish "höra" is no "hora". */
  byKey?: boolean;
}

/** All that the engine knows of a language, apart from its pack. */
export interface LanguageRules {
  /** Only for a language written without spaces: matches the reading at the end of a text. */
  reading?: RegExp;
  /** Matches each stretch of a reading that ends in a tone or a syllable break. */
  marked?: RegExp;
  /** The tone marks that can be typed, beginning with the one that dictionaries leave out. */
  tones?: string;
  /** The ways in which any reading can be written as it sounds. */
  transcribe?(reading: string): string[];
  /** The endings that any noun takes, given its spelling. No pack could list them all. */
  endings?(spelling: string): readonly string[];
  /** Only where case differs from Unicode's default, as in Turkish. */
  caseLocale?: string;
  /** Two letters that take a word's capital together, as Dutch "ij" does. */
  digraph?: string;
  /** Turn a lower-case, decomposed (NFKD) word or reading into the keys that type it. */
  keyFolds: readonly Rewrite[];
  /** Turn a typing key into a key that words which sound alike share. */
  soundFolds: readonly Rewrite[];
  /** Lower-case words whose full stop does not end a sentence. */
  abbreviations: readonly string[];
  numberWords?: WordTest;
  slurs?: WordTest;
  swearing?: WordTest;
  /**
   * Other ways to say the board's Safety and private body words, between commas. A star at either
   * end stands for any letters.
   */
  sensitive: string;
  /** Words, between spaces, that only look like a sensitive one: "año", 火车. */
  harmless?: string;
  /** Turn a typing key into what all its forms share. May give several words, or none. */
  stemFolds: readonly Rewrite[];
  /** A pattern, in typing keys, of what may be joined to the front of a word. */
  prefixes?: string;
  /** A stem of this many keys is found inside compounds too, and however the text is spaced. */
  compoundStem?: number;
  /** Whether a syllable is another word with other accents, as in Vietnamese. */
  accentsMakeWords?: boolean;
}
