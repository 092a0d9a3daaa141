import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService, type Database, type Statement } from '../host';
import { migrate } from './migrations';
import { sql } from './sql';

interface StorageState {
  /** False once the database has been given up: reads are then empty and writes fail. */
  usable: boolean;
  failedWrites: number;
}

export interface Storage {
  state: StoreApi<StorageState>;
  /** Opens and migrates the database, and reads the settings. Rejects if it cannot. */
  open(): Promise<void>;
  /** Leaves the database alone from now on, so that nothing overwrites what could not be read. */
  giveUp(): void;
  read<Row>(shape: z.ZodMiniType<Row>, statement: Statement): Promise<Row[]>;
  /** All or nothing. Never rejects: a failure is false, and the user is told. */
  write(statements: Statement[]): Promise<boolean>;
  /** A scope's settings as they were when the database was opened. */
  settingsAtOpen(scope: string): Record<string, unknown>;
}

const settingRow = z.object({ scope: z.string(), name: z.string(), json: z.string() });

export const storageOf = defineService<Storage>(host => {
  const state = createStore<StorageState>(() => ({ usable: true, failedWrites: 0 }));
  let opened: Database | undefined;
  let settings: z.infer<typeof settingRow>[] = [];

  const database = (): Database | undefined => (state.getState().usable ? opened : undefined);

  const read: Storage['read'] = async (shape, statement) => {
    const rows = (await database()?.query(statement)) ?? [];
    return rows.map(row => shape.parse(row));
  };

  return {
    state,
    read,
    async open() {
      const connection = await host.openDatabase();
      await Promise.all([
        connection.query(sql`PRAGMA foreign_keys = ON`),
        // A forgotten word or a cleared message must not linger in the file's free pages.
        connection.query(sql`PRAGMA secure_delete = ON`),
        migrate(connection),
      ]);
      opened = connection;
      settings = await read(settingRow, sql`SELECT * FROM setting WHERE json_valid(json)`);
    },
    giveUp: () => state.setState({ usable: false }),
    async write(statements) {
      if (statements.length === 0) return true;
      const written = await database()
        ?.transact(statements)
        .then(
          () => true,
          () => false
        );
      if (written === false)
        state.setState(({ failedWrites }) => ({ failedWrites: failedWrites + 1 }));
      return written ?? false;
    },
    settingsAtOpen: scope =>
      Object.fromEntries(
        settings
          .filter(row => row.scope === scope)
          .map(row => [row.name, JSON.parse(row.json) as unknown])
      ),
  };
});
