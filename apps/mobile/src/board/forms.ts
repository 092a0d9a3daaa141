import { words, type Lexicon } from '@vireo/vocabulary';
import { sameTextKey } from '../i18n';
import { piecesOf, spliceWord, type Draft, type MessageWord } from '../message';

export interface Form {
  word: MessageWord;
  /** Puts this form in place of the message's last word. */
  apply(draft: Draft): Draft;
}

/** Every form of the message's last word, tapped or typed, always in the same order. */
export function formsOfLastWord(draft: Draft, lexicon: Lexicon): Form[] {
  const piece = piecesOf(draft).at(-1);
  if (!piece) return [];
  const written = piece.mark?.label ?? piece.text.replace(/\p{P}+$/u, '');
  const key = sameTextKey(written);

  const labelsOf = (id: string): string[] => {
    const text = lexicon.words[id];
    return text?.forms.length ? [text.label, ...text.forms] : [];
  };
  const ids = Object.keys(lexicon.words);
  const ownId = piece.mark?.wordId ?? ids.find(id => labelsOf(id)[0]?.toLowerCase() === key);
  const candidates = ownId ? [ownId] : ids;
  const wordId = candidates.find(id => labelsOf(id).some(label => label.toLowerCase() === key));
  if (wordId === undefined) return [];

  const pictureId = piece.mark?.pictureId ?? words[wordId]?.pictureId ?? null;
  return labelsOf(wordId).map(label => {
    const word = { label, spokenText: label, pictureId, wordId };
    return {
      word,
      apply(current) {
        const next = spliceWord(current, piece.start, piece.start + written.length, word, '');
        return { ...next, caret: next.text.length };
      },
    };
  });
}
