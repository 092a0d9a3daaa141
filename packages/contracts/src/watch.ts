import * as z from 'zod/mini';

/** Raise it for a change that an older watch would misread. New fields need no new version. */
export const WATCH_LIST_VERSION = 1;

/** In UTF-8. Wear OS carries 100 KB in a message, and watchOS 262 KB. */
export const MAX_WATCH_BYTES = 100_000;

const words = z.string().check(z.minLength(1));

const cardSchema = z.object({
  text: words,
  /** Dark enough for white text. */
  fill: z.string().check(z.regex(/^#[0-9a-f]{6}$/)),
  /** A key of `photos`, or a built-in picture. A watch that has neither shows `text` large. */
  picture: z.optional(z.string()),
  /** What a tap speaks. */
  says: z.optional(words),
  /** Spoken at full volume, where the watch lets an app set it. */
  urgent: z.optional(z.boolean()),
  /** What a tap opens. */
  get cards() {
    return z.optional(z.array(cardSchema));
  },
});

const listSchema = z.object({
  version: z.literal(WATCH_LIST_VERSION),
  language: z.string(),
  rightToLeft: z.boolean(),
  /** Lower-case prefixes of the tags of voices that may speak the cards, best first. */
  voiceTags: z.array(z.string()),
  rate: z.number().check(z.gte(0.5), z.lte(2)),
  /** Shown above `cards`. */
  emergency: cardSchema.check(z.refine(card => card.says !== undefined)),
  cards: z.array(cardSchema),
  /** Small JPEGs in base64, by picture id. */
  photos: z.record(z.string(), z.string()),
});

export type WatchCard = z.infer<typeof cardSchema>;
export type WatchList = z.infer<typeof listSchema>;

/** Null for a message that is damaged, or of another version. */
export function readWatchList(message: string): WatchList | null {
  try {
    return listSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
