import { categories } from '@vireo/vocabulary';
import * as z from 'zod/mini';
import type { Host } from '../host';
import { defineStoredState, sql, storageOf, upsert } from '../storage';
import { builtInCategoryRows, builtInTileRows } from './builtIns';

/** The vocabulary only grows, so its size tells whether a release has new words. */
const BUILT_IN_TILES = categories.reduce((sum, { wordIds }) => sum + wordIds.length, 0);

const seededOf = defineStoredState('vocabulary', z.object({ seededTiles: z.catch(z.number(), 0) }));

/**
 * Stores each built-in category and word that this database has never had, after whatever is
 * there, so that nothing moves and nothing deleted returns. False if they could not be written.
 */
export async function seedBuiltIns(host: Host): Promise<boolean> {
  const seeded = seededOf(host);
  if (seeded.state.getState().seededTiles === BUILT_IN_TILES) return true;

  const storage = storageOf(host);
  const [ids, stored] = await Promise.all([
    storage.read(
      z.object({ id: z.string() }),
      sql`SELECT id FROM category UNION ALL SELECT id FROM tile UNION ALL SELECT id FROM removedBuiltIn`
    ),
    storage.read(
      z.object({ id: z.string(), position: z.number(), end: z.number() }),
      sql`SELECT id, position,
        (SELECT coalesce(max(tile.position) + 1, 0) FROM tile WHERE categoryId = category.id) AS "end"
        FROM category ORDER BY position`
    ),
  ]);
  const known = new Set(ids.map(({ id }) => id));
  const appendNew = <Row extends { id: string; position: number }>(
    rows: Row[],
    from: number
  ): Row[] =>
    rows
      .filter(({ id }) => !known.has(id))
      .map((row, index) => ({ ...row, position: from + index }));

  const added = appendNew(builtInCategoryRows(), (stored.at(-1)?.position ?? -1) + 1);
  const tiles = [...stored, ...added.map(({ id }) => ({ id, end: 0 }))].flatMap(({ id, end }) =>
    appendNew(builtInTileRows(id), end)
  );
  return storage.write([
    ...upsert('category', added),
    ...upsert('tile', tiles),
    ...seeded.statements({ seededTiles: BUILT_IN_TILES }),
  ]);
}
