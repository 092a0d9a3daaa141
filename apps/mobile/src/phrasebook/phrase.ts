import * as z from 'zod/mini';
import { flag } from '../storage';

export const MAX_PHRASE_LENGTH = 500;

export const phraseRow = z.object({
  id: z.string(),
  /** A built-in folder's id, or else the name that a caregiver gave. */
  folder: z.string(),
  text: z.string(),
  /** Set where the voice says something other than `text`. */
  spokenText: z.nullable(z.string()),
  pictureId: z.nullable(z.string()),
  position: z.number(),
  onWatch: flag,
  createdAt: z.number(),
  /** Set while the text is a starter phrase's own, which follows the language. */
  starterId: z.nullable(z.string()),
});

export type Phrase = z.infer<typeof phraseRow>;

/** The phrases whose positions change when one moves `by` places within its folder. */
export function moved(phrases: readonly Phrase[], id: string, by: number): Phrase[] {
  const folder = phrases.find(phrase => phrase.id === id)?.folder;
  const before = phrases.filter(phrase => phrase.folder === folder);
  const from = before.findIndex(phrase => phrase.id === id);
  const after = [...before];
  after.splice(Math.max(0, from + by), 0, ...after.splice(from, 1));
  return before.flatMap(({ position }, place) => {
    const phrase = after[place];
    return phrase && phrase.position !== position ? [{ ...phrase, position }] : [];
  });
}
