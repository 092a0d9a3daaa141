import type { Lexicon } from '@vireo/vocabulary';
import type { Pack } from './pack/open';

/** A language, and the board's built-in words in it. */
export interface Vocabulary {
  language: string;
  lexicon: Lexicon;
}

export type ChipKind = 'word' | 'pair' | 'phrase' | 'correction' | 'conversion';

export interface Chip {
  /** What to show and insert, in the right case and without a trailing space. */
  text: string;
  kind: ChipKind;
  /** How many UTF-16 units before the caret it replaces. */
  replace: number;
  /** Where in the text the replaced part begins. */
  start: number;
  /** The end of the reading, if only its start is converted. It goes back in after `text`. */
  rest?: string;
}

/** One entry for each position. An empty position is null, so that its neighbours stay put. */
export type ChipRow = readonly (Chip | null)[];

export interface PredictOptions {
  count: number;
  /** The row on screen. A chip keeps its position while it still matches. */
  previous?: ChipRow;
  /** Offer only these words or tile labels, exactly as given. Reuse the set until it changes. */
  allowed?: ReadonlySet<string>;
  /** The letter rows of the keyboard in use, for correcting a neighbouring key. */
  keyRows?: readonly string[];
  /** In a language without spaces, how many units before the caret are an unconverted reading. */
  composing?: number;
  /** False offers single words only. */
  multiWord?: boolean;
}

/** A row of the table `learned`, whose key is the language and the gram. */
export interface LearnedRow {
  language: string;
  gram: string;
  count: number;
  /** Milliseconds since 1970. */
  lastUsed: number;
}

/** What to store, in one transaction. No gram is in both lists. */
export interface LearnedChanges {
  upserts: LearnedRow[];
  deletes: Pick<LearnedRow, 'language' | 'gram'>[];
}

export interface LearnedWord {
  word: string;
  count: number;
  lastUsed: number;
}

export interface Predictor {
  predict(textBeforeCaret: string, options: PredictOptions): ChipRow;
  /** For "see more": all that the reading or its start can become, best first. */
  candidates(textBeforeCaret: string, options?: Pick<PredictOptions, 'composing'>): Chip[];
  /** Throws if the pack is of another language. */
  setPack(pack: Pack): void;
  /** Replaces the labels of the user's own visible tiles. */
  setTiles(labels: readonly string[]): void;
  /** Replaces the saved phrases. */
  setPhrases(phrases: readonly string[]): void;
  /** Takes stored rows in any order, a few hundred at a time. Finish before learning more. */
  loadLearned(rows: readonly LearnedRow[]): void;
  /**
   * Learns a spoken message, as far as the privacy rules allow.
   * @param earlier the same message as it was last learned, which is not counted again
   */
  learn(message: string, now: number, earlier?: string): LearnedChanges;
  /** Forgets every word, sequence and sentence that holds a word, or several in a row. */
  forget(text: string): LearnedChanges;
  forgetAll(): LearnedChanges;
  /** Most recently said first. */
  learnedWords(): LearnedWord[];
}
