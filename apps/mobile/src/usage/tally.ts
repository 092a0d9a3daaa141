import * as z from 'zod/mini';
import type { Tile } from '../catalog';
import type { LocalDay } from './days';
import { useShape, type Use } from './rows';
import { wordsInMessage, wordsInText, wordsOnTile, type Wording } from './wordCount';

/** What is known of the unfinished message. */
export const tallyShape = z.object({
  /** Its taps, which wait because the next word may turn the message into a disclosure. */
  held: z.catch(z.array(useShape), []),
  /** How many of its words must not be counted again. */
  counted: z.catch(z.number(), 0),
});

export type Tally = z.infer<typeof tallyShape>;

export type Said = { type: 'tile'; tile: Tile } | { type: 'message' | 'phrase'; text: string };

/** A change to the tally, and the uses that enter the record with it. */
export interface Outcome extends Partial<Tally> {
  uses?: Use[];
}

const typed = (words: number, day: LocalDay): Use[] =>
  words > 0 ? [{ tileId: null, text: '', words, day }] : [];

const byText = (a: Use, b: Use): number => Number(a.text > b.text) - Number(a.text < b.text);

export function outcomeOf(said: Said, message: Wording, tally: Tally, day: LocalDay): Outcome {
  if (said.type === 'phrase') return { uses: typed(wordsInText(said.text), day) };
  const total = wordsInMessage(message);
  if (said.type !== 'tile') {
    return {
      held: [],
      counted: total,
      uses: [...tally.held, ...typed(total - tally.counted, day)],
    };
  }
  const { id, label } = said.tile;
  const words = wordsOnTile(label);
  return {
    // Sorted, so that not even the layout of the database's file keeps the order of the taps.
    held: [...tally.held, { tileId: id, text: label, words, day }].sort(byText),
    counted: Math.min(total, tally.counted + words),
  };
}

/** The same outcome with nothing kept. Its words stay marked as counted, so they never are. */
export const withheld = ({ counted }: Outcome): Outcome =>
  counted === undefined ? {} : { counted, held: [] };
