import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { splice, type Draft } from '../../message';
import type { Writing } from './writing';

/** The whole character, as a reader sees one, that the code unit at `at` is part of. */
function characterAt(text: string, at: number): { start: number; end: number } {
  // A space always begins a character, so the text before it need not be read.
  const from = Math.max(0, text.lastIndexOf(' ', at));
  for (const { index, segment } of graphemeSegments(text.slice(from))) {
    const end = from + index + segment.length;
    if (end > at) return { start: from + index, end };
  }
  return { start: text.length, end: text.length };
}

export function stepCaret(draft: Draft, forward: boolean): Draft {
  const { text, caret } = draft;
  const moved = forward ? characterAt(text, caret).end : characterAt(text, caret - 1).start;
  return moved === caret ? draft : { ...draft, caret: moved };
}

export function eraseCharacter(draft: Draft, { decompose }: Writing): Draft {
  if (draft.caret === 0) return draft;
  const { start, end } = characterAt(draft.text, draft.caret - 1);
  return splice(draft, start, end, decompose?.(draft.text.slice(start, end)) ?? '');
}
