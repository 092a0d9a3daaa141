import * as z from 'zod/mini';
import { defineService } from '../host';
import { sql, storageOf } from '../storage';

/** A card's picture is 48 points wide, on a screen of two pixels a point. */
const MAX_SIDE = 96;

const pathRow = z.object({ localPath: z.string() });

/** Shrinks each photo once. One that cannot be read gives null, and is tried again next time. */
export const thumbnailOf = defineService(host => {
  const made = new Map<string, string>();

  async function make(id: string): Promise<void> {
    const query = sql`SELECT localPath FROM picture WHERE id = ${id}`;
    const [row] = await storageOf(host).read(pathRow, query);
    if (!row || !host.watch) return;
    made.set(id, await host.watch.thumbnail(await host.files.uri(row.localPath), MAX_SIDE));
  }

  return async (id: string): Promise<string | null> => {
    if (!made.has(id)) await make(id).catch(() => undefined);
    return made.get(id) ?? null;
  };
});
