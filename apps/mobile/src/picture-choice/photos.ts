import * as z from 'zod/mini';
import { USER_PICTURE_PREFIX } from '../controls';
import { defineService, type PhotoSource } from '../host';
import { newId, sql, storageOf, upsert } from '../storage';

/** Sharp on the largest tile, a tablet's at 2×2. */
const MAX_SIDE = 640;

/** Each table that has a `pictureId`, with the column that says what the picture stands for. */
export const PICTURE_HOLDERS = {
  tile: 'label',
  category: 'name',
  phrase: 'text',
  scheduleStep: 'label',
} as const;

const HELD_IDS = Object.keys(PICTURE_HOLDERS)
  .map(table => `SELECT pictureId FROM ${table} WHERE pictureId IS NOT NULL`)
  .join(' UNION ');

const UNUSED_PHOTOS = {
  text: `SELECT id, localPath FROM picture
    WHERE source = 'user' AND instr(id, ?) = 1 AND id NOT IN (${HELD_IDS})
    AND NOT EXISTS (SELECT 1 FROM setting WHERE instr(json, picture.id) > 0)`,
  params: [USER_PICTURE_PREFIX],
};

const photoRow = z.object({ id: z.string(), localPath: z.string() });

type AddedPhoto =
  | { outcome: 'added'; id: string }
  | { outcome: 'cancelled' | 'denied' | 'unreadable' | 'notStored' };

interface StoredPhotos {
  /** Lets the user take or choose a photo, and keeps a copy of it. Never rejects. */
  add(source: PhotoSource): Promise<AddedPhoto>;
  /** Run at launch. Whatever it cannot remove waits for the next one. Never rejects. */
  removeUnused(): Promise<void>;
}

export const photosOf = defineService<StoredPhotos>(host => {
  const storage = storageOf(host);
  /** A form may be holding any of these unsaved. */
  const addedSinceLaunch = new Set<string>();

  async function store(jpeg: Uint8Array<ArrayBuffer>): Promise<AddedPhoto> {
    const id = `${USER_PICTURE_PREFIX}${newId()}`;
    const row = { id, source: 'user', localPath: `pictures/${id}.jpg`, altText: '' };
    addedSinceLaunch.add(id);
    // A row is written before its file and removed after it, so no file is ever left unlisted.
    if (!(await storage.write(upsert('picture', [row])))) return { outcome: 'notStored' };
    return host.files.write(row.localPath, jpeg).then(
      () => ({ outcome: 'added', id }),
      () => ({ outcome: 'notStored' })
    );
  }

  async function removeUnused(): Promise<void> {
    for (const { id, localPath } of await storage.read(photoRow, UNUSED_PHOTOS)) {
      if (addedSinceLaunch.has(id)) continue;
      const owners = await storage.read(
        photoRow,
        sql`SELECT id, localPath FROM picture WHERE localPath = ${localPath}`
      );
      if (owners.length === 1) await host.files.remove(localPath);
      if (!(await storage.write([sql`DELETE FROM picture WHERE id = ${id}`]))) return;
    }
  }

  return {
    async add(source) {
      const picked = await host.photos.pick(source, MAX_SIDE).catch(() => null);
      if (!picked) return { outcome: 'unreadable' };
      return picked.outcome === 'picked' ? store(picked.jpeg) : picked;
    },
    removeUnused: () => removeUnused().catch(() => undefined),
  };
});
