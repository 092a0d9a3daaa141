interface Word {
  label: string;
  spokenText: string;
}

/** The message, as far as the record needs it. Each mark is a tile's word, at `start` in the text. */
export interface Wording {
  text: string;
  marks: readonly (Word & { start: number; chosen?: readonly Word[] })[];
}

// Nothing shows where a word ends in Chinese, Japanese or Thai, so a usual length stands in.
const UNSPACED_WORD = /[\u3400-\u9fff]{1,2}|[\u3041-\u30ff]{1,3}|[\u0e01-\u0e5b]{1,5}/g;

const countSpaced = (text: string): number =>
  text.split(/\s+/).filter(run => /[^\p{P}]/u.test(run)).length;

export const wordsInText = (text: string): number =>
  countSpaced(text.replace(UNSPACED_WORD, ' $& '));

export const wordsOnTile = (label: string): number => Math.max(1, countSpaced(label));

export function wordsInMessage({ text, marks }: Wording): number {
  let count = 0;
  let from = 0;
  for (const { start, label } of marks) {
    count += wordsInText(text.slice(from, start)) + wordsOnTile(label);
    from = start + label.length;
  }
  return count + wordsInText(text.slice(from));
}
