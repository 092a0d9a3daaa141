import * as z from 'zod/mini';
import type { Host } from '../host';
import { newId, sql, storageOf, upsert } from '../storage';

export const gameNames = ['match', 'find', 'sequence'] as const;
export type GameName = (typeof gameNames)[number];

const scoreRow = z.object({
  game: z.enum(gameNames),
  startedAt: z.number(),
  correct: z.number(),
  total: z.number(),
});

export type Score = z.infer<typeof scoreRow>;

export const recordScore = (host: Host, score: Score): Promise<boolean> =>
  storageOf(host).write(upsert('gameSession', [{ id: newId(), ...score }]));

/** Oldest first. */
export const readScores = (host: Host, from: number, to: number): Promise<Score[]> =>
  storageOf(host).read(
    scoreRow,
    sql`SELECT * FROM gameSession WHERE startedAt BETWEEN ${from} AND ${to} ORDER BY startedAt`
  );
