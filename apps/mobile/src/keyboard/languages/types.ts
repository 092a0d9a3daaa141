export const keyOrders = ['standard', 'alphabetical', 'frequency'] as const;
export type KeyOrder = (typeof keyOrders)[number];

/** Stands for the shift key in a row. */
export const SHIFT = '⇧';

/** Each row lists its keys from left to right, with a space between them. */
export type Rows = readonly string[];

export interface Letters {
  rows: Rows;
  /** The same keys in shorter rows, which makes them wider on an upright screen. */
  upright?: Rows;
}

/** Keys other than the letters. The key that opens the page shows its label. */
export interface KeyPage {
  label: string;
  rows: Rows;
}

export interface TypingRules {
  /** Marks that end a word and stand against it. */
  closingMarks: string;
  /** Marks that go on with a word, and so take back a chip's space without ending it. */
  joiningMarks: string;
  /** Tried on the text up to a word that has just ended. Each pattern must end with `$`. */
  wordFixes: readonly (readonly [pattern: RegExp, fix: (match: string) => string])[];
  /** For a script whose keys combine: what the word before the caret becomes with one more key. */
  compose?(word: string, key: string): string;
  /** For the same scripts: what Backspace leaves of a character. Otherwise it leaves nothing. */
  decompose?(character: string): string;
}

/** All that the keyboard knows of a language. */
export interface KeyboardLanguage {
  letters: Record<KeyOrder, Letters>;
  /** Digits first. One key steps through them. */
  pages: readonly [KeyPage, ...KeyPage[]];
  /** The two marks beside the space bar. */
  endMarks: readonly [string, string];
  rules: TypingRules;
}
