import * as z from 'zod/mini';
import type { Host } from '../host';
import { sql, storageOf } from '../storage';
import { pictureType, type Bytes, type PictureType } from './files';

export interface MadeFile {
  bytes: Bytes;
  /** How many pictures could not be read, and so are not in it. */
  missingPictures: number;
}

export interface Picture extends PictureType {
  bytes: Bytes;
  licence: string | null;
}

/** Null for a file that is lost, or that is no picture. */
export function asPicture(bytes: Bytes | null, licence: string | null = null): Picture | null {
  const type = bytes && pictureType(bytes);
  return bytes && type ? { ...type, bytes, licence } : null;
}

/** Returns a reader of photos and imported pictures. */
export async function storedPictures(host: Host): Promise<(id: string) => Promise<Picture | null>> {
  const rows = await storageOf(host).read(
    z.object({ id: z.string(), localPath: z.string(), licence: z.nullable(z.string()) }),
    sql`SELECT id, localPath, licence FROM picture`
  );
  const byId = new Map(rows.map(row => [row.id, row]));
  return async id => {
    const row = byId.get(id);
    if (!row) return null;
    return asPicture(await host.files.read(row.localPath).catch(() => null), row.licence);
  };
}
