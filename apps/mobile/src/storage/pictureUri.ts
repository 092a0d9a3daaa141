import * as z from 'zod/mini';
import type { Host } from '../host';
import { sql } from './sql';
import { storageOf } from './storage';

const pathRow = z.object({ localPath: z.string() });

/** The address of a photo or an imported picture. Rejects if its row or its file is missing. */
export async function pictureUri(host: Host, id: string): Promise<string> {
  const query = sql`SELECT localPath FROM picture WHERE id = ${id}`;
  const [row] = await storageOf(host).read(pathRow, query);
  if (!row) throw new Error('No such picture');
  return host.files.uri(row.localPath);
}
