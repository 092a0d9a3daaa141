import type { Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import type { Database, Statement } from '@vireo/mobile/host';

export function sqliteDatabase(sqlite: () => Sqlite): Database {
  const run = ({ text, params }: Statement): Record<string, unknown>[] =>
    sqlite().selectObjects(text, params.length > 0 ? params : undefined);
  return {
    query: async statement => run(statement),
    transact: async statements => sqlite().transaction(() => statements.forEach(run)),
  };
}
