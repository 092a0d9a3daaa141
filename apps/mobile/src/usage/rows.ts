import * as z from 'zod/mini';
import type { Statement } from '../host';
import { sql } from '../storage';

/** One tile's use, or a number of typed words, which has no tile and no text. */
export const useShape = z.object({
  tileId: z.nullable(z.string()),
  text: z.string(),
  words: z.number(),
  day: z.object({ date: z.string(), startsAt: z.number() }),
});

export type Use = z.infer<typeof useShape>;

const DAY_MS = 86_400_000;

/**
 * An event's time is its day, and its id is random within that day, so neither tells which word
 * followed which. A day's ids stay together, so that pruning it touches few pages.
 */
export const recordStatements = ({ tileId, text, words, day }: Use): Statement[] => [
  sql`INSERT OR IGNORE INTO usageEvent (id, tileId, text, words, spokenAt) VALUES (
    (${Math.floor(day.startsAt / DAY_MS)} << 36) | (random() & 0xfffffffff),
    ${tileId}, ${text}, ${words}, ${day.startsAt})`,
  sql`INSERT INTO usageDay (date, tileId, uses, words)
    VALUES (${day.date}, ${tileId ?? ''}, 1, ${words})
    ON CONFLICT DO UPDATE SET uses = uses + 1, words = words + excluded.words`,
  sql`UPDATE tile SET useCount = useCount + 1 WHERE id = ${tileId}`,
];
