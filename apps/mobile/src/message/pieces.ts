import { endOf, splice, type Draft, type Mark } from './draft';

/** One item of the strip: a tile's word or a typed one, with any punctuation after it. */
export interface Piece {
  start: number;
  text: string;
  mark?: Mark;
}

export function piecesOf({ text, marks }: Draft): Piece[] {
  const pieces: Piece[] = [];
  let from = 0;

  function addTyped(to: number): void {
    for (const { 0: run, index } of text.slice(from, to).matchAll(/\S+/g)) {
      const previous = pieces.at(-1);
      if (previous && index === 0 && /^\p{P}/u.test(run)) previous.text += run;
      else pieces.push({ start: from + index, text: run });
    }
  }

  for (const mark of marks) {
    addTyped(mark.start);
    pieces.push({ start: mark.start, text: mark.label, mark });
    from = endOf(mark);
  }
  addTyped(text.length);
  return pieces;
}

export const removeLastPiece = (draft: Draft): Draft =>
  splice(draft, piecesOf(draft).at(-1)?.start ?? 0, draft.text.length, '');
