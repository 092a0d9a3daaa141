export const keyOrders = ['standard', 'alphabetical', 'frequency'] as const;
export type KeyOrder = (typeof keyOrders)[number];

/** Stands for the shift key in a row. */
export const SHIFT = '⇧';

/** Each row lists its keys from left to right, with a space between them. */
export type Rows = readonly string[];

/** What Shift turns a key into, where that is not simply its capital. */
export type Layer = Readonly<Record<string, string>>;

export interface Letters {
  rows: Rows;
  /** The same keys in shorter rows, which makes them wider on an upright screen. */
  upright?: Rows;
  shifted?: Layer;
}

/** Keys other than the letters. The key that opens the page shows its label. */
export interface KeyPage {
  label: string;
  rows: Rows;
  /** Whole words are typed here, so a letter does not lead back to the language's own. */
  spellsWords?: boolean;
}

export interface TypingRules {
  /** Marks that end a word and stand against it. */
  closingMarks: string;
  /** Marks that stand against the next word, and so apart from the last. */
  openingMarks: string;
  /** Marks that go on with a word, and so take back a chip's space without ending it. */
  joiningMarks: string;
  /** Those of the marks that a no-break space parts from their word. */
  spacedMarks?: string;
  /** Matches a chip that runs on into the next word, such as "l'". */
  elided?: RegExp;
  /** Tried on the text up to a word that has just ended. Each pattern must end with `$`. */
  wordFixes: readonly (readonly [pattern: RegExp, fix: (match: string) => string])[];
  /** Matches the text and a key once the last full stop has turned out to be in a web address. */
  addressEnding?: RegExp;
  /** For a script whose keys combine: what the word before the caret becomes with one more key. */
  compose?(word: string, key: string): string;
  /** For the same scripts: what Backspace leaves of a character. Otherwise it leaves nothing. */
  decompose?(character: string): string;
}

/** A key that is drawn or named as something other than what it types. */
export interface Sign {
  face?: string;
  /** In the keyboard's own language. */
  name?: string;
}

/** All that the keyboard knows of a language. */
export interface KeyboardLanguage {
  /** What its users call the standard order. */
  name: string;
  letters: Record<KeyOrder, Letters>;
  /** Digits first. One key steps through them. */
  pages: readonly [KeyPage, ...KeyPage[]];
  /** The two marks beside the space bar. */
  endMarks: readonly [string, string];
  signs?: Readonly<Record<string, Sign>>;
  rules: TypingRules;
}

/** What the languages of one script share. */
export type Script = Omit<KeyboardLanguage, 'name' | 'letters'>;
