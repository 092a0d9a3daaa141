import type { LanguageRules } from '../languages';
import { phraseOf, type Phrase } from '../model/phrase';
import { wordOf, type Word } from '../model/word';
import { createWordList, type WordList } from '../model/word-list';
import { keyOf } from '../text/fold';
import { createTable, type Said, type Table } from './table';

/**
 * A gram is a word as written (`Priya`), a sequence of spellings (`^ i want`), or a whole sentence
 * (`=I love you.`).
 */
export const SENTENCE_START = '^';
export const SENTENCE_MARK = '=';
const LONGEST_CONTEXT = 3;
export const LIMITS = { words: 8_000, sequences: 40_000, sentences: 2_000 };

export type SaidWord = Word & Said;
type Sequence = Said & { context: string; spelling: string; key: string };

/** The words that have followed one context. */
export interface Followers {
  context: string;
  /** How many words the context has. */
  length: number;
  total: number;
  sequences: Sequence[];
}

export interface Memory {
  words: WordList<SaidWord>;
  sequences: Table<Sequence>;
  sentences: Table<Phrase & Said>;
  followers: ReadonlyMap<string, Followers>;
  wordsSaid(): number;
  add(gram: string, count: number, lastUsed: number): Said;
  removeWord(spelling: string): void;
  /** Stored grams that are no longer held, until the caller clears them. */
  dropped: Set<string>;
}

/** The contexts of the word that follows some spellings, shortest first. */
export function contextsAfter(spellings: readonly string[]): string[] {
  const recent = spellings.slice(-LONGEST_CONTEXT);
  return recent.map((_, index) => recent.slice(-index - 1).join(' '));
}

export function createMemory(rules: LanguageRules): Memory {
  const dropped = new Set<string>();
  const words = createWordList<SaidWord>();
  const followers = new Map<string, Followers>();
  let wordsSaid = 0;

  const sentences = createTable<Phrase & Said>(LIMITS.sentences, ({ gram }) => dropped.add(gram));
  const wordTable = createTable<SaidWord>(LIMITS.words, word => {
    dropped.add(word.gram);
    words.remove(word);
    wordsSaid -= word.count;
  });
  const sequences = createTable<Sequence>(LIMITS.sequences, sequence => {
    dropped.add(sequence.gram);
    const group = followersOf(sequence.context);
    group.total -= sequence.count;
    group.sequences.splice(group.sequences.indexOf(sequence), 1);
    if (group.sequences.length === 0) followers.delete(sequence.context);
  });

  function followersOf(context: string): Followers {
    const group = followers.get(context) ?? {
      context,
      length: context.split(' ').length,
      total: 0,
      sequences: [],
    };
    followers.set(context, group);
    return group;
  }

  function wordEntry(gram: string, count: number): Said {
    const { spelling, key } = wordOf(gram, rules);
    let entry = words.get(spelling);
    if (!entry) {
      entry = { text: gram, spelling, key, gram, count: 0, lastUsed: 0 };
      wordTable.add(spelling, entry);
      words.add(entry);
    }
    entry.text = gram;
    wordsSaid += count;
    return entry;
  }

  function sequenceEntry(gram: string, count: number): Said {
    let entry = sequences.entries.get(gram);
    if (!entry) {
      const context = gram.slice(0, gram.lastIndexOf(' '));
      const spelling = gram.slice(context.length + 1);
      const key = words.get(spelling)?.key ?? keyOf(spelling, rules);
      entry = { context, spelling, key, gram, count: 0, lastUsed: 0 };
      sequences.add(gram, entry);
      followersOf(context).sequences.push(entry);
    }
    followersOf(entry.context).total += count;
    return entry;
  }

  function sentenceEntry(gram: string): Said {
    const { text, key, initials } = phraseOf(gram.slice(SENTENCE_MARK.length), rules);
    let entry = sentences.entries.get(key);
    if (!entry) {
      entry = { text, key, initials, gram, count: 0, lastUsed: 0 };
      sentences.add(key, entry);
    }
    entry.text = text;
    return entry;
  }

  function add(gram: string, count: number, lastUsed: number): Said {
    const wordsEntry = gram.includes(' ') ? sequenceEntry : wordEntry;
    const entry = gram.startsWith(SENTENCE_MARK) ? sentenceEntry(gram) : wordsEntry(gram, count);
    // The latest way of writing a word or sentence takes over the row of the earlier one.
    if (entry.gram !== gram) dropped.add(entry.gram);
    dropped.delete(gram);
    entry.gram = gram;
    entry.count += count;
    entry.lastUsed = Math.max(entry.lastUsed, lastUsed);
    return entry;
  }

  return {
    words,
    sequences,
    sentences,
    followers,
    dropped,
    add,
    removeWord: wordTable.remove,
    wordsSaid: () => wordsSaid,
  };
}
