import { compose, words as builtIn, type Unit } from '@vireo/vocabulary';
import type { LocaleState } from '../settings';
import {
  appendWord,
  splice,
  spliceWord,
  type ChosenWord,
  type Draft,
  type MessageWord,
} from './draft';
import { piecesOf, removeLastPiece, type Piece } from './pieces';

/** Grammar looks no further back, so a tap costs the same however long the message is. */
const LONGEST_CLAUSE = 12;

/** The pieces since the last punctuation. An apostrophe or a hyphen ends no clause. */
export function lastClause(all: readonly Piece[]): Piece[] {
  const pieces = all.slice(-LONGEST_CLAUSE);
  return pieces.slice(
    pieces.map(({ text }) => /(?!['’׳-])\p{P}$/u.test(text)).lastIndexOf(true) + 1
  );
}

/** The clause that holds the last word, even if that tile's label ends it, as "吗？" does. */
function clauseOfLastWord(draft: Draft, { lexicon }: LocaleState): Piece[] {
  const pieces = lexicon.grammar ? piecesOf(draft) : [];
  const last = pieces.at(-1);
  return last && last.text === last.mark?.label
    ? [...lastClause(pieces.slice(0, -1)), last]
    : lastClause(pieces);
}

const wordOnly = ({ label, spokenText, pictureId, wordId }: MessageWord): MessageWord => ({
  label,
  spokenText,
  pictureId,
  wordId,
});

export function chosenWordsOf({ text, mark }: Piece): ChosenWord[] {
  if (mark) return mark.chosen ?? [wordOnly(mark)];
  return [{ label: text, spokenText: text, pictureId: null, wordId: null, typed: true }];
}

const isContentWord = ({ wordId }: ChosenWord): boolean =>
  ['noun', 'verb', 'adjective'].includes(builtIn[wordId ?? '']?.wordClass ?? 'noun');

function appendUnit(draft: Draft, label: string, chosen: ChosenWord[], separator: string): Draft {
  const pictured = chosen.filter(word => word.pictureId !== null);
  const { pictureId = null, wordId = null } =
    pictured.find(isContentWord) ?? pictured[0] ?? chosen[0] ?? {};
  const spokenText = chosen.reduce((text, word) => {
    const at = word === chosen[0] ? text.indexOf(word.label) : text.lastIndexOf(word.label);
    return at < 0 ? text : text.slice(0, at) + word.spokenText + text.slice(at + word.label.length);
  }, label);

  const next = appendWord(draft, { label, spokenText, pictureId, wordId }, separator);
  const [earlier, added] = [next.marks.slice(0, -1), next.marks.slice(-1)];
  if (chosen.length > 1 || chosen[0]?.label !== label)
    return { ...next, marks: [...earlier, ...added.map(mark => ({ ...mark, chosen }))] };
  return chosen[0].typed ? { ...next, marks: earlier } : next;
}

/** Changes the words of the last clause, and rewrites it from the first word that this affects. */
function reword(
  draft: Draft,
  pieces: readonly Piece[],
  change: (words: ChosenWord[]) => ChosenWord[],
  { language, lexicon }: LocaleState
): Draft {
  const old = pieces.flatMap(chosenWordsOf);
  const words = change(old);
  const [before, after] = [compose(old, lexicon), compose(words, lexicon)];
  const differs = ({ text, to }: Unit, index: number): boolean =>
    text !== after[index]?.text || to !== after[index].to || old[to - 1] !== words[to - 1];
  const firstChanged = before.find(differs)?.from ?? old.length;

  let cut = { word: old.length, at: draft.text.length };
  let word = 0;
  for (const piece of firstChanged < old.length ? pieces : []) {
    // Pieces from chips, or from another language, may be grouped otherwise than the units are.
    if (word <= firstChanged && before.some(unit => unit.from === word))
      cut = { word, at: piece.start };
    word += chosenWordsOf(piece).length;
  }
  return after
    .filter(unit => unit.from >= cut.word)
    .reduce(
      (next, { text, from, to }) =>
        appendUnit(next, text, words.slice(from, to), language.separator),
      splice(draft, cut.at, draft.text.length, '')
    );
}

export const addWord = (draft: Draft, word: MessageWord, locale: LocaleState): Draft =>
  locale.lexicon.grammar
    ? reword(draft, lastClause(piecesOf(draft)), words => [...words, wordOnly(word)], locale)
    : appendWord(draft, word, locale.language.separator);

export function removeLastWord(draft: Draft, locale: LocaleState): Draft {
  const clause = clauseOfLastWord(draft, locale);
  return clause.length > 0
    ? reword(draft, clause, words => words.slice(0, -1), locale)
    : removeLastPiece(draft);
}

/** Puts a word in place of the last one, which ends at `end`. What follows that is kept. */
export function replaceLastWord(
  draft: Draft,
  end: number,
  word: MessageWord,
  locale: LocaleState
): Draft {
  const bare = splice(draft, end, draft.text.length, '');
  const clause = clauseOfLastWord(bare, locale);
  const next =
    clause.length > 0
      ? reword(bare, clause, words => [...words.slice(0, -1), word], locale)
      : spliceWord(bare, piecesOf(bare).at(-1)?.start ?? 0, end, word, '');
  return splice(next, next.text.trimEnd().length, next.text.length, draft.text.slice(end));
}
