import type { Rewrite, WordTest } from '../../src/languages';
import type { Segmenter } from '../../src/text/sentences';
import type { Corpus, Source } from '../corpus/read';

/** Cuts unspaced text into words. `readings` holds those of every word that it has cut. */
export interface Reader extends Pick<Corpus, 'readings'> {
  segment: Segmenter;
}

export interface NetworkRecipe {
  /** How many words have a row of their own in each of the network's tables. */
  rows: readonly [output: number, last: number, second: number, third: number, topic: number];
  /** The share of the text to train on, most like the target first. */
  textShare: number;
  passes: number;
}

/** How one language's pack is built. A source is named by its file, less `.txt.gz`. */
export interface Recipe {
  maxBytes: number;
  /** The most words taken from the text. The board's words and `extraWords` come on top. */
  maxWords: number;
  /** A word that occurs less often is left out. */
  minCount: number;
  /** Whether the other forms of the board's words are packed too. They are offered either way. */
  packsForms?: boolean;
  /** Whether a capital in mid-sentence is as likely to mark a noun as a title. */
  capitalisesNouns?: boolean;
  /** Words that users need and the text lacks, as they are written. */
  extraWords?: readonly string[];
  /** Words that are offered only once the user has said them. */
  omitted?: WordTest;
  /** For each source, names that it overuses, as written. They count as "some unknown word". */
  stockNames?: Readonly<Record<string, WordTest>>;
  /** Sources with few typos. A word that hardly occurs in them is taken for one. */
  editedSources?: readonly string[];
  /** The source most like what users say. Sentences that resemble it get more weight. */
  targetSource?: string;
  /** One more source, written to fill the others' gaps. None of its words is left out as rare. */
  supplement?: Source;
  /** Above 1, short n-grams count repeats, so as to stand in for long ones that are pruned. */
  repeats?: number;
  /** Without this, the pack holds n-grams alone. */
  network?: NetworkRecipe;
  /** Applied to each line, to settle spelling variants. */
  lineFolds?: readonly Rewrite[];
  /** Without this, unspaced text is cut as Chinese. */
  loadReader?(readings: Corpus['readings']): Promise<Reader>;
}
