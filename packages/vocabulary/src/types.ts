import type { Grammar, WordGrammar } from './grammar/types';

/** Decides a tile's colour, by the modified Fitzgerald key. */
export type WordClass =
  | 'pronoun'
  | 'verb'
  | 'adjective'
  | 'adverb'
  | 'noun'
  | 'preposition'
  | 'social'
  | 'question'
  | 'negation'
  | 'grammar';

/** What is true of a word in every language. */
export interface Word {
  /** Names the sense and never changes: `back-body`, `orange-colour`. */
  id: string;
  wordClass: WordClass;
  /** Equal to `id`, or null for a grammar word that is shown in large type. */
  pictureId: string | null;
  /** A Safety or private body word: never recorded, learned or used in a game. */
  sensitive: boolean;
  /** Swearing, alcohol or dating: hidden in its slot until a setting shows it. */
  mature: boolean;
}

export interface BuiltInCategory {
  id: string;
  /** `category-<id>`. */
  pictureId: string;
  /** Colours the category's own tile, and new tiles in it. */
  wordClass: WordClass;
  /** In slot order. Core's are in rank order. */
  wordIds: readonly string[];
}

/** Where a Core word lies on the full 8×10 board, counted from zero. */
export interface CoreSpot {
  wordId: string;
  row: number;
  column: number;
}

export interface WordText {
  label: string;
  /** What the voice is given, where that differs from the label. */
  spoken?: string;
  /** The label, then its sense: "back, of the body". */
  alt: string;
  /** The word's other forms, most used first: went, going, goes, gone. */
  forms: readonly string[];
  /** Stands for the word's own picture where this language gives the slot another sense. */
  pictureId?: string | null;
  /** How the word is spelled on Find's keys, where its script has too many signs for them. */
  reading?: string;
  grammar?: WordGrammar;
}

/** The built-in vocabulary in one language. */
export interface Lexicon {
  categories: Readonly<Record<string, string>>;
  words: Readonly<Record<string, WordText>>;
  /** Absent where tiles never change each other, as in English. */
  grammar?: Grammar;
  /** Where "I" depends on who is speaking: its words. All text is written with the first. */
  selfWords?: readonly string[] | undefined;
}
