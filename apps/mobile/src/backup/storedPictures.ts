import * as z from 'zod/mini';
import type { Host } from '../host';
import { sql, storageOf } from '../storage';
import type { Bytes } from './files';

export interface MadeFile {
  bytes: Bytes;
  /** How many pictures could not be read, and so are not in it. */
  missingPictures: number;
}

/** Returns a reader of photos and imported pictures, which gives null for one that is lost. */
export async function storedPictures(host: Host): Promise<(id: string) => Promise<Bytes | null>> {
  const rows = await storageOf(host).read(
    z.object({ id: z.string(), localPath: z.string() }),
    sql`SELECT id, localPath FROM picture`
  );
  const paths = new Map(rows.map(({ id, localPath }) => [id, localPath]));
  return async id => {
    const path = paths.get(id);
    return path === undefined ? null : host.files.read(path).catch(() => null);
  };
}
