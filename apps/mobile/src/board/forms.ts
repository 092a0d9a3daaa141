import { pictureOfWord, type Tile } from '../catalog';
import { sameTextKey } from '../i18n';
import { piecesOf, replaceLastWord, type Draft, type MessageWord } from '../message';
import type { LocaleState } from '../settings';

export interface Form {
  word: MessageWord;
  /** Puts this form in place of the message's last word. */
  apply(draft: Draft): Draft;
}

/**
 * Every form of the message's last word, tapped or typed, always in the same order. One that a
 * caregiver gave a spoken text of its own, on any of `tiles`, is said that way.
 */
export function formsOfLastWord(
  draft: Draft,
  locale: LocaleState,
  tiles: readonly Tile[] = []
): Form[] {
  const { lexicon } = locale;
  const piece = piecesOf(draft).at(-1);
  if (!piece) return [];
  const written = piece.mark?.label ?? piece.text.replace(/\p{P}+$/u, '');
  const last = piece.mark?.chosen?.at(-1) ?? piece.mark;
  const key = sameTextKey(last?.label ?? written);
  const isLast = (label?: string): boolean => label?.toLowerCase() === key;

  const labelsOf = (id: string): string[] => {
    const text = lexicon.words[id];
    return text?.forms.length ? [text.label, ...text.forms] : [];
  };
  const ids = Object.keys(lexicon.words);
  // A relabelled tile keeps the id of the word that it used to be.
  const tapped = lexicon.words[last?.wordId ?? ''];
  const tappedId = tapped && [tapped.label, ...tapped.forms].some(isLast) ? last?.wordId : null;
  const ownId = tappedId ?? ids.find(id => isLast(labelsOf(id)[0]));
  const wordId = (ownId ? [ownId] : ids).find(id => labelsOf(id).some(isLast));
  if (wordId === undefined) return [];

  const pictureId = last?.pictureId ?? (last?.wordId ? null : pictureOfWord(wordId, lexicon));
  const edited = tiles.filter(tile => tile.row.spokenText !== null && tile.pictureId === pictureId);
  const end = piece.start + written.length;
  return labelsOf(wordId).map((label, index) => {
    const own = edited.find(tile => sameTextKey(tile.label) === sameTextKey(label));
    const spokenText = own?.spokenText ?? ((index === 0 && lexicon.words[wordId]?.spoken) || label);
    const word = { label, spokenText, pictureId, wordId };
    return { word, apply: current => replaceLastWord(current, end, word, locale) };
  });
}
