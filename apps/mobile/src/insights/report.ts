import * as z from 'zod/mini';
import { catalogOf, type Tile } from '../catalog';
import type { Host } from '../host';
import { sql, storageOf } from '../storage';
import {
  lastDays,
  readScores,
  sensitiveTestOf,
  usageOf,
  type LocalDay,
  type Score,
} from '../usage';

export interface DayReport extends LocalDay {
  words: number;
  scores: Score[];
}

export interface TileUses {
  tile: Tile;
  uses: number;
}

export interface Report {
  /** Every day of the period, oldest first. */
  days: DayReport[];
  topTiles: TileUses[];
}

const TOP_TILES = 20;

const wordsRow = z.object({ date: z.string(), words: z.number() });
/** Pairs of a tile's id and its uses, as JSON: thousands of rows would be slow to hand over. */
const usesRow = z.object({ byTile: z.string() });

/** A word that stands in several categories is one tile to the reader. */
function topTilesOf(host: Host, usesById: ReadonlyMap<string, number>): TileUses[] {
  const byFace = new Map<string, TileUses>();
  for (const tile of Object.values(catalogOf(host).state.getState().tiles).flat()) {
    const uses = usesById.get(tile.id);
    if (!uses || tile.sensitive) continue;
    const face = `${tile.pictureId} ${tile.label}`;
    byFace.set(face, { tile, uses: uses + (byFace.get(face)?.uses ?? 0) });
  }

  // A tile may have become private since it was counted.
  const isSensitive = sensitiveTestOf(host);
  const top: TileUses[] = [];
  for (const entry of [...byFace.values()].sort((a, b) => b.uses - a.uses)) {
    if (top.length === TOP_TILES) break;
    if (![entry.tile.label, entry.tile.spokenText].some(isSensitive)) top.push(entry);
  }
  return top;
}

/** The last `dayCount` local days. It reads each day's totals, and never the events. */
export async function readReport(host: Host, dayCount: number): Promise<Report> {
  const storage = storageOf(host);
  await Promise.all([usageOf(host).settle(), catalogOf(host).loadAll()]);
  const now = host.clock.now();
  const days = lastDays(now, dayCount);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last || !storage.state.getState().usable) throw new Error('No record to read');

  const [words, [uses], scores] = await Promise.all([
    storage.read(
      wordsRow,
      sql`SELECT date, sum(words) AS words FROM usageDay
        WHERE date BETWEEN ${first.date} AND ${last.date} GROUP BY date`
    ),
    storage.read(
      usesRow,
      sql`SELECT json_group_array(json_array(tileId, uses)) AS byTile FROM
        (SELECT tileId, sum(uses) AS uses FROM usageDay
          WHERE date BETWEEN ${first.date} AND ${last.date} GROUP BY tileId)`
    ),
    readScores(host, first.startsAt, now),
  ]);

  return {
    topTiles: topTilesOf(host, new Map(JSON.parse(uses?.byTile ?? '[]'))),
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
