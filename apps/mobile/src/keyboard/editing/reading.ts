import type { Draft } from '../../message';
import type { Suggestion } from '../../suggestions';
import { textBefore, type Writing } from './writing';

/**
 * The unconverted reading before the caret. It is part of the message, so nothing can lose it.
 * @param settled how much of the text is known to be no reading
 */
export function readingIn(draft: Draft, settled: number, { reading }: Writing): string {
  if (!reading) return '';
  const word = draft.marks.filter(({ start }) => start < draft.caret).at(-1);
  const open = draft.caret - Math.max(settled, word ? word.start + word.label.length : 0);
  return open > 0 ? (reading.exec(textBefore(draft).slice(-open))?.[0] ?? '') : '';
}

/** How much of a text that our keys did not just type is settled. Kana are good text as they are. */
export const settledIn = (draft: Draft, { transcribe }: Writing): number =>
  transcribe ? draft.caret : 0;

/** As on every zhuyin keyboard, the space bar gives the first tone to a syllable that has none. */
export const toneOfSpace = (reading: string, { tones }: Writing): string | undefined =>
  reading && tones && !tones.includes(reading.slice(-1)) ? tones.charAt(0) : undefined;

/** The ways to keep a reading unconverted: as it was typed, and in Japanese as katakana. */
export function spellingsOf(
  before: string,
  reading: string,
  { transcribe }: Writing
): Suggestion[] {
  if (!reading) return [];
  return [...new Set([reading, ...(transcribe?.(reading) ?? [])])].map(label => ({
    label,
    spokenText: label,
    pictureId: null,
    wordId: null,
    follows: before.slice(0, -reading.length),
  }));
}
