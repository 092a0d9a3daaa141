import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService, type Database, type Host, type Statement } from '../host';
import { migrate } from './migrations';
import { sql } from './sql';

interface StorageState {
  /** False once the database has been given up: reads are then empty and writes fail. */
  usable: boolean;
  failedWrites: number;
  /** The host on which the app starts afresh, after `writeAndRestart`. */
  successor: Host | null;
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
  /**
   * A write after which all that is in memory is stale. The database passes to a `successor`, so
   * nothing still running on this host can overwrite it.
   */
  writeAndRestart(statements: Statement[]): Promise<boolean>;
  /** A scope's settings as they were when the database was opened. */
  settingsAtOpen(scope: string): Record<string, unknown>;
}

const settingRow = z.object({ scope: z.string(), name: z.string(), json: z.string() });

export const storageOf = defineService<Storage>(host => {
  const state = createStore<StorageState>(() => ({
    usable: true,
    failedWrites: 0,
    successor: null,
  }));
  let opened: Database | undefined;
  /** A write that restarts the app if it succeeds. Later writes wait to see. */
  let restarting: Promise<boolean> | undefined;
  let settings: z.infer<typeof settingRow>[] = [];

  const database = (): Database | undefined => (state.getState().usable ? opened : undefined);

  const read: Storage['read'] = async (shape, statement) => {
    const rows = (await database()?.query(statement)) ?? [];
    return rows.map(row => shape.parse(row));
  };

  const write: Storage['write'] = async statements => {
    if (statements.length === 0) return true;
    if (restarting) await restarting;
    const written = await database()
      ?.transact(statements)
      .then(
        () => true,
        () => false
      );
    if (written === false)
      state.setState(({ failedWrites }) => ({ failedWrites: failedWrites + 1 }));
    return written ?? false;
  };

  return {
    state,
    read,
    write,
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
    writeAndRestart(statements) {
      restarting = write(statements).then(written => {
        restarting = undefined;
        const connection = opened;
        if (written && connection) {
          const successor = { ...host, openDatabase: async () => connection };
          state.setState({ usable: false, successor });
        }
        return written;
      });
      return restarting;
    },
    settingsAtOpen: scope =>
      Object.fromEntries(
        settings
          .filter(row => row.scope === scope)
          .map(row => [row.name, JSON.parse(row.json) as unknown])
      ),
  };
});
