import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { sql, storageOf } from '../storage';

export const MAX_NOTE_LENGTH = 5000;
const NOTES_A_PAGE = 40;

const noteRow = z.object({
  id: z.string(),
  body: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export type Note = z.infer<typeof noteRow>;

interface NotebookState {
  /** Those read so far, newest first. Null until the first are. */
  notes: readonly Note[] | null;
  failed: boolean;
}

interface Notebook {
  state: StoreApi<NotebookState>;
  /** Reads the newest notes afresh. */
  open(): Promise<void>;
  readOlder(): Promise<void>;
  find(id: string): Note | undefined;
  /** Adds the note or changes it. Resolves to whether it was stored. */
  save(id: string, body: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export const notebookOf = defineService<Notebook>(host => {
  const storage = storageOf(host);
  const state = createStore<NotebookState>(() => ({ notes: null, failed: false }));
  const shown = (): readonly Note[] => state.getState().notes ?? [];
  const find = (id: string): Note | undefined => shown().find(note => note.id === id);

  async function readPage(after?: Note): Promise<Note[]> {
    const page = await storage
      .read(
        noteRow,
        sql`SELECT * FROM note
          WHERE (createdAt, id) < (${after?.createdAt ?? Number.MAX_SAFE_INTEGER}, ${after?.id ?? ''})
          ORDER BY createdAt DESC, id DESC LIMIT ${NOTES_A_PAGE}`
      )
      .catch(() => null);
    state.setState({ failed: page === null || !storage.state.getState().usable });
    return page ?? [];
  }

  const open = async (): Promise<void> => state.setState({ notes: await readPage() });

  return {
    state,
    find,
    open,
    async readOlder() {
      const last = shown().at(-1);
      const older = await readPage(last);
      if (older.length > 0 && last === shown().at(-1)) {
        state.setState({ notes: [...shown(), ...older] });
      }
    },
    async save(id, body) {
      const now = host.clock.now();
      const before = find(id);
      if (before?.body === body) return true;
      const statement = sql`INSERT INTO note (id, body, createdAt, updatedAt)
        VALUES (${id}, ${body}, ${now}, ${now})
        ON CONFLICT DO UPDATE SET body = excluded.body, updatedAt = excluded.updatedAt`;
      if (!(await storage.write([statement]))) return false;
      if (before)
        state.setState({
          notes: shown().map(each => (each.id === id ? { ...each, body, updatedAt: now } : each)),
        });
      else await open();
      return true;
    },
    async remove(id) {
      const removed = await storage.write([sql`DELETE FROM note WHERE id = ${id}`]);
      if (removed) state.setState({ notes: shown().filter(note => note.id !== id) });
      return removed;
    },
  };
});
