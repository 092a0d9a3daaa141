import { countCharacters, MAX_TEXT_CHARACTERS } from '@vireo/contracts/allowance';
import { splice, spliceWord, type Draft } from '../message';
import { sentencesOf } from '../speech';

/** The end of a message, from `start`, for which sentences are offered. */
export interface Topic {
  draft: Draft;
  start: number;
  text: string;
}

/** A sentence on offer, and the message as it would be if that were chosen. */
export interface Rewording {
  sentence: string;
  draft: Draft;
}

/** The whole message, or its last sentence if one request cannot carry it all. */
export function topicOf(draft: Draft): Topic {
  const whole = draft.text.trim();
  const fits = countCharacters(whole) <= MAX_TEXT_CHARACTERS;
  const text = fits ? whole : (sentencesOf(whole, MAX_TEXT_CHARACTERS).at(-1) ?? '');
  return { draft, text, start: draft.text.lastIndexOf(text) };
}

/** Where a label stands as a word of its own, or -1. Scripts without case mark no such edges. */
function wordAt(text: string, label: string, from: number): number {
  const at = text.indexOf(label, from);
  const neighbours = text.charAt(at - 1) + text.charAt(at + label.length);
  return at >= 0 && /[\p{Ll}\p{Lu}]/u.test(neighbours) ? wordAt(text, label, at + 1) : at;
}

/** A name that came from a tile is still said the way that its tile says it. */
export function reword({ draft, start }: Topic, sentence: string, separator: string): Rewording {
  const respelled = draft.marks.filter(mark => mark.spokenText !== mark.label);
  return {
    sentence,
    draft: respelled.reduce(
      (next, mark) => {
        const at = wordAt(next.text, mark.label, start);
        return at < 0 ? next : spliceWord(next, at, at + mark.label.length, mark, '');
      },
      splice(draft, start, draft.text.length, sentence + separator)
    ),
  };
}
