import type { open as openSqlite } from 'react-native-nitro-sqlite';
import type { Database, Statement } from '../host';
import { FOLDER_NAME, makeFolder, type FileSystem } from './folder';

// In a batch, an empty list is read as "run this for no rows".
const paramsOf = ({ params }: Statement): Statement['params'] | undefined =>
  params.length > 0 ? params : undefined;

/** The library queues its async calls in order, and runs each batch as one transaction. */
export async function openDatabase(open: typeof openSqlite, fs: FileSystem): Promise<Database> {
  await makeFolder(fs);
  const connection = open({ name: 'vireo.sqlite', location: FOLDER_NAME });
  // Up to Android 12 SQLite finds no temporary folder, so a large sort would be a disk error.
  await connection.executeAsync('PRAGMA temp_store = MEMORY');
  return {
    query: async statement =>
      (await connection.executeAsync(statement.text, paramsOf(statement))).rows._array,
    async transact(statements) {
      if (statements.length === 0) return;
      await connection.executeBatchAsync(
        statements.map(statement => ({ query: statement.text, params: paramsOf(statement) }))
      );
    },
  };
}
