import { categories, type Lexicon } from '@vireo/vocabulary';
import type { LanguageRules } from '../languages';
import type { Memory } from '../learning/memory';
import { COST_STEP, UNKNOWN } from '../pack/format';
import { spellingOf } from '../text/fold';
import { fewestWords } from '../text/segment';
import { runsOf, type Segmenter } from '../text/sentences';
import type { Dictionary } from './dictionary';
import type { Phrase } from './phrase';
import { boardReadings } from './readings';
import { isListed, wordOf, type Word } from './word';
import { createWordList, type WordList } from './word-list';

/** A word on a tile, and the probability that this adds to it. */
export type TileWord = Word & { prior: number; reading?: string };

/** Everything that predictions are made from. */
export interface Knowledge {
  rules: LanguageRules;
  dictionary?: Dictionary;
  board: WordList<TileWord>;
  tiles: WordList<TileWord>;
  savedPhrases: readonly Phrase[];
  /** The user's tile labels of several words. */
  tilePhrases: readonly Phrase[];
  memory: Memory;
  /** The spellings of the Safety and private body words. */
  sensitiveWords: ReadonlySet<string>;
  isSensitive(text: string): boolean;
}

const OWN_TILE_PRIOR = 2e-4;
const BOARD_PRIOR = 1e-6;
const JOINED_LENGTHS = [2, 3, 4];
const COMMON_WORD_COST = -Math.log(1e-4) / COST_STEP;

function tileWords(
  labels: readonly string[],
  rules: LanguageRules,
  priorAt: (rank: number) => number,
  readings?: ReadonlyMap<string, string>
): WordList<TileWord> {
  const texts = [...new Set(runsOf(labels.join('\n')))];
  return createWordList(
    texts.map((text, rank) => {
      const { spelling, key } = wordOf(text, rules);
      return { text, spelling, key, prior: priorAt(rank), reading: readings?.get(text) };
    })
  );
}

export function ownTileWords(labels: readonly string[], rules: LanguageRules): WordList<TileWord> {
  return tileWords(labels, rules, () => OWN_TILE_PRIOR);
}

/** The built-in labels in the board's order, which begins with Core by rank; then their forms. */
export function boardLabels(lexicon: Lexicon): string[] {
  const texts = categories.flatMap(({ wordIds }) => wordIds.flatMap(id => lexicon.words[id] ?? []));
  return [...texts.map(text => text.label), ...texts.flatMap(text => text.forms)];
}

/** These priors hardly sway a pack. They order the words when there is none. */
export function boardWords(lexicon: Lexicon, rules: LanguageRules): WordList<TileWord> {
  const readings = rules.reading && boardReadings(lexicon);
  return tileWords(boardLabels(lexicon), rules, rank => BOARD_PRIOR / (1 + rank / 100), readings);
}

export function segmenterOf({ rules, dictionary, board, tiles }: Knowledge): Segmenter | undefined {
  if (!rules.reading) return undefined;
  const isOwn = (spelling: string): boolean => tiles.get(spelling) !== undefined;
  // The pack knows what follows the words of a built-in label, but not what follows the label.
  if (dictionary) return run => dictionary.split(run, isOwn);
  return fewestWords(text => {
    const spelling = spellingOf(text, rules);
    return isOwn(spelling) || board.get(spelling) !== undefined;
  });
}

/** How the pack or the board writes a word. */
export function standardText(
  { dictionary, board }: Knowledge,
  spelling: string
): string | undefined {
  const id = dictionary?.idOf(spelling) ?? UNKNOWN;
  return id === UNKNOWN ? board.get(spelling)?.text : dictionary?.wordAt(id).text;
}

/** The user's capitals make a name of "Rose", but a friend called Will does not change "will". */
export function displayText(knowledge: Knowledge, { text, spelling }: Word): string {
  const { dictionary, board, tiles, memory } = knowledge;
  const standard = standardText(knowledge, spelling);
  const own = (tiles.get(spelling) ?? memory.words.get(spelling))?.text;
  if (own === undefined || standard === undefined) return standard ?? own ?? text;
  const cost = dictionary?.pack.wordCosts[dictionary.idOf(spelling)] ?? 0;
  return own === spelling || cost < COMMON_WORD_COST || board.get(spelling) ? standard : own;
}

/** Slurs are never offered, and swearing only once it has been said. */
export function mayOffer({ rules, memory }: Knowledge, word: Word): boolean {
  if (isListed(word, rules.slurs)) return false;
  return memory.words.get(word.spelling) !== undefined || !isListed(word, rules.swearing);
}

/** Where words run together or are single syllables, harmless ones can add up to a listed one. */
export function mayOfferAll(knowledge: Knowledge, words: readonly Word[]): boolean {
  const { rules, memory } = knowledge;
  if (!words.every(word => mayOffer(knowledge, word))) return false;
  if (!rules.reading && !rules.accentsMakeWords) return true;
  const spellings = words.map(word => word.spelling);
  return spellings.every((_, from) =>
    JOINED_LENGTHS.every(length => {
      if (from + length > spellings.length) return true;
      const parts = spellings.slice(from, from + length);
      if (rules.slurs?.test(parts.join(''))) return false;
      return !rules.swearing?.test(parts.join('')) || memory.sequences.entries.has(parts.join(' '));
    })
  );
}

export function wordsIn(knowledge: Knowledge, text: string): Word[] {
  const segment = segmenterOf(knowledge);
  const runs = runsOf(text);
  return (segment ? runs.flatMap(segment) : runs).map(word => wordOf(word, knowledge.rules));
}
