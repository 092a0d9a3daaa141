import type { Database } from '@sqlite.org/sqlite-wasm';
import type { open } from 'react-native-nitro-sqlite';
import { DOCUMENTS } from './fakeFs';

/** react-native-nitro-sqlite's queue and batches, over real SQLite. */
export function fakeNitroSqlite(sqlite: Database) {
  const opened: string[] = [];
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<T>(work: () => T) {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  /** Like the library, this runs only a string's first statement. */
  function execute(query: string, params: (string | number | null)[] = []) {
    const statement = sqlite.prepare(query);
    try {
      params.forEach((value, index) => statement.bind(index + 1, value));
      const rows = [];
      while (statement.step()) rows.push({ ...statement.get({}) });
      return { rows: { _array: rows } };
    } finally {
      statement.finalize();
    }
  }

  const library = ({ name, location }: { name: string; location?: string }) => {
    opened.push([DOCUMENTS, location, name].filter(Boolean).join('/'));
    return {
      executeAsync: (query: string, params?: string[]) => enqueue(() => execute(query, params)),
      executeBatchAsync: (batch: { query: string; params?: string[] }[]) =>
        enqueue(() => {
          if (batch.length === 0) throw new Error('No SQL batch commands provided');
          // An empty list of values is taken for a list of no rows.
          const commands = batch.filter(({ params }) => params?.length !== 0);
          sqlite.transaction(() => commands.forEach(({ query, params }) => execute(query, params)));
        }),
    };
  };
  return { library: library as unknown as typeof open, opened };
}
