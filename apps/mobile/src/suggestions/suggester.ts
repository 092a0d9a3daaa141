import type { Chip, ChipRow, PredictOptions, Predictor } from '@vireo/prediction';
import type { Tile } from '../catalog';
import type { MessageWord } from '../message';
import type { Phrase } from '../phrasebook';
import type { BoardWords } from './boardWords';

/** A chip, with the picture and the spoken text of the tile or phrase that it stands for. */
export interface Suggestion extends MessageWord {
  /** The text that it follows. What lies between that and the caret is replaced. */
  follows: string;
  /** Where the caret was when it was offered. */
  offeredAt?: number;
  /** The end of a reading whose start it converts, which goes on being a reading. */
  rest?: string;
}

type TypingOptions = Pick<PredictOptions, 'count' | 'keyRows' | 'composing'>;

/** What is known at one moment. A new one takes its place whenever that changes. */
export interface Suggester {
  /** One entry for each position, where null is an empty one. */
  forTyping(textBeforeCaret: string, options: TypingOptions): (Suggestion | null)[];
  /** What the last `composing` units of a text may stand for, likeliest first. */
  candidates(textBeforeCaret: string, composing: number): Suggestion[];
  /** The visible tiles most likely to follow a text whose last word is finished. */
  forBoard(text: string, count: number): Tile[];
}

export interface Sources {
  board: BoardWords;
  /** By their text in lower case. */
  phrases: ReadonlyMap<string, Phrase>;
  isSensitive(text: string): boolean;
}

/** What the voice is given for a tile's label, if a caregiver has changed that. */
function respelling(text: string, { bySpelling }: BoardWords): string | undefined {
  const tile = bySpelling.get(text.toLowerCase());
  const isLabel = tile?.label.toLowerCase() === text.toLowerCase();
  return isLabel && tile.spokenText !== tile.label ? tile.spokenText : undefined;
}

function wordFor({ text, kind }: Chip, { board, phrases }: Sources): MessageWord {
  const phrase = kind === 'phrase' ? phrases.get(text.toLowerCase()) : undefined;
  const tile = phrase ? undefined : board.bySpelling.get(text.toLowerCase());
  return {
    label: text,
    spokenText:
      phrase?.spokenText ??
      respelling(text, board) ??
      text.replace(/[\p{L}\p{M}'’]+/gu, word => respelling(word, board) ?? word),
    pictureId: (phrase ?? tile)?.pictureId ?? null,
    wordId: tile?.wordId ?? null,
  };
}

export function createSuggester(predictor: Predictor, sources: Sources): Suggester {
  const { board, isSensitive } = sources;
  let previous: ChipRow = [];

  const offer = (chip: Chip | null, text: string): Suggestion | null =>
    // A learned sentence may hold another form of a word that has since been put in Safety.
    chip === null || (chip.kind === 'phrase' && isSensitive(chip.text))
      ? null
      : {
          ...wordFor(chip, sources),
          follows: text.slice(0, chip.start),
          offeredAt: text.length,
          rest: chip.rest,
        };

  return {
    forTyping(text, options) {
      previous = predictor.predict(text, { ...options, previous });
      return previous.map(chip => offer(chip, text));
    },
    candidates: (text, composing) =>
      predictor.candidates(text, { composing }).flatMap(chip => offer(chip, text) ?? []),
    forBoard(text, count) {
      // Several of the likeliest words may be forms of one tile.
      const tiles = predictor
        .predict(text, { count: count * 2, allowed: board.labels, composing: 0 })
        .flatMap(chip => (chip && board.byLabel.get(chip.text)) ?? []);
      return [...new Set(tiles)].slice(0, count);
    },
  };
}
