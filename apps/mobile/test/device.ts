import loadSqlite from '@sqlite.org/sqlite-wasm';
import { sqliteDatabase } from '../../web/src/database/sqliteDatabase';
import type { Host } from '../src/host';
import { finishStartup, startupOf } from '../src/startup';
import { fakeHost } from './fakeHost';

export const library = await loadSqlite();

/** A device with real SQLite. Each `launch` is the app starting afresh on it. */
export function newDevice(parts: Partial<Host> = {}) {
  const sqlite = new library.oo1.DB(':memory:');
  const database = sqliteDatabase(() => sqlite);
  const fakes = fakeHost();

  /** Starts only as far as the first screen: no prediction, usage record or other background work. */
  async function open(changes: Partial<Host> = {}): Promise<Host> {
    const host = { ...fakes, openDatabase: async () => database, ...parts, ...changes };
    await startupOf(host);
    return host;
  }

  async function launch(changes: Partial<Host> = {}): Promise<Host> {
    const host = await open(changes);
    await finishStartup(host);
    return host;
  }

  return { sqlite, database, voices: fakes.voices, files: fakes.files, open, launch };
}
