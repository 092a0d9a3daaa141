import * as z from 'zod/mini';
import { USER_PICTURE_PREFIX } from '../controls';
import { defineService, type PhotoSource } from '../host';
import { flag, newId, sql, storageOf, upsert } from '../storage';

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
  text: `WITH unused AS MATERIALIZED (
      SELECT id, localPath FROM picture
      WHERE source = 'user' AND instr(id, ?) = 1 AND id NOT IN (${HELD_IDS})
      AND NOT EXISTS (SELECT 1 FROM setting WHERE instr(json, picture.id) > 0)
    )
    SELECT id, localPath, localPath IN (
      SELECT localPath FROM picture WHERE id NOT IN (SELECT id FROM unused)
    ) AS isShared FROM unused`,
  params: [USER_PICTURE_PREFIX],
};

const photoRow = z.object({ id: z.string(), localPath: z.string(), isShared: flag });

/** How many files are written, or removed, between two reports or two writes of their rows. */
const BATCH = 32;

export interface PictureFile {
  bytes: Uint8Array<ArrayBuffer>;
  extension: string;
  /** The notice that an imported picture came with, which an export passes on. */
  licence?: string | null;
}

type AddedPhoto =
  | { outcome: 'added'; id: string }
  | { outcome: 'cancelled' | 'denied' | 'unreadable' | 'notStored' };

interface StoredPhotos {
  /** Lets the user take or choose a photo, and keeps a copy of it. Never rejects. */
  add(source: PhotoSource): Promise<AddedPhoto>;
  /**
   * Stores files under fresh ids, then has `commit` write the rows that show them. If either step
   * fails the files are removed, and if the app is killed the next launch removes them.
   */
  addAll(
    files: readonly PictureFile[],
    onProgress: (done: number) => Promise<void>,
    commit: (ids: readonly string[]) => Promise<boolean>
  ): Promise<boolean>;
  /** Run at launch. Whatever it cannot remove waits for the next one. Never rejects. */
  removeUnused(): Promise<void>;
}

interface PictureRow extends Record<'id' | 'source' | 'localPath' | 'altText', string> {
  licence: string | null;
}

function newRow({ extension, licence = null }: Omit<PictureFile, 'bytes'>): PictureRow {
  const id = `${USER_PICTURE_PREFIX}${newId()}`;
  return { id, source: 'user', localPath: `pictures/${id}.${extension}`, altText: '', licence };
}

export const photosOf = defineService<StoredPhotos>(host => {
  const storage = storageOf(host);
  /** A form may be holding any of these unsaved. */
  const addedSinceLaunch = new Set<string>();

  /** A row is written before its file and removed after it, so no file is ever left unlisted. */
  function list(rows: readonly PictureRow[]): Promise<boolean> {
    for (const { id } of rows) addedSinceLaunch.add(id);
    return storage.write(upsert('picture', rows));
  }

  async function store(jpeg: Uint8Array<ArrayBuffer>): Promise<AddedPhoto> {
    const row = newRow({ extension: 'jpg' });
    if (!(await list([row]))) return { outcome: 'notStored' };
    return host.files.write(row.localPath, jpeg).then(
      () => ({ outcome: 'added', id: row.id }),
      () => ({ outcome: 'notStored' })
    );
  }

  async function sweep(): Promise<void> {
    const found = await storage.read(photoRow, UNUSED_PHOTOS);
    const unused = found.filter(({ id }) => !addedSinceLaunch.has(id));
    while (unused.length > 0) {
      const batch = unused.splice(0, BATCH);
      await Promise.all(batch.map(row => row.isShared || host.files.remove(row.localPath)));
      const ids = JSON.stringify(batch.map(({ id }) => id));
      const deletion = sql`DELETE FROM picture WHERE id IN (SELECT value FROM json_each(${ids}))`;
      if (!(await storage.write([deletion]))) return;
    }
  }

  const removeUnused = (): Promise<void> => sweep().catch(() => undefined);

  const addAll: StoredPhotos['addAll'] = async (files, onProgress, commit) => {
    const added = files.map(file => ({ bytes: file.bytes, row: newRow(file) }));
    const ids = added.map(({ row }) => row.id);
    let isWhole = await list(added.map(({ row }) => row));
    for (let first = 0; isWhole && first < added.length; first += BATCH) {
      await onProgress(first / added.length);
      const writes = added
        .slice(first, first + BATCH)
        .map(({ row, bytes }) => host.files.write(row.localPath, bytes));
      isWhole = (await Promise.allSettled(writes)).every(({ status }) => status === 'fulfilled');
    }
    const committed = isWhole && (await commit(ids));
    for (const id of ids) addedSinceLaunch.delete(id);
    if (!committed) await removeUnused();
    return committed;
  };

  return {
    async add(source) {
      const picked = await host.photos.pick(source, MAX_SIDE).catch(() => null);
      if (!picked) return { outcome: 'unreadable' };
      return picked.outcome === 'picked' ? store(picked.jpeg) : picked;
    },
    addAll,
    removeUnused,
  };
});
