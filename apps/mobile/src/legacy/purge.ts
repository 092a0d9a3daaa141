import * as z from 'zod/mini';
import type { Host } from '../host';
import { defineStoredState, sql, storageOf } from '../storage';

const LEGACY_FOLDER = 'pictures/legacy';

const purgeRecordOf = defineStoredState(
  'profile',
  z.object({ legacyPicsPurged: z.catch(z.boolean(), false) })
);

const pictureRow = z.object({ source: z.string(), localPath: z.string() });

async function purge(host: Host): Promise<void> {
  const storage = storageOf(host);
  const [pictures, paths] = await Promise.all([
    storage.read(pictureRow, sql`SELECT source, localPath FROM picture`),
    host.files.list(LEGACY_FOLDER),
  ]);
  // Without the database there is no telling which files are the user's own.
  if (!storage.state.getState().usable) return;

  const kept = pictures.filter(({ source }) => source === 'bundled' || source === 'user');
  if (kept.length < pictures.length) {
    const { replaceLegacyPictures } = await import('./remap');
    if (!(await replaceLegacyPictures(host))) return;
  }

  const keptPaths = new Set(kept.map(({ localPath }) => localPath));
  await Promise.all(
    paths.filter(path => !keptPaths.has(path)).map(path => host.files.remove(path))
  );
  await purgeRecordOf(host).update({ legacyPicsPurged: true });
}

/**
 * Removes what an earlier picture library left, once. Run it before tiles or phrases are read.
 * Each step can be repeated and the flag is set last, so the next launch finishes a purge that
 * failed or was cut short. Never rejects.
 */
export async function purgeLegacyPictures(host: Host): Promise<void> {
  if (purgeRecordOf(host).state.getState().legacyPicsPurged) return;
  await purge(host).catch(() => undefined);
}
