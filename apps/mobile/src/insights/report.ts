import * as z from 'zod/mini';
import { catalogOf } from '../catalog';
import type { Host } from '../host';
import { sql, storageOf } from '../storage';
import { lastDays, readScores, usageOf, type LocalDay, type Score } from '../usage';
import { readTopTiles, type TileUses } from './topTiles';

export interface DayReport extends LocalDay {
  words: number;
  scores: Score[];
}

export interface Report {
  /** Every day of the period, oldest first. */
  days: DayReport[];
  topTiles: TileUses[];
}

const wordsRow = z.object({ date: z.string(), words: z.number() });

/** The last `dayCount` local days. It reads each day's totals, and never the events. */
export async function readReport(host: Host, dayCount: number): Promise<Report> {
  const storage = storageOf(host);
  await Promise.all([usageOf(host).settle(), catalogOf(host).loadAll()]);
  const now = host.clock.now();
  const days = lastDays(now, dayCount);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last || !storage.state.getState().usable) throw new Error('No record to read');

  const [words, scores, topTiles] = await Promise.all([
    storage.read(
      wordsRow,
      sql`SELECT date, sum(words) AS words FROM usageDay
        WHERE date BETWEEN ${first.date} AND ${last.date} GROUP BY date`
    ),
    readScores(host, first.startsAt, now),
    readTopTiles(host, first.date, last.date),
  ]);

  return {
    topTiles,
    days: days.map((day, index) => {
      const endsAt = days[index + 1]?.startsAt ?? Infinity;
      return {
        ...day,
        words: words.find(({ date }) => date === day.date)?.words ?? 0,
        scores: scores.filter(({ startedAt }) => startedAt >= day.startsAt && startedAt < endsAt),
      };
    }),
  };
}

export const sum = (numbers: readonly number[]): number => numbers.reduce((a, b) => a + b, 0);

/** The share of questions that were right on the first try, from 0 to 1. */
export const shareRight = (scores: readonly Score[]): number =>
  sum(scores.map(({ correct }) => correct)) / Math.max(1, sum(scores.map(({ total }) => total)));
