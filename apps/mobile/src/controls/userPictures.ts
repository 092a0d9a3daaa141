import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { defineService } from '../host';
import { sql, storageOf } from '../storage';

const pathRow = z.object({ localPath: z.string() });

/** The address of each stored picture that has been sought, or null if it cannot be shown. */
export const userPicturesOf = defineService(host => {
  const state = createStore<Record<string, string | null>>(() => ({}));
  const sought = new Set<string>();

  async function uriOf(id: string): Promise<string | null> {
    const [row] = await storageOf(host).read(
      pathRow,
      sql`SELECT localPath FROM picture WHERE id = ${id}`
    );
    return row ? host.files.uri(row.localPath) : null;
  }

  async function locate(id: string): Promise<void> {
    if (sought.has(id)) return;
    sought.add(id);
    state.setState({ [id]: await uriOf(id).catch(() => null) });
  }

  return { state, locate, giveUp: (id: string): void => state.setState({ [id]: null }) };
});
