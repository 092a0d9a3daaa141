import * as z from 'zod/mini';
import { fromCatalog, type Tile } from '../catalog';
import type { Host } from '../host';
import { sql, storageOf } from '../storage';
import { sensitiveTestOf } from '../usage';

export interface TileUses {
  tile: Tile;
  uses: number;
}

const TOP_TILES = 20;

/** Two JSON lists in step, since thousands of rows would be slow to hand over. */
const usesRow = z.object({ ids: z.string(), counts: z.string() });

/** A word that stands in several categories is one tile to the reader. This finds it by any id. */
const firstTwinsOf = fromCatalog((catalog): ReadonlyMap<string, Tile> => {
  const byFace = new Map<string, Tile>();
  const byId = new Map<string, Tile>();
  for (const tile of Object.values(catalog.tiles).flat()) {
    if (tile.sensitive) continue;
    const face = `${tile.pictureId} ${tile.label}`;
    const first = byFace.get(face) ?? tile;
    byFace.set(face, first);
    byId.set(tile.id, first);
  }
  return byId;
});

/** The tiles most used between two local dates, both included. Read the whole catalog first. */
export async function readTopTiles(host: Host, from: string, to: string): Promise<TileUses[]> {
  const [row] = await storageOf(host).read(
    usesRow,
    sql`SELECT json_group_array(tileId) AS ids, json_group_array(uses) AS counts FROM
      (SELECT tileId, sum(uses) AS uses FROM usageDay
        WHERE date BETWEEN ${from} AND ${to} GROUP BY tileId ORDER BY uses DESC)`
  );
  const ids: string[] = JSON.parse(row?.ids ?? '[]');
  const counts: number[] = JSON.parse(row?.counts ?? '[]');

  const twins = firstTwinsOf(host);
  const totals = new Map<Tile, TileUses>();
  ids.forEach((id, index) => {
    const tile = twins.get(id);
    if (tile)
      totals.set(tile, { tile, uses: (counts[index] ?? 0) + (totals.get(tile)?.uses ?? 0) });
  });

  // A tile may have become private since it was counted.
  const isSensitive = sensitiveTestOf(host);
  const top: TileUses[] = [];
  for (const entry of [...totals.values()].sort((a, b) => b.uses - a.uses)) {
    if (top.length === TOP_TILES) break;
    if (![entry.tile.label, entry.tile.spokenText].some(isSensitive)) top.push(entry);
  }
  return top;
}
