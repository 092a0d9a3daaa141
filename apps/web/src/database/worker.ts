import loadSqlite, { type Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { sqliteDatabase } from './sqliteDatabase';

/** The tab that held the files before this one can take a few seconds to let go of them. */
const HANDOVER_MS = 10_000;
const RETRY_MS = 40;

// By default a pool that fails to open deletes its files.
const POOL = { name: 'vireo', preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };

let sqlite: Sqlite;

async function open(): Promise<void> {
  const library = await loadSqlite();
  const deadline = performance.now() + HANDOVER_MS;
  while (!sqlite) {
    try {
      sqlite = new (await library.installOpfsSAHPoolVfs(POOL)).OpfsSAHPoolDb('/vireo.db');
    } catch (error) {
      const isHeld =
        error instanceof DOMException && /NoModificationAllowed|InvalidState/.test(error.name);
      if (!isHeld || performance.now() > deadline) throw error;
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
}

const api = { open, ...sqliteDatabase(() => sqlite) };

export type DatabaseWorker = typeof api;

expose(api);
