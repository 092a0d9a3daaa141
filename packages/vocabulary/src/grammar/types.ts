export interface Form {
  text: string;
  /** The calls that it answers. Each language names its own: `1s`, `inf`, `acc`. */
  tags: readonly string[];
  /** What it asks of the words after it. */
  calls: readonly string[];
  /** What it asks of the words before it. */
  callsBack: readonly string[];
  joinsPrevious: boolean;
  joinsNext: boolean;
  /** A stem that is no word by itself, so Forms and prediction leave it out. */
  hidden: boolean;
}

export interface WordGrammar {
  /** The label comes first. */
  forms: readonly Form[];
  /** Calls pass through it in both directions, as through a negator. */
  through: boolean;
  /** Not even far calls pass it, as at a conjunction. */
  stop: boolean;
  /** It leaves no text of its own once an earlier word has answered its call. */
  absorbed: boolean;
  /** It takes the speaker's gender unless another is called for. */
  self: boolean;
  /** The only calls that change its tile, where another tile shows the rest of its forms. */
  answers?: readonly string[] | undefined;
}

/** Rewrites two neighbours, given as `left_right`. Dropping the `_` makes them one word. */
export type Join = readonly [RegExp, string] | ((pair: string) => string);

export interface Grammar {
  /** The tags whose calls carry across a clause, as a subject's does to a final verb. */
  far: readonly string[];
  joins: readonly Join[];
  /** The tag that a call for `self` stands for. Absent where no word depends on it. */
  speaker?: 'm' | 'f';
}

/** A word of a message, as it was chosen. */
export interface Token {
  label: string;
  spokenText: string;
  wordId: string | null;
  /** Typed words make calls, but never change form. */
  typed?: boolean | undefined;
}

/** A word as it is written, made of the tokens from `from` up to `to`. */
export interface Unit {
  text: string;
  from: number;
  to: number;
}
