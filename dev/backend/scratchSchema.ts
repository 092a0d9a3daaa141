import { randomBytes } from 'node:crypto';
import pg from 'pg';

export interface ScratchSchema {
  /** The same database, with this schema as the only one in sight. */
  url: string;
  query(text: string, values?: unknown[]): Promise<pg.QueryResultRow[]>;
  drop(): Promise<void>;
}

/** Lets tests and benchmarks use any database without touching what it holds. */
export async function createScratchSchema(
  databaseUrl: string,
  zone = 'UTC'
): Promise<ScratchSchema> {
  const name = `vireo_scratch_${randomBytes(6).toString('hex')}`;
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c search_path=${name} -c timezone=${zone}`);
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(`CREATE SCHEMA ${name}`);
  return {
    url: url.href,
    query: async (text, values) => (await client.query(text, values)).rows,
    async drop() {
      await client.query(`DROP SCHEMA ${name} CASCADE`).finally(() => client.end());
    },
  };
}
