import pg from 'pg';
import { describeFault } from '../faults';
import { refuseAs } from '../http';
import type { Services } from '../services';

const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 10_000;

export type Query = <Row extends object>(text: string, values?: unknown[]) => Promise<Row[]>;

export interface Database {
  query: Query;
  transaction(steps: (query: Query) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

const unavailable = refuseAs('unavailable', 'The database is not answering.');

const statementNames = new Map<string, string>();

/** PostgreSQL plans a named statement once for each connection, not once for each request. */
function statementName(text: string): string {
  const name = statementNames.get(text) ?? `vireo_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function queryOn(connection: pg.Pool | pg.PoolClient): Query {
  return async (text, values) => {
    const name = values && statementName(text);
    return (await connection.query({ name, text, values }).catch(unavailable)).rows;
  };
}

/** A `queryTimeoutMs` of 0 waits for ever. */
export function connectDatabase(
  url: string,
  log: Services['log'],
  queryTimeoutMs: number = QUERY_TIMEOUT_MS
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // PostgreSQL gives up first, so a charge cannot land after its request was refused.
    statement_timeout: queryTimeoutMs / 2,
    query_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event that nobody hears ends the process. The pool hears only idle connections;
  // one that is in use also fails its query, and is reported there.
  pool.on('error', error => log(`An idle database connection dropped: ${describeFault(error)}`));
  pool.on('connect', client => client.on('error', () => undefined));

  return {
    query: queryOn(pool),
    async transaction(steps) {
      const client = await pool.connect().catch(unavailable);
      const query = queryOn(client);
      try {
        await query('BEGIN');
        await steps(query);
        await query('COMMIT');
        client.release();
      } catch (error) {
        // Ending the connection rolls back, even when it can no longer carry a ROLLBACK.
        client.release(true);
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
