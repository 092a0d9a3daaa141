import * as z from 'zod/mini';
import { USER_PICTURE_PREFIX } from '../../controls';
import type { Host } from '../../host';
import { sql, storageOf } from '../../storage';
import { jsonBytes, pack, part, requireStorage, type Bytes, type Progress } from '../files';
import { storedPictures, type MadeFile } from '../storedPictures';
import { CONTENTS_FILE, contentsShape, FORMAT, KEPT_ROWS, VERSION, type Contents } from './format';
import { travels } from './scopes';

const settingRow = z.object({ scope: z.string(), name: z.string(), json: z.string() });

async function readContents(host: Host): Promise<Contents> {
  const { read } = storageOf(host);
  // Asked for all at once, so that no write falls between two of them.
  const [settings, ...tables] = await Promise.all([
    read(settingRow, sql`SELECT * FROM setting WHERE json_valid(json)`),
    ...Object.entries(KEPT_ROWS).map(async ([table, row]) => [
      table,
      await read<unknown>(row, { text: `SELECT * FROM ${table}`, params: [] }),
    ]),
  ]);
  requireStorage(host);
  // Checked as a restore will check it, so that nobody relies on a file that would be refused.
  return contentsShape.parse({
    format: FORMAT,
    version: VERSION,
    madeAt: host.clock.now(),
    tables: Object.fromEntries(tables),
    settings: settings
      .map(({ scope, name, json }) => ({ scope, name, value: JSON.parse(json) as unknown }))
      .filter(travels),
    pictures: [],
  });
}

/** The user's own pictures that something in `value` shows, at any depth. */
function pictureIdsIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]: [string, unknown]) =>
    key === 'pictureId' && typeof inner === 'string' && inner.startsWith(USER_PICTURE_PREFIX)
      ? [inner]
      : pictureIdsIn(inner)
  );
}

export async function makeBackup(host: Host, progress: Progress): Promise<MadeFile> {
  const contents = await readContents(host);
  const readPicture = await storedPictures(host);
  const ids = [...new Set(pictureIdsIn(contents))];
  const files = new Map<string, Bytes>();

  for (const [index, id] of ids.entries()) {
    await progress((0.6 * index) / ids.length);
    const picture = await readPicture(id);
    if (!picture) continue;
    const file = `pictures/${index + 1}.${picture.extension}`;
    files.set(file, picture.bytes);
    contents.pictures.push({ id, file, licence: picture.licence });
  }

  files.set(CONTENTS_FILE, jsonBytes(contents));
  return {
    bytes: await pack(files, part(progress, 0.6, 1)),
    missingPictures: ids.length - contents.pictures.length,
  };
}
