import * as z from 'zod/mini';

export const MAX_MESSAGE_LENGTH = 5000;

const wordShape = z.object({
  label: z.string(),
  spokenText: z.string(),
  pictureId: z.nullable(z.string()),
  /** The built-in word whose forms it has. */
  wordId: z.nullable(z.string()),
});

/** What a tile or a chip puts in the message. */
export type MessageWord = z.infer<typeof wordShape>;

const chosenShape = z.extend(wordShape, { typed: z.optional(z.boolean()) });

/** A word as it was tapped or typed, before its neighbours changed it. */
export type ChosenWord = z.infer<typeof chosenShape>;

export const draftShape = z.object({
  text: z.string(),
  caret: z.number(),
  /** The words that came from tiles, in order. Each one's label stands in `text` at `start`. */
  marks: z.array(
    z.extend(wordShape, {
      start: z.number(),
      /** What it was made of, where grammar has changed or joined words: je and ai for j'ai. */
      chosen: z.optional(z.array(chosenShape)),
    })
  ),
});

export type Draft = z.infer<typeof draftShape>;
export type Mark = Draft['marks'][number];

export const EMPTY_DRAFT: Draft = { text: '', caret: 0, marks: [] };

export const endOf = ({ start, label }: Mark): number => start + label.length;

/** Letters that run together into one word, which Chinese and Japanese characters do not. */
const JOINS = /(?![\u2e80-\u9fff])[\p{L}\p{M}\p{N}]/u;

const runTogether = (text: string, at: number): boolean =>
  JOINS.test(text.charAt(at - 1)) && JOINS.test(text.charAt(at));

/** Replaces a stretch of the text. A tile's word that this changes becomes ordinary text. */
export function splice(draft: Draft, start: number, end: number, inserted: string): Draft {
  const text = draft.text.slice(0, start) + inserted + draft.text.slice(end);
  const caret = start + inserted.length;
  const before = draft.marks.filter(
    mark => endOf(mark) < start || (endOf(mark) === start && !runTogether(text, start))
  );
  const after = draft.marks
    .filter(mark => mark.start > end || (mark.start === end && !runTogether(text, caret)))
    .map(mark => ({ ...mark, start: mark.start + caret - end }));
  return { text, caret, marks: [...before, ...after] };
}

/** Replaces a stretch of the text with a word, followed by `trailing`. */
export function spliceWord(
  draft: Draft,
  start: number,
  end: number,
  word: MessageWord,
  trailing: string
): Draft {
  const { label, spokenText, pictureId, wordId } = word;
  const next = splice(draft, start, end, label + trailing);
  const marks = [...next.marks, { start, label, spokenText, pictureId, wordId }];
  return { ...next, marks: marks.sort((a, b) => a.start - b.start) };
}

/** Adds a tile's word at the end, with the language's spacing on both sides. */
export function appendWord(draft: Draft, word: MessageWord, separator: string): Draft {
  const before = runTogether(draft.text + word.label, draft.text.length) ? ' ' : separator;
  const text = /\S/.test(draft.text.slice(-1)) ? draft.text + before : draft.text;
  return spliceWord({ ...draft, text }, text.length, text.length, word, separator);
}

/** The message as the voice says it: each tile's word by its spoken text. */
export function spokenTextOf({ text, marks }: Draft): string {
  return marks
    .filter(mark => mark.spokenText !== mark.label)
    .reduceRight(
      (spoken, mark) => spoken.slice(0, mark.start) + mark.spokenText + spoken.slice(endOf(mark)),
      text
    )
    .trim();
}
