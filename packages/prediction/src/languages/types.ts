export type Rewrite = readonly [pattern: RegExp, replacement: string];

/** All that the engine knows of a language, apart from its pack. */
export interface LanguageRules {
  /** Only for a language written without spaces: matches the reading at the end of a text. */
  reading?: RegExp;
  /** Only where case differs from Unicode's default, as in Turkish. */
  caseLocale?: string;
  /** Turn a lower-case, decomposed (NFKD) word or reading into the keys that type it. */
  keyFolds: readonly Rewrite[];
  /** Turn a typing key into a key that words which sound alike share. */
  soundFolds: readonly Rewrite[];
  /** Lower-case words whose full stop does not end a sentence. */
  abbreviations: readonly string[];
  /** These three match a whole lower-case word, or its typing key. */
  numberWords?: RegExp;
  slurs?: RegExp;
  swearing?: RegExp;
  /** Turn a typing key into what all its forms share. May give several words, or none. */
  stemFolds: readonly Rewrite[];
  /** Other ways to say the board's Safety and private body words. */
  sensitive: readonly string[];
}
